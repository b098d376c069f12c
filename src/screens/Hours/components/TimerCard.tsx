import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ClockButton } from '@/components/ClockButton';
import { Text } from '@/components/Text';
import { useTimer } from '@/components/useTimer';
import { findShiftForClockIn } from '@/domain/hours/timer';
import type { Shift } from '@/domain/schemas/shift';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProjectName } from '@/hooks/useProjectName';
import { useSessionQuery } from '@/hooks/useQuery';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { TimerDetails } from './TimerDetails';
import { TimerText } from './TimerText';

export function TimerCard({ now }: { now: number }) {
  const { runningEntry, toggleBreak } = useTimer();
  const shift = findShiftForClockIn(useSessionQuery('shifts').documents, now);
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.card}>
      <View style={isLargeText ? styles.column : styles.row}>
        <View style={!isLargeText && styles.status}>
          {runningEntry ? <RunningStatus entry={runningEntry} /> : <IdleStatus shift={shift} />}
        </View>
        <ClockButton shift={shift} style={styles.button} />
      </View>
      {runningEntry && <TimerDetails entry={runningEntry} now={now} onToggleBreak={toggleBreak} />}
    </Card>
  );
}

function IdleStatus({ shift }: { shift: Shift | null }) {
  const { t } = useTranslation();
  const projectName = useProjectName(shift?.projectId ?? null);

  return (
    <>
      <Text variant="rowTitle">{t('hours.timer.idle')}</Text>
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {shift ? projectName : t('hours.timer.idleHint')}
      </Text>
    </>
  );
}

function RunningStatus({ entry }: { entry: TimeEntry }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const projectName = useProjectName(entry.projectId);
  const isOnBreak = entry.breakStartedAt !== null;
  const workLabel = entry.projectId === null ? t('hours.timer.running') : projectName;

  return (
    <>
      <View style={styles.label}>
        <View
          style={[styles.dot, { backgroundColor: tones[isOnBreak ? 'warning' : 'success'].color }]}
        />
        <Text variant="caption" color="secondary" numberOfLines={1} style={styles.labelText}>
          {isOnBreak ? t('hours.timer.onBreak') : workLabel}
        </Text>
      </View>
      <TimerText entry={entry} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.sm },
  status: { flexGrow: 1, flexBasis: 110 },
  button: { minWidth: 136 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  labelText: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
