import MoonStar from 'lucide-react-native/icons/moon-star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateField } from '@/components/DateField';
import { Divider } from '@/components/Divider';
import { FormTextField } from '@/components/FormTextField';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { TimeField } from '@/components/TimeField';
import { calculateWorkedMinutes } from '@/domain/hours/totals';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

import type { EntryForm } from '../hooks/useEntryForm';

interface EntryTimeFieldsProps {
  form: EntryForm;
  /** The start of the running entry's current break. */
  breakStartedAt: number | null;
}

export function EntryTimeFields({ form, breakStartedAt }: EntryTimeFieldsProps) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const { control, values, draft, canOfferNextDay, getErrorText, changeValues } = form;

  return (
    <Card style={styles.card}>
      <DateField
        label={t('hours.form.date')}
        value={values.date}
        dateStyle="long"
        onChange={(date) => changeValues({ date })}
      />
      <View style={styles.times}>
        <TimeField
          label={t('hours.form.start')}
          value={values.startTime}
          error={getErrorText('startTime')}
          onChange={(startTime) => changeValues({ startTime })}
          style={styles.time}
        />
        <TimeField
          label={t('hours.form.end')}
          value={values.endTime}
          error={getErrorText('endTime')}
          onChange={(endTime) => changeValues({ endTime })}
          style={styles.time}
        />
      </View>
      {canOfferNextDay && (
        <Button
          label={t('hours.form.offerNextDay')}
          icon={MoonStar}
          variant="tinted"
          size="small"
          onPress={() => changeValues({ endsNextDay: true })}
        />
      )}
      <View style={styles.switch}>
        <SwitchRow
          label={t('hours.form.endsNextDay')}
          value={values.endsNextDay}
          onChange={(endsNextDay) => changeValues({ endsNextDay })}
        />
      </View>
      <FormTextField
        control={control}
        name="breakText"
        variant="integer"
        label={t('hours.form.breakMinutes')}
        placeholder="0"
        error={getErrorText('breakText')}
        hint={
          breakStartedAt === null
            ? undefined
            : t('hours.form.openBreakHint', { time: formatTime(breakStartedAt) })
        }
      />
      <Divider />
      <View accessible style={styles.total}>
        <Text variant="label" color="secondary">
          {t('hours.form.worked')}
        </Text>
        <Text variant="heading" isTabular>
          {draft && !draft.running ? formatDuration(calculateWorkedMinutes(draft)) : '–'}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  times: { flexDirection: 'row', gap: spacing.sm },
  time: { flex: 1 },
  // Cancels ListRow's padding.
  switch: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
  total: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
