import type { KeyValueStorage } from '@/services/systemServices';

// The number in a key is its format version. A new format needs a migration of the old keys.

export const SESSION_KEY = 'session/v1';
export const PREFERENCES_KEY = 'preferences/v1';
export const CACHE_KEY_PREFIX = 'cache/';

export function getCacheKeyPrefix(userId: string): string {
  return `${CACHE_KEY_PREFIX}v1/${userId}/`;
}

export function getQueueKeyPrefix(userId: string): string {
  return `queue/v1/${userId}/`;
}

export function getReceiptDraftKeyPrefix(userId: string): string {
  return `receiptDrafts/v1/${userId}/`;
}

export function getPushRegistrationKey(userId: string): string {
  return `push/v1/${userId}`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(storage: KeyValueStorage, prefix: string): Promise<void> {
  const keys = await listKeys(storage, prefix);
  // AsyncStorage rejects an empty list of keys.
  if (keys.length > 0) await storage.multiRemove(keys);
}
