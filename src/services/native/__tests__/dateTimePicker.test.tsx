import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { createDateTimePickerService } from '../dateTimePicker';
import { describePlatform } from './platformTests';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const SELECTED_VALUE = new Date('2027-01-15T18:30');
const service = createDateTimePickerService();

function createProps(mode) {
  return { mode, value: new Date('2027-01-15T08:00'), locale: 'nl', onChange: jest.fn() };
}

describePlatform('ios', () => {
  test.each([
    ['date', 'inline'],
    ['time', 'spinner'],
  ])('renders mode %s with display %s in the given locale', (mode, display) => {
    render(<service.Picker {...createProps(mode)} />);

    expect(screen.root.props).toMatchObject({ mode, display, locale: 'nl' });
  });

  test('reports the selected value', () => {
    const props = createProps('time');
    render(<service.Picker {...props} />);

    fireEvent(screen.root, 'valueChange', { nativeEvent: {} }, SELECTED_VALUE);

    expect(props.onChange).toHaveBeenCalledWith(SELECTED_VALUE);
  });
});

describePlatform('android', () => {
  test('opens a 24-hour dialog', () => {
    service.open(createProps('time'));

    expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
      mode: 'time',
      is24Hour: true,
    });
  });

  test('reports the selected value', () => {
    const props = createProps('date');
    service.open(props);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({ nativeEvent: {} }, SELECTED_VALUE);

    expect(props.onChange).toHaveBeenCalledWith(SELECTED_VALUE);
  });
});
