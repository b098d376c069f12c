import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import type { ColorScheme } from '@/services/systemServices';

import { useRuntime } from './useRuntime';
import { useServices } from './useServices';

/** Returns the appearance chosen in Settings, or else the phone's, and applies it to native controls. */
export function usePreferredColorScheme(): ColorScheme {
  const { system } = useServices();
  const phoneColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const override = useStore(useRuntime().preferences, ({ appearance }) =>
    appearance === 'system' ? null : appearance,
  );
  useEffect(() => system.setColorScheme(override), [system, override]);
  return override ?? phoneColorScheme;
}
