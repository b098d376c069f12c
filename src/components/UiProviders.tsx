import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Locale } from '@/domain/schemas/user';
import { createFormatters } from '@/i18n/createFormatters';
import { createI18n } from '@/i18n/createI18n';
import { FormattersContext } from '@/i18n/useFormatters';
import type { ColorScheme } from '@/services/systemServices';
import { themes } from '@/theme/themes';
import { ThemeContext } from '@/theme/useTheme';

import { SheetProvider } from './SheetProvider';
import { ToastProvider } from './ToastProvider';

interface UiProvidersProps {
  colorScheme: ColorScheme;
  locale: Locale;
  children: ReactNode;
}

export function UiProviders({ colorScheme, locale, children }: UiProvidersProps) {
  const theme = themes[colorScheme];
  const i18n = useMemo(() => createI18n(locale), [locale]);
  const formatters = useMemo(() => createFormatters(locale), [locale]);

  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.colors.background[1] }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <I18nextProvider i18n={i18n}>
              <FormattersContext value={formatters}>
                <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
                <ToastProvider>
                  <SheetProvider>{children}</SheetProvider>
                </ToastProvider>
              </FormattersContext>
            </I18nextProvider>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
