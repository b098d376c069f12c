import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DateTimePickerProps, DateTimePickerService } from '../systemServices';
import { reportError } from './reportError';

const MONDAY = 1;

function InlinePicker({ onChange, ...props }: DateTimePickerProps) {
  return (
    <DateTimePicker
      {...props}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

export function createDateTimePickerService(): DateTimePickerService {
  if (Platform.OS === 'ios') return { presentation: 'inline', Picker: InlinePicker };

  return {
    presentation: 'dialog',
    open({ mode, value, minimumDate, maximumDate, onChange }) {
      DateTimePickerAndroid.open({
        mode,
        value,
        minimumDate,
        maximumDate,
        is24Hour: true,
        firstDayOfWeek: MONDAY,
        onValueChange: (_event, selectedValue) => onChange(selectedValue),
        onError: reportError,
      });
    },
  };
}
