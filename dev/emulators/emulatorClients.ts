import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectFirestoreLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { DEFAULT_FUNCTIONS_REGION } from '@/domain/api/callables';
import { createFirebaseClients } from '@/repositories/firebaseClients';
import type { FirebaseClients } from '@/services/appServices';

import { LOOPBACK_HOST, type EmulatorPorts } from './emulatorSets';

const API_KEY = 'emulator-api-key';

interface EmulatorClientOptions {
  projectId: string;
  ports: EmulatorPorts;
  host?: string;
  authPersistence: Persistence;
  appName?: string;
}

/** Creates the production Firebase clients and points each of them at an emulator. */
export function createEmulatorClients({
  projectId,
  ports,
  host = LOOPBACK_HOST,
  ...clientOptions
}: EmulatorClientOptions): FirebaseClients {
  const clients = createFirebaseClients({
    ...clientOptions,
    firebaseOptions: { projectId, apiKey: API_KEY },
    functionsRegion: DEFAULT_FUNCTIONS_REGION,
  });
  const authUrl = `http://${host}:${ports.auth}`;
  connectAuthEmulator(clients.auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFirestoreLiteEmulator(clients.firestoreLite, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return {
    ...clients,
    tokenEndpointUrl: `${authUrl}/securetoken.googleapis.com/v1/token?key=${API_KEY}`,
  };
}
