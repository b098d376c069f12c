import { toDatetime, toLocalTime } from '@/domain/dates';

import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './FieldFrame';

/** The picker needs a date. This one has no daylight saving transition, so every time exists. */
const REFERENCE_DATE = '2026-01-15';
const DEFAULT_TIME = '09:00';

/** Times are HH:mm. */
interface TimeFieldProps extends FieldProps {
  value: string | null;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  return (
    <DateTimeField
      {...fieldProps}
      valueText={value}
      pickerProps={{
        mode: 'time',
        value: new Date(toDatetime(REFERENCE_DATE, value || DEFAULT_TIME)),
        onChange: (date) => onChange(toLocalTime(date.getTime())),
      }}
    />
  );
}
