import { toDatetime, toLocalDate, toLocalTime } from '@/domain/dates';
import type { DateTimePickerProps } from '@/services/systemServices';
import { useTheme } from '@/theme/useTheme';

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, onChange } = props;
  const { colors, colorScheme } = useTheme();
  const date = toLocalDate(value.getTime());
  const time = toLocalTime(value.getTime());

  function reportInput(input: HTMLInputElement): void {
    // The input is empty or out of range while the user types.
    if (input.value === '' || !input.validity.valid) return;
    const datetime =
      mode === 'date' ? toDatetime(input.value, time) : toDatetime(date, input.value);
    onChange(new Date(datetime));
  }

  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Date picker' : 'Time picker'}
      defaultValue={mode === 'date' ? date : time}
      min={mode === 'date' && minimumDate ? toLocalDate(minimumDate.getTime()) : undefined}
      max={mode === 'date' && maximumDate ? toLocalDate(maximumDate.getTime()) : undefined}
      onChange={(event) => reportInput(event.target)}
      style={{
        margin: 24,
        padding: 16,
        border: `1px solid ${colors.border}`,
        borderRadius: 14,
        background: 'transparent',
        font: '28px Roboto',
        colorScheme,
      }}
    />
  );
}
