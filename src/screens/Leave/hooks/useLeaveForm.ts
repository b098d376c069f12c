import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '@/domain/availability/selection';
import {
  createLeaveFormSchema,
  parseLeaveHours,
  proposeLeaveHours,
  type LeaveDetails,
  type LeaveFormValues,
} from '@/domain/leave/leaveForm';
import { useUser } from '@/hooks/useSession';
import { useFormatters } from '@/i18n/useFormatters';

interface LeaveForm {
  form: UseFormReturn<LeaveFormValues, unknown, LeaveDetails>;
  range: DateRange;
  /** Null while the text is not a number. */
  hours: number | null;
  proposedHours: number;
  /** Also proposes new hours, unless the user has typed their own. */
  setRange: (range: DateRange) => void;
  applyProposal: () => void;
}

export function useLeaveForm(initialRange: DateRange): LeaveForm {
  const { t } = useTranslation();
  const { languageTag } = useFormatters();
  const user = useUser();

  function formatProposal(range: DateRange): string {
    return proposeLeaveHours(user, range).toLocaleString(languageTag, { useGrouping: false });
  }

  const form = useForm({
    resolver: zodResolver(createLeaveFormSchema(t('leave.errors', { returnObjects: true }))),
    defaultValues: { ...initialRange, hours: formatProposal(initialRange) },
  });
  const [from, to, hoursText] = useWatch({ control: form.control, name: ['from', 'to', 'hours'] });
  const range = { from, to };
  const hours = parseLeaveHours(hoursText);
  const proposedHours = proposeLeaveHours(user, range);

  function setValues(values: LeaveFormValues): void {
    for (const name of ['from', 'to', 'hours'] as const)
      form.setValue(name, values[name], { shouldDirty: true });
    void form.trigger();
  }

  return {
    form,
    range,
    hours,
    proposedHours,
    setRange: (nextRange) =>
      setValues({
        ...nextRange,
        hours: hours === proposedHours ? formatProposal(nextRange) : hoursText,
      }),
    applyProposal: () => setValues({ ...range, hours: formatProposal(range) }),
  };
}
