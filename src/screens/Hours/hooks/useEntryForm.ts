import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '@/components/toasts';
import { useLocalWrite } from '@/components/useLocalWrite';
import {
  createEntryFormSchema,
  getInitialFormValues,
  type EntryFields,
  type EntryFormError,
  type EntryFormSource,
  type EntryFormValues,
} from '@/domain/hours/entryForm';
import { createRunningEntry } from '@/domain/hours/timer';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

export interface EntryForm extends Pick<
  UseFormReturn<EntryFormValues, unknown, EntryFields>,
  'control'
> {
  values: EntryFormValues;
  /** The entry that a save would write, or null while `values` are invalid. */
  draft: TimeEntry | null;
  isDirty: boolean;
  isSubmitting: boolean;
  /** True when switching on `endsNextDay` resolves the end time's error. */
  canOfferNextDay: boolean;
  getErrorText: (field: keyof EntryFormValues) => string | undefined;
  changeValues: (changes: Partial<EntryFormValues>) => void;
  submitForm: () => Promise<void>;
}

export function useEntryForm(source: EntryFormSource, onSaved: () => void): EntryForm {
  const { t } = useTranslation();
  const { clock, system } = useServices();
  const { queue, userId } = useSession();
  const runWrite = useLocalWrite();
  const [newEntryId] = useState(() => system.createId());
  const schema = createEntryFormSchema(source, () => clock.now());
  const { control, formState, handleSubmit, setValues, trigger } = useForm({
    resolver: zodResolver(schema),
    defaultValues: getInitialFormValues(source),
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;
  const values = useWatch({ control }) as EntryFormValues;
  const validFields = schema.safeParse(values).data;

  function buildEntry(fields: EntryFields): TimeEntry {
    const { entry, shift } = source;
    const base =
      entry ?? createRunningEntry({ id: newEntryId, userId, start: fields.start, shift });
    return { ...base, ...fields };
  }

  async function saveEntry(fields: EntryFields): Promise<void> {
    // Writing an unchanged entry could withdraw its review.
    if (source.entry === null || isDirty) {
      const entry = buildEntry(fields);
      if (!(await runWrite(() => queue.save('timeEntries', entry, source.entry)))) return;
      showSuccessToast(t('hours.form.saved'));
    }
    onSaved();
  }

  return {
    control,
    values,
    draft: validFields ? buildEntry(validFields) : null,
    isDirty,
    isSubmitting,
    canOfferNextDay: errors.endTime?.message === 'endBeforeStart' && !values.endsNextDay,
    getErrorText(field) {
      const error = errors[field]?.message as EntryFormError | undefined;
      return error && t(`hours.form.errors.${error}`);
    },
    changeValues(changes) {
      setValues(changes, { shouldDirty: true });
      // One field's error depends on the others, and react-hook-form updates only the changed one.
      if (isSubmitted) void trigger();
    },
    submitForm: handleSubmit(saveEntry),
  };
}
