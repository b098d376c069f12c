import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import type { KeyValueStorage } from '../systemServices';

export const storage: KeyValueStorage = AsyncStorage;

export function createAuthPersistence(): Persistence {
  return getReactNativePersistence(storage);
}
