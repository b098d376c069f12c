import { sortBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';

import { DOCUMENT_SCHEMAS } from '@/domain/collections';
import { loadPublishedToken } from '@/repositories/pushTokens';

import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { waitUntil } from '../../../tests/support/waitUntil';
import { createAppRuntime } from '../appRuntime';
import { createSessionQueries } from '../queries';
import { entries, files } from './storageFormatV1.json';

// Auth never restores its session, so everything that the runtime shows comes from the disk.
jest.mock('@/repositories/account', () => ({ onAuthUserChange: () => () => undefined }));

const { user, lastSyncedAt } = entries['session/v1'];
const storedQueries = Object.values(createSessionQueries(user.id, lastSyncedAt)).filter(
  ({ key }) => `cache/v1/${user.id}/${key}/manifest` in entries,
);

function listStoredValues(keyPrefix) {
  return Object.entries(entries).flatMap(([key, value]) =>
    key.startsWith(keyPrefix) ? [value] : [],
  );
}

async function openStoredPhone() {
  const services = createFakeServices();
  services.clock.setTime(lastSyncedAt);
  for (const [key, value] of Object.entries(entries)) {
    services.storage.entries.set(key, JSON.stringify(value));
  }
  for (const [path, base64] of Object.entries(files)) services.files.contents.set(path, base64);

  const runtime = createAppRuntime(services);
  await runtime.start();
  const { session } = runtime.store.getState();
  await waitUntil(() => {
    const watchedQueries = Object.values(session.cacheStore.getState().watchedQueries);
    expect(watchedQueries.map(({ status }) => status)).not.toContain('reading');
  });
  await runtime.stop();
  return { services, runtime, session };
}

let phone;
beforeAll(async () => {
  phone = await openStoredPhone();
});

it('reports no error', () => {
  expect(phone.services.reportedErrors).toEqual([]);
});

it('restores the session', () => {
  expect(phone.session.store.getState()).toMatchObject({ user, lastSyncedAt });
});

it('restores the preferences', () => {
  expect(phone.runtime.preferences.getState()).toMatchObject(entries['preferences/v1']);
});

it('restores the push registration', async () => {
  expect(await loadPublishedToken(phone.services, user.id)).toEqual(entries[`push/v1/${user.id}`]);
});

it('restores every mutation in its order', () => {
  const storedMutations = sortBy(listStoredValues('queue/'), ['sequence']);

  expect(phone.session.queue.store.getState().mutations).toMatchObject(
    storedMutations.map((mutation) => ({ ...mutation, state: omit(mutation.state, ['sentAt']) })),
  );
});

it('restores the receipt draft', () => {
  const { drafts } = phone.session.receiptDrafts.store.getState();

  expect(drafts).toMatchObject(listStoredValues('receiptDrafts/'));
});

it('has a session query for every cached result', () => {
  expect(storedQueries).toHaveLength(listStoredValues('cache/').filter(Array.isArray).length);
});

describe.each(storedQueries)('cached $key', ({ key, collection }) => {
  const getDocuments = () => phone.session.cacheStore.getState().results[key].documents;

  it('restores every document', () => {
    expect(getDocuments()).toMatchObject(entries[`cache/v1/${user.id}/${key}/1-0`]);
  });

  // The cache is not validated when it is read, so a schema's default never reaches these.
  it('has every field of the current schema', () => {
    const parsedDocuments = getDocuments().map((stored) =>
      DOCUMENT_SCHEMAS[collection].parse(stored),
    );

    expect(getDocuments()).toMatchObject(parsedDocuments);
  });
});
