import { clamp } from 'es-toolkit/math';

import { toDatetime, toLocalDate } from '@/domain/dates';
import { useServices } from '@/hooks/useServices';
import { useFormatters } from '@/i18n/useFormatters';

import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './FieldFrame';

/** All dates are YYYY-MM-DD. */
interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange: (date: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  dateStyle?: 'short' | 'medium' | 'long';
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  dateStyle = 'medium',
  ...fieldProps
}: DateFieldProps) {
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const minimum = minimumDate ? new Date(toDatetime(minimumDate)) : undefined;
  const maximum = maximumDate ? new Date(toDatetime(maximumDate, '23:59')) : undefined;
  // The iOS picker displays the nearest allowed date without reporting it as a change.
  const initialDatetime = clamp(
    value ? toDatetime(value, '12:00') : clock.now(),
    minimum?.getTime() ?? -Infinity,
    maximum?.getTime() ?? Infinity,
  );

  return (
    <DateTimeField
      {...fieldProps}
      valueText={value ? formatDate(value, dateStyle) : null}
      pickerProps={{
        mode: 'date',
        value: new Date(initialDatetime),
        minimumDate: minimum,
        maximumDate: maximum,
        onChange: (date) => onChange(toLocalDate(date.getTime())),
      }}
    />
  );
}
