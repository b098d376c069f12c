import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { createItem } from '../../../tests/support/builders';
import { createCacheStorage } from '../cacheStorage';

function createResult(documentCount, cursor = 1) {
  const documents = Array.from({ length: documentCount }, () => createItem());
  return { documents, cursor, listenedAt: 0, syncedAt: 1, reconciledAt: 1, cursorSeenAt: 1 };
}

async function createSavedCache(result) {
  const services = createFakeServices();
  const cacheStorage = createCacheStorage(services, 'user');
  await cacheStorage.save('items', result);
  const reloadResult = () => createCacheStorage(services, 'user').load('items');
  return { storage: services.storage, cacheStorage, reloadResult };
}

const collectIds = (result) => new Set(result.documents.map(({ id }) => id));

it('loads every document of a result with several shards', async () => {
  const result = createResult(1_000);

  const { reloadResult } = await createSavedCache(result);

  expect(collectIds(await reloadResult())).toEqual(collectIds(result));
});

it('keeps each value below 200 kB with 20,000 documents', async () => {
  const { storage } = await createSavedCache(createResult(20_000));

  expect(Math.max(...[...storage.entries.values()].map(({ length }) => length))).toBeLessThan(
    200_000,
  );
});

it('writes one shard and the manifest when one document changes', async () => {
  const result = createResult(1_000);
  const { storage, cacheStorage } = await createSavedCache(result);
  const setItem = jest.spyOn(storage, 'setItem');
  const [first, ...others] = result.documents;

  await cacheStorage.save('items', {
    ...result,
    documents: [{ ...first, name: 'new' }, ...others],
  });

  expect(setItem).toHaveBeenCalledTimes(2);
});

it('keeps the previous result whole when saving a larger one is interrupted', async () => {
  const result = createResult(100);
  const { storage, cacheStorage, reloadResult } = await createSavedCache(result);
  storage.capacity = 100_000;

  await expect(cacheStorage.save('items', createResult(1_000, 2))).rejects.toThrow('full');

  expect(await reloadResult()).toEqual(result);
});

it('removes the old shards when the shard count changes', async () => {
  const { storage, cacheStorage } = await createSavedCache(createResult(1_000));

  await cacheStorage.save('items', createResult(1));

  expect(storage.entries.size).toBe(2);
});
