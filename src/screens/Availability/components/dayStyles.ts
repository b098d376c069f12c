import type { TextStyle, ViewStyle } from 'react-native';

import type { RequestStatus } from '@/domain/schemas/request';
import type { Theme, ToneName } from '@/theme/themes';

interface DayStyles {
  box: ViewStyle;
  number: TextStyle;
  color: string;
}

/** The status shows in the shape, so it does not depend on colour: dashed, filled or struck through. */
export function getDayStyles(
  { colors, tones }: Theme,
  tone: ToneName,
  status: RequestStatus,
): DayStyles {
  const { color, tint } = tones[tone];
  const number = { color, fontWeight: '700' } as const;
  switch (status) {
    case 'pending':
      return { box: { borderColor: color, borderStyle: 'dashed' }, number, color };
    case 'accepted':
      return { box: { backgroundColor: tint }, number, color };
    case 'declined':
      return {
        box: { backgroundColor: colors.input },
        number: { color: colors.textSecondary, textDecorationLine: 'line-through' },
        color: colors.textSecondary,
      };
  }
}
