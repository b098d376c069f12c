import { mapValues } from 'es-toolkit/object';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';

import { createMediaStore } from '@/repositories/mediaStore';
import type { AppServices } from '@/services/appServices';

import { createEmulatorClients } from '../../dev/emulators/emulatorClients';
import { TEST_EMULATORS } from '../../dev/emulators/emulatorSets';
import { createFakeServices, type FakeServices } from '../../dev/fakes/fakeServices';
import { TEST_PASSWORD } from './admin';
import { createAuthPersistence } from './authPersistence';
import { createUniqueId } from './builders';
import { registerCleanup } from './cleanup';
import { startEmulatorProxy, type EmulatorProject, type EmulatorProxy } from './emulatorProxy';

// Firestore logs each failed connection, which is the expected state in an offline test.
setLogLevel('silent');
setLiteLogLevel('silent');

/** A phone. Its fakes keep their state across restarts. */
export interface Device extends FakeServices {
  /** The services of the running app process. Reading it after `quit` starts a new process. */
  readonly services: AppServices;
  network: EmulatorProxy;
  goOffline(): void;
  goOnline(): void;
  /** Calls `stop` when the current process quits, after it lost access to storage and files. */
  onQuit(stop: () => void | Promise<void>): void;
  /** Ends the process as a force-quit does: nothing more is written or sent. */
  quit(): Promise<void>;
}

interface AppProcess {
  services: AppServices;
  stopCallbacks: (() => void | Promise<void>)[];
  abortController: AbortController;
}

/** After `signal` aborts, each method does nothing and returns a promise that never settles. */
function disconnectOnAbort<Service extends object>(service: Service, signal: AbortSignal): Service {
  return mapValues(service, (member, name) => {
    if (typeof member !== 'function') return member;
    // The member is looked up at each call, so that `jest.spyOn` on the fake takes effect.
    return (...args: unknown[]) =>
      signal.aborted
        ? new Promise(() => undefined)
        : Reflect.apply(service[name] as typeof member, service, args);
  }) as Service;
}

function startProcess(
  fakes: FakeServices,
  network: EmulatorProxy,
  projectId: string,
  appName: string,
): AppProcess {
  const abortController = new AbortController();
  const storage = disconnectOnAbort(fakes.storage, abortController.signal);
  const files = disconnectOnAbort(fakes.files, abortController.signal);
  const firebase = createEmulatorClients({
    projectId,
    ports: network.ports,
    authPersistence: createAuthPersistence(storage),
    appName,
  });
  const media = createMediaStore(firebase.functions, files);
  const services = { ...fakes, storage, files, firebase, media };
  return { services, stopCallbacks: [], abortController };
}

/** Creates a phone with an empty install. It is shut down after the test. */
export async function createDevice(project: EmulatorProject = TEST_EMULATORS): Promise<Device> {
  const fakes = createFakeServices();
  const network = await startEmulatorProxy(project);
  // Auth's storage key contains the app name, so the name is the same after a restart.
  const appName = createUniqueId('device');
  let appProcess: AppProcess | null = null;
  const getProcess = (): AppProcess =>
    (appProcess ??= startProcess(fakes, network, project.projectId, appName));

  const controls: Omit<Device, keyof FakeServices> = {
    network,
    get services() {
      return getProcess().services;
    },
    goOffline() {
      network.setMode('reset');
      fakes.connectivity.setConnected(false);
    },
    goOnline() {
      network.setMode('pass');
      fakes.connectivity.setConnected(true);
    },
    onQuit: (stop) => void getProcess().stopCallbacks.push(stop),
    async quit() {
      if (appProcess === null) return;
      const { services, stopCallbacks, abortController } = appProcess;
      appProcess = null;
      abortController.abort();
      for (const stop of stopCallbacks) await stop();
      network.resetConnections();
      await deleteApp(services.firebase.auth.app);
      network.resetConnections();
    },
  };
  // Babel compiles an object spread to Object.assign, which would read the `services` getter once.
  const device = Object.assign(controls, fakes);

  registerCleanup(async () => {
    await device.quit();
    await network.close();
  });
  return device;
}

/** Signs in to Firebase Auth only, without the app. For tests that call a function directly. */
export async function createSignedInClients(user: { email: string }): Promise<AppServices> {
  const { services } = await createDevice();
  await signInWithEmailAndPassword(services.firebase.auth, user.email, TEST_PASSWORD);
  return services;
}
