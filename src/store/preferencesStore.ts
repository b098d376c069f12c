import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { localeSchema, type Locale } from '@/domain/schemas/user';
import { loadRecord } from '@/repositories/recordStorage';
import { PREFERENCES_KEY } from '@/repositories/storageKeys';
import type { AppServices } from '@/services/appServices';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  language: z.enum(['system', ...localeSchema.options]).default('system'),
  /** The users for whom this phone asks for Face ID at launch. */
  lockEnabledUserIds: z.array(z.string()).default([]),
  /** The users who have turned off pushes to this phone. */
  pushDisabledUserIds: z.array(z.string()).default([]),
  /** The lead time of the reminder before each shift, or null for none. */
  shiftReminderMinutes: z.number().nullable().default(null),
  isTimerReminderEnabled: z.boolean().default(false),
});

/** Settings of this phone. They outlast a sign-out. */
export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesStore extends StoreApi<Preferences> {
  load(): Promise<void>;
  /** Rejects, and changes nothing, when the disk refuses the write. */
  update(changes: Partial<Preferences>): Promise<void>;
}

export function createPreferencesStore(
  services: Pick<AppServices, 'storage' | 'reportError'>,
): PreferencesStore {
  const store = createStore<Preferences>(() => preferencesSchema.parse({}));
  let previousUpdate: Promise<unknown> = Promise.resolve();

  async function saveChanges(changes: Partial<Preferences>): Promise<void> {
    const json = JSON.stringify({ ...store.getState(), ...changes });
    await services.storage.setItem(PREFERENCES_KEY, json);
    store.setState(changes);
  }

  return {
    ...store,
    async load() {
      store.setState((await loadRecord(services, PREFERENCES_KEY, preferencesSchema)) ?? {});
    },
    update(changes) {
      // Each write contains all preferences, so overlapping writes would lose a change.
      const update = previousUpdate.then(() => saveChanges(changes));
      previousUpdate = Promise.allSettled([update]);
      return update;
    },
  };
}

export function selectLocale({ language }: Preferences, phoneLanguageCodes: string[]): Locale {
  if (language !== 'system') return language;
  const supportedCodes: string[] = localeSchema.options;
  return localeSchema
    .catch('en')
    .parse(phoneLanguageCodes.find((code) => supportedCodes.includes(code)));
}
