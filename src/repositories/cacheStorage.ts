import { chunk } from 'es-toolkit/array';
import { z } from 'zod';

import { hashString } from '@/domain/hashString';
import type { CachedDocument, QueryResult } from '@/domain/sync/queryResult';
import type { AppServices } from '@/services/appServices';

import { MEDIA_CACHE_DIRECTORY } from './mediaStore';
import { loadRecord } from './recordStorage';
import { CACHE_KEY_PREFIX, getCacheKeyPrefix, listKeys, removeKeys } from './storageKeys';

/** Keeps each value far below Android's limit of 2 MB, and a single change cheap to save. */
const MAX_AVERAGE_SHARD_SIZE = 200;
/** Rendering and input continue between reads, so a large result does not block them. */
const SHARDS_PER_READ = 4;
const MANIFEST_SUFFIX = '/manifest';

const manifestSchema = z.object({
  shardCount: z.int().positive(),
  syncedAt: z.number(),
  reconciledAt: z.number(),
  cursor: z.number(),
  cursorSeenAt: z.number(),
});

type Shard = readonly CachedDocument[];

export interface CacheStorage {
  /** Returns null when the result is absent. Rejects when it is corrupt. */
  load(queryKey: string): Promise<QueryResult | null>;
  save(queryKey: string, result: QueryResult): Promise<void>;
  removeWhere(shouldRemove: (queryKey: string, syncedAt: number) => boolean): Promise<void>;
  clear(): Promise<void>;
}

/** Removes every user's cached documents and downloaded files. */
export async function clearCache({ storage, files }: AppServices): Promise<void> {
  await removeKeys(storage, CACHE_KEY_PREFIX);
  await files.remove(MEDIA_CACHE_DIRECTORY);
}

function splitIntoShards(documents: Shard): Shard[] {
  let shardCount = 1;
  while (shardCount * MAX_AVERAGE_SHARD_SIZE < documents.length) shardCount *= 2;
  const shards = Array.from({ length: shardCount }, (): CachedDocument[] => []);
  for (const document of documents) shards[hashString(document.id) % shardCount]?.push(document);
  return shards;
}

function isSameShard(saved: Shard | undefined, shard: Shard): boolean {
  return (
    saved?.length === shard.length && shard.every((document, index) => document === saved[index])
  );
}

/** Documents were validated when they came from the server; validating again would slow the launch. */
function parseShard([key, json]: readonly [string, string | null]): Shard {
  const shard: unknown = JSON.parse(json ?? 'null');
  if (!Array.isArray(shard)) throw new Error(`Cache shard ${key} is missing or not an array`);
  return shard;
}

export function createCacheStorage(services: AppServices, userId: string): CacheStorage {
  const { storage } = services;
  const keyPrefix = getCacheKeyPrefix(userId);
  const savedByQueryKey = new Map<string, { documents: Shard; shards: Shard[] }>();

  function getManifestKey(queryKey: string): string {
    return keyPrefix + queryKey + MANIFEST_SUFFIX;
  }

  // The key names the shard count, so the old shards stay whole until the new manifest is written.
  function getShardKeys(queryKey: string, shardCount: number): string[] {
    return Array.from(
      { length: shardCount },
      (_, index) => `${keyPrefix}${queryKey}/${shardCount}-${index}`,
    );
  }

  return {
    async load(queryKey) {
      const manifest = await loadRecord(services, getManifestKey(queryKey), manifestSchema);
      if (manifest === null) return null;
      const { shardCount, ...times } = manifest;
      const shards: Shard[] = [];
      for (const keys of chunk(getShardKeys(queryKey, shardCount), SHARDS_PER_READ)) {
        shards.push(...(await storage.multiGet(keys)).map(parseShard));
      }
      const documents = shards.flat();
      savedByQueryKey.set(queryKey, { documents, shards });
      return { ...times, listenedAt: 0, documents };
    },

    async save(queryKey, { documents, ...times }) {
      const saved = savedByQueryKey.get(queryKey);
      const shards = saved?.documents === documents ? saved.shards : splitIntoShards(documents);
      const isResharded = saved !== undefined && saved.shards.length !== shards.length;
      // After a failed save the shards on disk are unknown, so the next save writes them all.
      savedByQueryKey.delete(queryKey);

      for (const [index, key] of getShardKeys(queryKey, shards.length).entries()) {
        const shard = shards[index] ?? [];
        if (isResharded || !isSameShard(saved?.shards[index], shard)) {
          await storage.setItem(key, JSON.stringify(shard));
        }
      }
      // The manifest has the delta cursor, so it must never be ahead of the shards.
      await storage.setItem(
        getManifestKey(queryKey),
        JSON.stringify(manifestSchema.parse({ ...times, shardCount: shards.length })),
      );
      savedByQueryKey.set(queryKey, { documents, shards });
      if (isResharded) await storage.multiRemove(getShardKeys(queryKey, saved.shards.length));
    },

    async removeWhere(shouldRemove) {
      for (const key of await listKeys(storage, keyPrefix)) {
        if (!key.endsWith(MANIFEST_SUFFIX)) continue;
        const queryKey = key.slice(keyPrefix.length, -MANIFEST_SUFFIX.length);
        const manifest = await loadRecord(services, key, manifestSchema);
        if (!shouldRemove(queryKey, manifest?.syncedAt ?? 0)) continue;
        savedByQueryKey.delete(queryKey);
        await removeKeys(storage, `${keyPrefix}${queryKey}/`);
      }
    },

    async clear() {
      savedByQueryKey.clear();
      await clearCache(services);
    },
  };
}
