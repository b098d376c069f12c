import type { Theme, ToneName } from '@/theme/themes';

/** `surface` is for a button directly on the backdrop; `tinted` and `plain` are for one on a card. */
export type ButtonVariant = 'filled' | 'tinted' | 'surface' | 'plain';

export function getButtonColors(
  { colors, tones }: Theme,
  variant: ButtonVariant,
  tone: ToneName,
): { backgroundColor: string; color: string } {
  const { color, tint } = tones[tone];
  switch (variant) {
    case 'filled':
      return { backgroundColor: color, color: colors.onTone };
    case 'tinted':
      return { backgroundColor: tint, color };
    case 'surface':
      return { backgroundColor: colors.surface, color: tone === 'neutral' ? colors.text : color };
    case 'plain':
      return { backgroundColor: 'transparent', color };
  }
}
