import { useState } from 'react';

import { selectDate, type DateRange } from '@/domain/availability/selection';
import { getMonth } from '@/domain/dates';
import { dateSchema } from '@/domain/schemas/fields';
import type { TabStackParamList } from '@/types/navigation';

interface DateSelection {
  month: string;
  selection: DateRange | null;
  showMonth: (month: string) => void;
  pressDate: (date: string) => void;
  setSelection: (selection: DateRange | null) => void;
}

/** Selects the `date` of each new `params` object, which can come from a link and so be invalid. */
export function useDateSelection(
  params: TabStackParamList['Availability'],
  today: string,
): DateSelection {
  const [month, setMonth] = useState(getMonth(today));
  const [selection, setSelection] = useState<DateRange | null>(null);
  const [appliedParams, setAppliedParams] = useState<typeof params>();

  if (params !== appliedParams) {
    setAppliedParams(params);
    const date = dateSchema.safeParse(params?.date).data;
    if (date !== undefined) {
      setMonth(getMonth(date));
      setSelection({ from: date, to: date });
    }
  }

  function showMonth(nextMonth: string): void {
    setMonth(nextMonth);
    // Only a selection that can be changed continues in another month.
    if (selection !== null && selection.from < today) setSelection(null);
  }

  return {
    month,
    selection,
    showMonth,
    pressDate: (date) => setSelection(selectDate(selection, date, today)),
    setSelection,
  };
}
