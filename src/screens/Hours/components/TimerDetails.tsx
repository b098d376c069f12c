import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { PendingBadge } from '@/components/PendingBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { toLocalDate } from '@/domain/dates';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsPending } from '@/hooks/useMutations';
import { useFormatters } from '@/i18n/useFormatters';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface TimerDetailsProps {
  entry: TimeEntry;
  now: number;
  onToggleBreak: () => void;
}

/** The running entry's start, which opens its form, and the break button. */
export function TimerDetails({ entry, now, onToggleBreak }: TimerDetailsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration, formatTimestamp } = useFormatters();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isPending = useIsPending('timeEntries', entry.id);
  const isOnBreak = entry.breakStartedAt !== null;
  const details = [
    t('hours.timer.started', { time: formatTimestamp(entry.start, toLocalDate(now)) }),
    entry.breakMinutes > 0 &&
      t('hours.breakDuration', { duration: formatDuration(entry.breakMinutes) }),
  ];

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <Touchable
        accessibilityHint={t('hours.timer.editHint')}
        onPress={() => navigation.navigate('TimeEntryForm', { entryId: entry.id })}
        style={[styles.details, !isLargeText && styles.fill]}
      >
        <View style={styles.start}>
          <Pencil size={14} color={colors.textSecondary} />
          <Text variant="caption" color="secondary" style={styles.text}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {isPending && <PendingBadge />}
      </Touchable>
      <Button
        label={t(isOnBreak ? 'hours.timer.endBreak' : 'hours.timer.startBreak')}
        icon={isOnBreak ? Play : Coffee}
        variant="tinted"
        tone={isOnBreak ? 'warning' : 'primary'}
        size="small"
        onPress={onToggleBreak}
        style={!isLargeText && styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.sm },
  fill: { flex: 1 },
  details: { justifyContent: 'center', gap: 2, minHeight: MIN_TOUCH_SIZE },
  start: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
  button: { minWidth: 136, maxWidth: '60%' },
});
