import { deleteApp, initializeApp } from 'firebase-admin/app';

import { createServerContext, type ServerContext } from '../functions/src/core/serverContext';
import { AdminError } from './errors';

/** Firebase reserves this prefix for projects that exist only in the emulators. */
const DEMO_PROJECT_PREFIX = 'demo-';

const DEFAULT_EMULATOR_HOSTS = {
  FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099',
  FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080',
};

type Environment = Record<string, string | undefined>;

/** Returns the variables to set so that the Admin SDK reaches `projectId` and nothing else. */
export function getProjectEnvironment(projectId: string, environment: Environment): Environment {
  const hosts = Object.entries(DEFAULT_EMULATOR_HOSTS);
  if (projectId.startsWith(DEMO_PROJECT_PREFIX)) {
    return {
      ...Object.fromEntries(hosts.map(([name, host]) => [name, environment[name] || host])),
      METADATA_SERVER_DETECTION: 'none',
    };
  }
  const emulatorVariable = hosts.map(([name]) => name).find((name) => environment[name]);
  if (emulatorVariable !== undefined) {
    throw new AdminError(
      `${emulatorVariable} is set, but ${projectId} is not an emulator project. ` +
        `Unset it, or name a project that starts with "${DEMO_PROJECT_PREFIX}".`,
    );
  }
  return {};
}

/** Auth reports a missing server or credential in seconds, where Firestore retries for a minute. */
async function checkAccess({ auth }: ServerContext, projectId: string): Promise<void> {
  try {
    await auth.listUsers(1);
  } catch (cause) {
    throw new AdminError(`Cannot reach the project ${projectId}. ${String(cause)}`, { cause });
  }
}

export async function runInProject(
  projectId: string,
  action: (context: ServerContext) => Promise<void>,
): Promise<void> {
  Object.assign(process.env, getProjectEnvironment(projectId, process.env));
  const app = initializeApp({ projectId });
  try {
    const context = createServerContext(app);
    await checkAccess(context, projectId);
    await action(context);
  } finally {
    await deleteApp(app);
  }
}
