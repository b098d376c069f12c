import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Locale } from '@/domain/schemas/user';
import { selectLocale } from '@/store/preferencesStore';

import { useRuntime } from './useRuntime';
import { useServices } from './useServices';

/** Returns the language chosen in Settings, or else the phone's. */
export function usePreferredLocale(): Locale {
  const { system } = useServices();
  const phoneLanguageCodes = useMemo(() => system.getLanguageCodes(), [system]);
  return useStore(useRuntime().preferences, (state) => selectLocale(state, phoneLanguageCodes));
}
