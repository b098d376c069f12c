import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import type { Shift } from '@/domain/schemas/shift';
import { useProjectName } from '@/hooks/useProjectName';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

import { CountdownBadge } from './CountdownBadge';

interface ShiftSummaryProps {
  shift: Shift;
  now: number;
  caption: string;
  /** The lines below the project's name. */
  children: ReactNode;
}

export function ShiftSummary({ shift, now, caption, children }: ShiftSummaryProps) {
  const { formatTime, formatDayOffset } = useFormatters();
  const projectName = useProjectName(shift.projectId);
  const dayOffset = formatDayOffset(shift.start, shift.end);

  return (
    <View>
      <View style={styles.captionRow}>
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
        <CountdownBadge shift={shift} now={now} />
      </View>
      <Text variant="figure">
        {formatTime(shift.start)} – {formatTime(shift.end)}
        {dayOffset !== '' && (
          <Text variant="figure" color="secondary" style={styles.dayOffset}>{` ${dayOffset}`}</Text>
        )}
      </Text>
      <Text variant="rowTitle" style={styles.projectName}>
        {projectName}
      </Text>
      <View style={styles.lines}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  dayOffset: { fontSize: 16, fontWeight: '600' },
  projectName: { fontSize: 17, lineHeight: 23 },
  lines: { gap: spacing.xs, marginTop: spacing.sm },
});
