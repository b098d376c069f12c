import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ToneName } from '@/theme/themes';
import { typography, type TextVariant } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const MAX_FONT_SCALE = 2;
const MAX_FONT_SCALES_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  figure: 1.4,
  heading: 1.7,
};

/** Lowers the maximum font scale of the texts in a pinned area, which cannot scroll. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: 'text' | 'secondary' | 'onTone' | ToneName;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits the same width, for times and amounts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const { colors, tones } = useTheme();
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE,
  );

  function getColorValue(): string {
    if (color === 'text' || color === 'onTone') return colors[color];
    return color === 'secondary' ? colors.textSecondary : tones[color].color;
  }

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        { color: getColorValue(), textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
