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
});

/** Settings of this phone. They outlast a sign-out. */
export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesStore extends StoreApi<Preferences> {
  load(): Promise<void>;
  /** Rejects, and changes nothing, when the disk refuses the write. */
  update(changes: Partial<Preferences>): Promise<void>;
}

export function createPreferencesStore(services: AppServices): PreferencesStore {
  const store = createStore<Preferences>(() => preferencesSchema.parse({}));
  return {
    ...store,
    async load() {
      store.setState((await loadRecord(services, PREFERENCES_KEY, preferencesSchema)) ?? {});
    },
    async update(changes) {
      const json = JSON.stringify({ ...store.getState(), ...changes });
      await services.storage.setItem(PREFERENCES_KEY, json);
      store.setState(changes);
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
