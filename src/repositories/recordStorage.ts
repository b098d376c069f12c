import type { z } from 'zod';

import type { AppServices } from '@/services/appServices';

import { listKeys } from './storageKeys';

type StorageServices = Pick<AppServices, 'storage' | 'reportError'>;

/** Reports a record that cannot be parsed and returns null. The record stays on disk. */
function parseRecord<Value>(
  services: StorageServices,
  key: string,
  json: string | null,
  schema: z.ZodType<Value>,
): Value | null {
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch (cause) {
    services.reportError(new Error(`Stored record ${key} cannot be parsed`, { cause }));
    return null;
  }
}

export async function loadRecord<Value>(
  services: StorageServices,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  return parseRecord(services, key, await services.storage.getItem(key), schema);
}

export interface RecordStorage<Value> {
  loadAll(): Promise<Value[]>;
  save(record: Value): Promise<void>;
  remove(id: string): Promise<void>;
}

/** Stores each record under a key of its own, so that a save is one atomic write. */
export function createRecordStorage<Value extends { id: string }>(
  services: StorageServices,
  keyPrefix: string,
  schema: z.ZodType<Value>,
): RecordStorage<Value> {
  const { storage } = services;
  return {
    async loadAll() {
      const keys = await listKeys(storage, keyPrefix);
      const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
      return entries.flatMap(([key, json]) => parseRecord(services, key, json, schema) ?? []);
    },
    // Parsing first refuses a record that the next launch could not load.
    save: async (record) =>
      storage.setItem(keyPrefix + record.id, JSON.stringify(schema.parse(record))),
    remove: (id) => storage.removeItem(keyPrefix + id),
  };
}
