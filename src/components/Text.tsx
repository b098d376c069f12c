import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ToneName } from '@/theme/themes';
import { typography, type TextVariant } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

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
  const isLarge = variant === 'title' || variant === 'figure';

  function getColorValue(): string {
    if (color === 'text' || color === 'onTone') return colors[color];
    return color === 'secondary' ? colors.textSecondary : tones[color].color;
  }

  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? 1.4 : 2}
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
