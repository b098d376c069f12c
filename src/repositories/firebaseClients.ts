import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFirestore as getFirestoreLite } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import type { FirebaseClients } from '@/services/appServices';

export interface FirebaseClientOptions {
  firebaseOptions: FirebaseOptions & { apiKey: string };
  functionsRegion: string;
  authPersistence: Persistence;
  /** For networks whose proxy buffers Firestore's streaming responses. */
  forceLongPolling?: boolean;
  /** Distinguishes several clients in one process. */
  appName?: string;
}

export function createFirebaseClients(options: FirebaseClientOptions): FirebaseClients {
  const app = initializeApp(options.firebaseOptions, options.appName);
  return {
    auth: initializeAuth(app, { persistence: options.authPersistence }),
    firestore: initializeFirestore(app, {
      experimentalForceLongPolling: options.forceLongPolling,
      // The default collector keeps a detached query's result. A new listener then starts with a
      // fromCache snapshot, which the app reads as an unreachable server.
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app, options.functionsRegion),
    tokenEndpointUrl: `https://securetoken.googleapis.com/v1/token?key=${options.firebaseOptions.apiKey}`,
  };
}
