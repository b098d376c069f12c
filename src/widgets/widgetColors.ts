import type { HexColor } from 'react-native-android-widget';

import { themes, type Theme } from '@/theme/themes';

type ColorName = 'backgroundStart' | 'backgroundEnd' | 'text' | 'secondaryText' | 'primary';

export type WidgetColors = Record<ColorName, HexColor>;

function getWidgetColors({ colors, tones }: Theme): WidgetColors {
  // The theme types its hexadecimal colours as plain strings.
  return {
    backgroundStart: tones.primary.tint,
    backgroundEnd: colors.surface,
    text: colors.text,
    secondaryText: colors.textSecondary,
    primary: tones.primary.color,
  } as WidgetColors;
}

export const WIDGET_COLORS = {
  light: getWidgetColors(themes.light),
  dark: getWidgetColors(themes.dark),
};
