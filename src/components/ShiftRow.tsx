import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Shift } from '@/domain/schemas/shift';
import { useFormatters } from '@/i18n/useFormatters';
import { getToneForId } from '@/theme/getToneForId';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { ListRow } from './ListRow';
import { Text } from './Text';

const TIME_COLUMN_WIDTH = 54;
const MAX_TIME_FONT_SCALE = 1.4;

interface ShiftRowProps {
  shift: Shift;
  projectName: string | undefined;
  onPress?: () => void;
  /** Content below the role and location, such as a badge. */
  children?: ReactNode;
}

export function ShiftRow({ shift, projectName, onPress, children }: ShiftRowProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatTime, formatDayOffset } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const dayOffset = formatDayOffset(shift.start, shift.end);

  return (
    <ListRow
      title={projectName ?? t('common.unknownProject')}
      subtitle={[shift.role, shift.locationName].filter(Boolean).join(' · ')}
      onPress={onPress}
      leading={
        <View style={styles.leading}>
          <View style={{ minWidth: TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_TIME_FONT_SCALE) }}>
            <Text variant="rowTitle" isTabular maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
              {formatTime(shift.start)}
            </Text>
            <View style={styles.end}>
              <Text
                variant="caption"
                color="secondary"
                isTabular
                maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
              >
                {formatTime(shift.end)}
              </Text>
              {dayOffset !== '' && (
                <Text
                  variant="small"
                  color="secondary"
                  maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
                  style={styles.dayOffset}
                >
                  {dayOffset}
                </Text>
              )}
            </View>
          </View>
          <View
            style={[styles.bar, { backgroundColor: tones[getToneForId(shift.projectId)].color }]}
          />
        </View>
      }
    >
      {children}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  leading: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  end: { flexDirection: 'row', gap: 1 },
  dayOffset: { fontSize: 10, lineHeight: 12 },
  bar: { alignSelf: 'stretch', width: 4, borderRadius: radius.pill },
});
