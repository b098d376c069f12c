import { createInMemoryFileStore, type InMemoryFileStore } from '../fakes/inMemoryFileStore';

const CACHE_NAME = 'showday-files';
const ENTRY_URL = '/files.json';

/** Keeps the files in Cache Storage: localStorage holds only 5 MB, which AsyncStorage needs. */
export async function loadPersistentFiles(): Promise<InMemoryFileStore> {
  const cache = await caches.open(CACHE_NAME);
  const savedFiles = await cache.match(ENTRY_URL);
  const contents = new Map<string, string>(await savedFiles?.json());
  return createInMemoryFileStore(contents, () =>
    cache.put(ENTRY_URL, Response.json([...contents])),
  );
}
