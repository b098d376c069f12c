import { zodResolver } from '@hookform/resolvers/zod';
import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DiscardSheet } from '@/components/DiscardSheet';
import { FormSheet } from '@/components/FormSheet';
import { PlannedShiftsBanner } from '@/components/PlannedShiftsBanner';
import { showSuccessToast } from '@/components/toasts';
import { useLocalWrite } from '@/components/useLocalWrite';
import { useRequestToast } from '@/components/useRequestToast';
import {
  availabilityFormSchema,
  getAvailabilityFormValues,
  listAvailabilityChanges,
  MAX_AVAILABILITY_DAY_COUNT,
} from '@/domain/availability/availabilityForm';
import { countDays, type DateRange } from '@/domain/availability/selection';
import type { Availability } from '@/domain/schemas/request';
import { useSession } from '@/hooks/useSession';
import { useFormatters } from '@/i18n/useFormatters';

import { AvailabilityFields } from './AvailabilityFields';
import { DecisionSummary } from './DecisionSummary';

interface AvailabilitySheetProps {
  range: DateRange;
  availabilityByDate: ReadonlyMap<string, Availability>;
  onClose: () => void;
  onContentHeightChange: (height: number) => void;
}

export function AvailabilitySheet({
  range,
  availabilityByDate,
  onClose,
  onContentHeightChange,
}: AvailabilitySheetProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { userId, queue } = useSession();
  const runWrite = useLocalWrite();
  const showRequestToast = useRequestToast();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const dayCount = countDays(range);
  const hasTooManyDays = dayCount > MAX_AVAILABILITY_DAY_COUNT;
  const firstDay = availabilityByDate.get(range.from);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(availabilityFormSchema),
    values: getAvailabilityFormValues(firstDay),
    resetOptions: { keepDirtyValues: true },
  });
  const hasTypedReason = formState.dirtyFields.reason === true;
  usePreventRemove(hasTypedReason, ({ data }) => setBlockedAction(data.action));

  const submitForm = handleSubmit(async (details) => {
    const changes = listAvailabilityChanges(userId, range, details, availabilityByDate);
    const isSaved = await runWrite(() =>
      Promise.all(changes.map(({ document, base }) => queue.save('availability', document, base))),
    );
    if (!isSaved) return;
    if (changes.length > 0) showRequestToast();
    else showSuccessToast(t('availability.unchanged'));
    onClose();
  });

  function requestLeave(): void {
    onClose();
    navigation.navigate('LeaveRequestForm', range);
  }

  return (
    <>
      <FormSheet
        isOpen={isFocused}
        isModal={false}
        isDirty={hasTypedReason}
        onClose={onClose}
        onContentHeightChange={onContentHeightChange}
        title={formatDateRange(range.from, range.to, 'short')}
        subtitle={t('availability.selection', { count: dayCount })}
      >
        {dayCount === 1 && firstDay && <DecisionSummary day={firstDay} />}
        <PlannedShiftsBanner range={range} />
        <AvailabilityFields control={control} />
        {hasTooManyDays && (
          <Banner
            tone="danger"
            message={t('availability.errors.tooManyDays', { count: MAX_AVAILABILITY_DAY_COUNT })}
          />
        )}
        <Button
          label={t('availability.submit')}
          isLoading={formState.isSubmitting}
          isDisabled={hasTooManyDays}
          onPress={() => void submitForm()}
        />
        <Button
          label={t('availability.requestLeave', { count: dayCount })}
          variant="plain"
          size="small"
          onPress={requestLeave}
        />
      </FormSheet>
      <DiscardSheet
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    </>
  );
}
