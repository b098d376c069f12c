import type { Persistence } from 'firebase/auth';

import type { KeyValueStorage } from '@/services/systemServices';

/** Does what `getReactNativePersistence` does, which the Node build of Firebase Auth lacks. */
export function createAuthPersistence(storage: KeyValueStorage): Persistence {
  return class StoragePersistence {
    static type = 'LOCAL' as const;
    type = 'LOCAL';
    _isAvailable = async () => true;
    _get = async (key: string) => JSON.parse((await storage.getItem(key)) ?? 'null');
    _set = (key: string, value: unknown) => storage.setItem(key, JSON.stringify(value));
    _remove = (key: string) => storage.removeItem(key);
    // No other process changes a phone's storage, so there is nothing to listen to.
    _addListener = () => undefined;
    _removeListener = () => undefined;
  };
}
