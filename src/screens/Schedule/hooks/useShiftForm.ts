import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch, type Control, type UseFormHandleSubmit } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_DOCUMENTS_PER_CALL } from '@/domain/api/callables';
import type { Period } from '@/domain/schedule/duties';
import {
  createShiftFormSchema,
  findTimeIssue,
  resolvePeriod,
  type ShiftDraft,
  type ShiftFormError,
  type ShiftFormValues,
} from '@/domain/schedule/shiftForm';

export interface ShiftForm {
  control: Control<ShiftFormValues, unknown, ShiftDraft>;
  values: ShiftFormValues;
  /** Null while the times are invalid. */
  period: Period | null;
  isDirty: boolean;
  hasErrors: boolean;
  handleSubmit: UseFormHandleSubmit<ShiftFormValues, ShiftDraft>;
  changeValues(changes: Partial<ShiftFormValues>): void;
  getErrorText(field: keyof ShiftFormValues): string | undefined;
}

export function useShiftForm(defaultValues: ShiftFormValues, original: Period | null): ShiftForm {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue, trigger, formState } = useForm({
    defaultValues,
    resolver: zodResolver(createShiftFormSchema(original)),
  });
  const values = useWatch({ control, compute: (current: ShiftFormValues) => current });
  const { date, startTime, endTime } = values;
  const { errors, isDirty, isSubmitted } = formState;

  const { period, timeIssue } = useMemo(() => {
    const times = { date, startTime, endTime };
    const resolvedPeriod = resolvePeriod(times, original);
    const issue = findTimeIssue(times, resolvedPeriod);
    return { period: issue ? null : resolvedPeriod, timeIssue: issue };
  }, [date, startTime, endTime, original]);

  function changeValues(changes: Partial<ShiftFormValues>): void {
    for (const field of Object.keys(changes) as (keyof ShiftFormValues)[]) {
      setValue(field, changes[field] ?? null, { shouldDirty: true });
    }
    if (isSubmitted) void trigger();
  }

  function getErrorText(field: keyof ShiftFormValues): string | undefined {
    const error =
      timeIssue?.[0] === field
        ? timeIssue[1]
        : (errors[field]?.message as ShiftFormError | undefined);
    return error && t(`schedule.errors.${error}`, { maxCount: MAX_DOCUMENTS_PER_CALL });
  }

  const hasErrors = Object.keys(errors).length > 0;
  return { control, values, period, isDirty, hasErrors, handleSubmit, changeValues, getErrorText };
}
