import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

import { useFormatters } from '@/i18n/useFormatters';
import { radius } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export const DAY_ROW_HEIGHT = 48;

interface CalendarDayProps {
  date: string;
  today: string;
  /** What the day's marks mean, for screen readers. */
  descriptions: string[];
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  numberStyle?: StyleProp<TextStyle>;
  /** The marks below the number. */
  children?: ReactNode;
}

export function CalendarDay({
  date,
  today,
  descriptions,
  isSelected,
  onPress,
  style,
  numberStyle,
  children,
}: CalendarDayProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const isToday = date === today;
  const label = [formatDate(date, 'long'), isToday && t('common.today'), ...descriptions]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.cell}
    >
      <View style={[styles.day, isToday && styles.today, style, isSelected && styles.selected]}>
        <Text
          color={date < today ? 'secondary' : 'text'}
          isTabular
          maxFontSizeMultiplier={1.2}
          style={[
            styles.number,
            isToday && styles.todayNumber,
            numberStyle,
            isSelected && styles.selectedNumber,
          ]}
        >
          {formatDate(date, 'day')}
        </Text>
        <View style={styles.marks}>{children}</View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, tones }) =>
  StyleSheet.create({
    cell: { alignSelf: 'stretch', height: DAY_ROW_HEIGHT, padding: 2 },
    day: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderColor: 'transparent',
      borderRadius: radius.iconSquare,
    },
    today: { borderColor: tones.primary.color },
    selected: {
      borderStyle: 'solid',
      borderColor: tones.primary.color,
      backgroundColor: tones.primary.color,
    },
    number: { marginTop: 3, lineHeight: 19, fontWeight: '500' },
    todayNumber: { fontWeight: '700' },
    selectedNumber: { color: colors.onTone, fontWeight: '700' },
    marks: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 12 },
  }),
);
