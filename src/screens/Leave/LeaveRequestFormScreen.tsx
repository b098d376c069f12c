import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateField } from '@/components/DateField';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { PlannedShiftsBanner } from '@/components/PlannedShiftsBanner';
import { QueryState } from '@/components/QueryState';
import { useLocalWrite } from '@/components/useLocalWrite';
import { useRequestToast } from '@/components/useRequestToast';
import { createLeaveRequest } from '@/domain/leave/leaveForm';
import { useSessionQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';

import { BalanceForecast } from './components/BalanceForecast';
import { OverlapBanner } from './components/OverlapBanner';
import { useLeaveForm } from './hooks/useLeaveForm';

export function LeaveRequestFormScreen({ route }: ScreenProps<'LeaveRequestForm'>) {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const { system } = useServices();
  const { userId, queue, refresh } = useSession();
  const runWrite = useLocalWrite();
  const showRequestToast = useRequestToast();
  const [requestId] = useState(() => system.createId());
  const [isFinished, setIsFinished] = useState(false);
  const { documents, status } = useSessionQuery('leaveRequests');
  const otherRequests = documents.filter(({ id }) => id !== requestId);

  const today = useToday();
  const { from = today, to = from } = route.params ?? {};
  const { form, range, hours, proposedHours, setRange, applyProposal } = useLeaveForm({ from, to });
  const { errors, isDirty, isSubmitting } = form.formState;
  const proposal = { hours: formatHours(proposedHours) };

  const submitForm = form.handleSubmit(async (details) => {
    const isSaved = await runWrite(() =>
      queue.save('leaveRequests', createLeaveRequest(requestId, userId, details), null),
    );
    if (isSaved) showRequestToast();
    setIsFinished(isSaved);
  });

  return (
    <FormScreen
      title={t('leave.request')}
      submitLabel={t('availability.submit')}
      onSubmit={() => void submitForm()}
      isSubmitting={isSubmitting}
      isDirty={isDirty}
      isFinished={isFinished}
    >
      <Card>
        <View style={styles.dates}>
          <DateField
            label={t('leave.form.from')}
            value={range.from}
            dateStyle="short"
            onChange={(date) => setRange({ from: date, to: date > range.to ? date : range.to })}
            style={styles.date}
          />
          <DateField
            label={t('leave.form.to')}
            value={range.to}
            dateStyle="short"
            minimumDate={range.from}
            error={errors.to?.message}
            onChange={(date) => setRange({ from: range.from, to: date })}
            style={styles.date}
          />
        </View>
        <FormTextField
          control={form.control}
          name="hours"
          label={t('leave.form.hours')}
          variant="decimal"
          size="large"
          selectTextOnFocus
          hint={proposedHours > 0 ? t('leave.form.proposal', proposal) : t('leave.form.noProposal')}
        />
        {proposedHours > 0 && hours !== proposedHours && (
          <Button
            label={t('leave.form.useProposal', proposal)}
            variant="tinted"
            size="small"
            onPress={applyProposal}
          />
        )}
      </Card>
      <OverlapBanner otherRequests={otherRequests} range={range} />
      <PlannedShiftsBanner range={range} />
      <QueryState isCompact status={status} onRetry={refresh}>
        <BalanceForecast otherRequests={otherRequests} hours={hours ?? 0} />
      </QueryState>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', gap: spacing.sm },
  date: { flex: 1 },
});
