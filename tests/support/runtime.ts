import type { User } from '@/domain/schemas/user';
import { createAppRuntime, type AppRuntime } from '@/sync/appRuntime';
import type { UserSession } from '@/sync/userSession';

import { TEST_PASSWORD } from './admin';
import type { Device } from './device';

/** Launches the app without its screens, for tests in plain Node. */
export async function startRuntime(device: Device): Promise<AppRuntime> {
  const runtime = createAppRuntime(device.services);
  // Not awaited: a write that `stop` waits for never settles after a force-quit.
  device.onQuit(() => void runtime.stop());
  await runtime.start();
  return runtime;
}

/** Force-quits the app and launches it again. */
export async function restartRuntime(device: Device): Promise<AppRuntime> {
  await device.quit();
  return startRuntime(device);
}

export function getSession(runtime: AppRuntime): UserSession {
  const state = runtime.store.getState();
  if (!('session' in state)) throw new Error(`No session exists in status ${state.status}`);
  return state.session;
}

export async function signInRuntime(
  runtime: AppRuntime,
  user: Pick<User, 'email'>,
): Promise<UserSession> {
  const failure = await runtime.signIn(user.email, TEST_PASSWORD);
  if (failure !== null) throw new Error(`Sign-in of ${user.email} failed: ${failure}`);
  return getSession(runtime);
}
