import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInAnonymously } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import { CALLABLE_INPUT_SCHEMAS } from '@/domain/api/callables';

import { createEmulatorClients } from '../emulators/emulatorClients';
import type { EmulatorSet } from '../emulators/emulatorSets';

/**
 * Starts the process of each callable function, which takes seconds that would count against a
 * test's timeout. Each function looks the anonymous caller up in Firestore and refuses the call.
 */
export async function warmUpFunctions(emulators: EmulatorSet): Promise<void> {
  const { auth, functions } = createEmulatorClients({
    ...emulators,
    authPersistence: inMemoryPersistence,
  });
  await signInAnonymously(auth);
  for (const name of Object.keys(CALLABLE_INPUT_SCHEMAS)) {
    await httpsCallable(functions, name)().catch((cause: { code?: string }) => {
      if (cause.code === 'functions/permission-denied') return;
      throw new Error(`Function ${name} did not start`, { cause });
    });
  }
  await deleteApp(auth.app);
}
