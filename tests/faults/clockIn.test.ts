import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { limitAsync } from 'es-toolkit/promise';

import { registerCleanup } from '../support/cleanup';
import { createDevice } from '../support/device';
import { signInRuntime, startRuntime } from '../support/runtime';
import { waitUntil } from '../support/waitUntil';
import { startBackend } from '../sync/model/backend';
import { assertDrained, assertListenerStatuses } from '../sync/model/invariants';
import { createRunningEntry } from '../sync/support/syncHelpers';

const CLIENT_COUNT = 200;
/** See `startBackend` for the cost of many listeners in one project. */
const PROJECT_COUNT = 40;
const SIGN_IN_CONCURRENCY = 4;
const TIMEOUT_MS = 180_000;

it(`stores one running entry for each of ${CLIENT_COUNT} clients that clock in at once`, async () => {
  const backends = await Promise.all(Array.from({ length: PROJECT_COUNT }, startBackend));
  for (const backend of backends) registerCleanup(backend.close);
  const startClient = limitAsync(async (index: number) => {
    const backend = backends[index % PROJECT_COUNT];
    const user = await backend.seedUser();
    const runtime = await startRuntime(await createDevice(backend));
    const session = await waitUntil(() => signInRuntime(runtime, user), TIMEOUT_MS);
    await waitUntil(
      () => assertListenerStatuses(session, (status) => status === 'live'),
      TIMEOUT_MS,
    );
    return { user, session };
  }, SIGN_IN_CONCURRENCY);
  const clients = await Promise.all(range(CLIENT_COUNT).map(startClient));

  const entries = await Promise.all(
    clients.map(({ user, session }) =>
      session.queue.save('timeEntries', createRunningEntry(user), null),
    ),
  );
  for (const { session } of clients) await waitUntil(() => assertDrained(session), TIMEOUT_MS);

  const stored = await Promise.all(backends.map((backend) => backend.listDocuments('timeEntries')));
  expect(sortBy(stored.flat(), ['id'])).toEqual(
    sortBy(entries, ['id']).map((entry) => ({ ...entry, updatedAt: expect.any(Number) })),
  );
});
