import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/FormScreen';
import { showSuccessToast } from '@/components/toasts';
import { getWeekStartDate } from '@/domain/dates';
import type { ShiftFormValues } from '@/domain/schedule/shiftForm';
import type { Shift } from '@/domain/schemas/shift';
import { useFormatters } from '@/i18n/useFormatters';

import { useCandidateWarnings } from '../hooks/useCandidateWarnings';
import { useScheduleWeek } from '../hooks/useScheduleWeek';
import { useShiftActions } from '../hooks/useShiftActions';
import { useShiftForm } from '../hooks/useShiftForm';
import { ExistingShiftActions } from './ExistingShiftActions';
import { ShiftEditorNotice } from './ShiftEditorNotice';
import { ShiftLocationFields } from './ShiftLocationFields';
import { ShiftPeopleField } from './ShiftPeopleField';
import { ShiftProjectFields } from './ShiftProjectFields';
import { ShiftTimeFields } from './ShiftTimeFields';

interface ShiftEditorProps {
  title: string;
  /** The version of the shift that is edited, or null to create shifts. */
  base: Shift | null;
  initialValues: ShiftFormValues;
  onLoad: (shift: Shift) => void;
  onDuplicate: (shift: Shift) => void;
}

export function ShiftEditor({ title, base, initialValues, onLoad, onDuplicate }: ShiftEditorProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isFinished, setIsFinished] = useState(false);
  const form = useShiftForm(initialValues, base);
  const { date, userIds } = form.values;
  const actions = useShiftActions(base, userIds);
  const schedule = useScheduleWeek(getWeekStartDate(date));
  const warnings = useCandidateWarnings(schedule.week, form.period, base?.id, actions.mutationId);
  const isCancelled = actions.conflict?.kind === 'cancelled';

  function finishEditing(message: string): void {
    showSuccessToast(message);
    setIsFinished(true);
  }

  const submitForm = form.handleSubmit(async (draft) => {
    if (!(await actions.saveShifts(draft))) return;
    finishEditing(
      t('schedule.editor.saved', { count: draft.userIds.length, date: formatDate(date) }),
    );
  });

  async function cancelShift(shift: Shift): Promise<void> {
    if (await actions.cancelShift(shift)) finishEditing(t('schedule.cancel.done'));
  }

  return (
    <FormScreen
      title={title}
      submitLabel={t('schedule.editor.save', { count: Math.max(userIds.length, 1) })}
      onSubmit={() => void submitForm()}
      isSubmitting={actions.isRunning}
      isSubmitDisabled={isCancelled}
      isDirty={form.isDirty}
      isFinished={isFinished}
      notice={
        !isFinished && (
          <ShiftEditorNotice
            conflict={actions.conflict}
            hasErrors={form.hasErrors}
            onLoad={onLoad}
          />
        )
      }
    >
      <ShiftProjectFields form={form} />
      <ShiftTimeFields form={form} />
      <ShiftPeopleField
        form={form}
        isSingle={base !== null}
        warnings={warnings}
        warningsStatus={schedule.warningsStatus}
      />
      <ShiftLocationFields form={form} schedule={schedule} />
      {base && (
        <ExistingShiftActions
          shift={base}
          isDisabled={actions.isRunning || isCancelled}
          onDuplicate={() => onDuplicate(base)}
          onCancel={() => void cancelShift(base)}
        />
      )}
    </FormScreen>
  );
}
