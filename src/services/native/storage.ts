import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import type { KeyValueStorage } from '../systemServices';
import { reportError } from './reportError';

export const storage: KeyValueStorage = AsyncStorage;

export function createAuthPersistence(): Persistence {
  return getReactNativePersistence({
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    // After a failed write Auth ignores its stored user, so a full disk would sign the user out.
    setItem: (key, value) => storage.setItem(key, value).catch(reportError),
  });
}
