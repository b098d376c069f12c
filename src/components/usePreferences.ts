import { union, without } from 'es-toolkit/array';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import type { Preferences } from '@/store/preferencesStore';

import { useLocalWrite } from './useLocalWrite';

/** Saves `value`, and shows an error toast and resolves with false when the disk refuses it. */
type SavePreference<Value> = (value: Value) => Promise<boolean>;

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], SavePreference<Preferences[Name]>] {
  const { preferences } = useRuntime();
  const runWrite = useLocalWrite();
  const value = useStore(preferences, (state) => state[name]);
  return [value, (nextValue) => runWrite(() => preferences.update({ [name]: nextValue }))];
}

/** Reads and sets whether the list `name` contains the signed-in user. */
export function useUserPreference(
  name: 'lockEnabledUserIds' | 'pushDisabledUserIds',
): [boolean, SavePreference<boolean>] {
  const { userId } = useSession();
  const [userIds, saveUserIds] = usePreference(name);
  return [
    userIds.includes(userId),
    (isIncluded) => saveUserIds(isIncluded ? union(userIds, [userId]) : without(userIds, userId)),
  ];
}
