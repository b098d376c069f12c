import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { DateField } from '@/components/DateField';
import { Text } from '@/components/Text';
import { TimeField } from '@/components/TimeField';
import { MINUTE_MS, toLocalDate } from '@/domain/dates';
import type { Period } from '@/domain/schedule/duties';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

import type { ShiftForm } from '../hooks/useShiftForm';
import { fieldStyles } from './fieldStyles';

export function ShiftTimeFields({ form }: { form: ShiftForm }) {
  const { t } = useTranslation();
  const { formatDate, formatDayOffset, formatDuration } = useFormatters();
  const { values, period } = form;

  function describePeriod({ start, end }: Period): string {
    const duration = formatDuration((end - start) / MINUTE_MS);
    if (formatDayOffset(start, end) === '') return t('schedule.editor.duration', { duration });
    return t('schedule.editor.endsNextDay', { duration, date: formatDate(toLocalDate(end)) });
  }

  return (
    <Card style={fieldStyles.card}>
      <DateField
        icon={CalendarDays}
        label={t('schedule.editor.date')}
        dateStyle="long"
        value={values.date}
        onChange={(date) => form.changeValues({ date })}
      />
      <View style={styles.times}>
        <TimeField
          label={t('schedule.editor.start')}
          value={values.startTime}
          error={form.getErrorText('startTime')}
          onChange={(startTime) => form.changeValues({ startTime })}
          style={styles.time}
        />
        <TimeField
          label={t('schedule.editor.end')}
          value={values.endTime}
          error={form.getErrorText('endTime')}
          onChange={(endTime) => form.changeValues({ endTime })}
          style={styles.time}
        />
      </View>
      {period && (
        <Text
          variant="caption"
          color="secondary"
          aria-live="polite"
          isTabular
          style={styles.duration}
        >
          {describePeriod(period)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: spacing.md },
  time: { flex: 1 },
  duration: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
});
