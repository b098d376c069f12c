import benchmarkConfig from '../../firebase.benchmark.json';
import devConfig from '../../firebase.dev.json';
import testConfig from '../../firebase.test.json';

export const LOOPBACK_HOST = '127.0.0.1';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

export interface EmulatorSet {
  /** The `demo-` prefix stops the Firebase CLI and SDKs from reaching a real project. */
  projectId: `demo-${string}`;
  configFile: string;
  ports: EmulatorPorts;
  hubPort: number;
}

function getPorts({ emulators }: typeof devConfig): Pick<EmulatorSet, 'ports' | 'hubPort'> {
  const { auth, firestore, functions, hub } = emulators;
  return {
    ports: { auth: auth.port, firestore: firestore.port, functions: functions.port },
    hubPort: hub.port,
  };
}

export const DEV_EMULATORS: EmulatorSet = {
  projectId: 'demo-showday',
  configFile: 'firebase.dev.json',
  ...getPorts(devConfig),
};

/** Has its own ports and project, so that tests can run beside `npm run dev`. */
export const TEST_EMULATORS: EmulatorSet = {
  projectId: 'demo-showday-test',
  configFile: 'firebase.test.json',
  ...getPorts(testConfig),
};

export const BENCHMARK_EMULATORS: EmulatorSet = {
  projectId: 'demo-showday-benchmark',
  configFile: 'firebase.benchmark.json',
  ...getPorts(benchmarkConfig),
};

/** Returns the environment variables that point the Admin SDK at `emulators`. */
export function getEmulatorEnvironment({ projectId, ports }: EmulatorSet): Record<string, string> {
  return {
    GCLOUD_PROJECT: projectId,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
