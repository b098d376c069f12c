import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import type { User } from '@/domain/schemas/user';
import type { AppRuntime } from '@/sync/appRuntime';
import type { UserSession } from '@/sync/userSession';

import { TEST_PASSWORD } from '../../support/admin';
import { createDevice, type Device } from '../../support/device';
import { startRuntime } from '../../support/runtime';
import type { Backend } from './backend';
import { recordSession, type History } from './history';

/** `deleteApp` waits for Auth, which never finishes a storage call that a force-quit interrupted. */
const QUIT_TIMEOUT_MS = 2_000;

/** A device whose process can end at any storage write. */
export interface Phone {
  device: Device;
  /** The user who is signed in, or who signs in next. */
  user: User;
  usersById: Map<string, User>;
  /** The process ends in place of the write that follows this many more. */
  writeCountUntilKill: number;
  /** Runs `task` until it settles or the process ends. Launches the app first if it has ended. */
  runInProcess<Result>(task: (runtime: AppRuntime) => Promise<Result>): Promise<Result | null>;
  kill(): Promise<void>;
}

interface AppProcess {
  launch: Promise<AppRuntime>;
  exit: Promise<null>;
  controller: AbortController;
}

function interceptCalls(service: object, methodNames: string[], shouldBlock: () => boolean): void {
  for (const name of methodNames) {
    const method = service[name];
    service[name] = (...args) => (shouldBlock() ? new Promise(() => undefined) : method(...args));
  }
}

/** Firebase Auth does not restore its session at a launch on which it cannot write its record. */
function exemptAuthFromDiskErrors(storage: Device['storage']): void {
  const { setItem } = storage;
  storage.setItem = async (key, value) => {
    if (key.startsWith('firebase:')) storage.entries.set(key, value);
    else await setItem(key, value);
  };
}

function findSession(runtime: AppRuntime): UserSession | null {
  const state = runtime.store.getState();
  return 'session' in state ? state.session : null;
}

export async function createPhone(
  name: string,
  user: User,
  backend: Backend,
  history: History,
): Promise<Phone> {
  const device = await createDevice(backend);
  let appProcess: AppProcess | null = null;
  let quitting: Promise<unknown> = Promise.resolve();

  async function launchApp(): Promise<AppRuntime> {
    const runtime = await startRuntime(device);
    function recordCurrentSession(): void {
      const session = findSession(runtime);
      if (session !== null) recordSession(history, session, name);
    }
    recordCurrentSession();
    runtime.store.subscribe(recordCurrentSession);
    return runtime;
  }

  function startProcess(): AppProcess {
    const controller = new AbortController();
    const exit = once(controller.signal, 'abort').then(() => null);
    // The launch can be killed, so it starts after `appProcess` is assigned.
    return { controller, exit, launch: delay(0).then(launchApp) };
  }

  const phone: Phone = {
    device,
    user,
    usersById: new Map([[user.id, user]]),
    writeCountUntilKill: Infinity,

    async runInProcess(task) {
      await quitting;
      appProcess ??= startProcess();
      return Promise.race([appProcess.launch.then(task), appProcess.exit]);
    },

    async kill() {
      if (appProcess !== null) {
        appProcess.controller.abort();
        appProcess = null;
        quitting = Promise.race([device.quit(), delay(QUIT_TIMEOUT_MS, null, { ref: false })]);
      }
      await quitting;
    },
  };

  function killWhenDue(): boolean {
    phone.writeCountUntilKill -= 1;
    if (phone.writeCountUntilKill >= 0) return false;
    phone.writeCountUntilKill = Infinity;
    void phone.kill();
    return true;
  }
  exemptAuthFromDiskErrors(device.storage);
  interceptCalls(device.storage, ['setItem', 'removeItem', 'multiRemove'], killWhenDue);
  interceptCalls(device.files, ['writeBase64', 'remove'], killWhenDue);
  return phone;
}

/** Returns the session of `phone.user`, after a sign-in if needed. Null when the sign-in fails. */
export function openSession(phone: Phone): Promise<UserSession | null> {
  return phone.runInProcess(async (runtime) => {
    if (findSession(runtime)?.userId === phone.user.id) return findSession(runtime);
    if (findSession(runtime) !== null) await runtime.signOut();
    await runtime.signIn(phone.user.email, TEST_PASSWORD);
    return findSession(runtime);
  });
}
