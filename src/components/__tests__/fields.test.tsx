import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { toLocalDate } from '@/domain/dates';

import { pickDate, pickTime } from '../../../tests/support/gestures';
import { renderComponent } from '../../../tests/support/renderComponent';
import { DateField } from '../DateField';
import { Sheet } from '../Sheet';
import { SwitchRow } from '../SwitchRow';
import { TextField } from '../TextField';
import { TimeField } from '../TimeField';

describe('TextField', () => {
  it('configures a decimal keypad with a Done bar', () => {
    renderComponent(<TextField label="Total" variant="decimal" />);
    expect(screen.getByLabelText('Total').props).toMatchObject({
      keyboardType: 'decimal-pad',
      returnKeyType: 'done',
      inputAccessoryViewButtonLabel: 'Done',
    });
  });

  it('announces its error to screen readers', () => {
    renderComponent(<TextField label="Total" error="Enter an amount." />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter an amount.');
  });
});

describe('DateField', () => {
  it('reports the picked date', async () => {
    const onChange = jest.fn();
    const services = renderComponent(
      <DateField label="Date" value="2027-01-12" onChange={onChange} />,
    );
    await pickDate(services, screen.getByRole('button', { name: 'Date' }), '2027-03-28');
    expect(onChange.mock.calls).toEqual([['2027-03-28']]);
  });

  it('opens at minimumDate when value is earlier', () => {
    const { dateTimePicker } = renderComponent(
      <DateField label="Date" value="2027-01-12" minimumDate="2027-02-01" onChange={jest.fn()} />,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Date' }));
    expect(toLocalDate(dateTimePicker.getOpenPicker().value.getTime())).toBe('2027-02-01');
  });
});

describe('TimeField', () => {
  it('reports the picked time from inside a sheet, which stays open', async () => {
    const onChange = jest.fn();
    const onClose = jest.fn();
    const services = renderComponent(
      <Sheet isOpen onClose={onClose} title="Availability">
        <TimeField label="From" value="09:00" onChange={onChange} />
      </Sheet>,
    );
    await pickTime(services, screen.getByRole('button', { name: 'From' }), '02:30');
    expect(onChange.mock.calls).toEqual([['02:30']]);
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('SwitchRow', () => {
  it('is one switch that reports the opposite value', () => {
    const onChange = jest.fn();
    renderComponent(<SwitchRow label="Ends next day" value onChange={onChange} />);
    fireEvent.press(screen.getByRole('switch', { checked: true }));
    expect(onChange).toHaveBeenCalledWith(false);
  });
});
