import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { toDatetime, toLocalDate, toLocalTime } from '@/domain/dates';

import type { FakeServices } from '../../dev/fakes/fakeServices';

type PickerOwner = Pick<FakeServices, 'dateTimePicker'>;

/** Presses a button that is on the screen. */
export function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Waits for a control, presses it, and renders the state updates of its async handler. */
export async function findAndPress(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Reveals the actions of the swipeable row that contains `element`. */
export function swipeLeft(element: ReactTestInstance): void {
  fireEvent(element, 'swipeLeft');
}

async function pickValue(
  { dateTimePicker }: PickerOwner,
  field: ReactTestInstance,
  getDatetime: (currentDatetime: number) => number,
): Promise<void> {
  fireEvent.press(field);
  const picker = dateTimePicker.getOpenPicker();
  if (picker === null) throw new Error('Pressing the field did not open the date and time picker');
  await act(async () => picker.onChange(new Date(getDatetime(picker.value.getTime()))));
  if (dateTimePicker.presentation === 'inline') {
    await act(async () => pressButton(/^(Done|Gereed|Klaar)$/));
  }
}

/** Presses `field` and picks the YYYY-MM-DD `date`, in the iOS sheet or the Android dialog. */
export function pickDate(
  owner: PickerOwner,
  field: ReactTestInstance,
  date: string,
): Promise<void> {
  return pickValue(owner, field, (datetime) => toDatetime(date, toLocalTime(datetime)));
}

/** Presses `field` and picks the HH:mm `time`, in the iOS sheet or the Android dialog. */
export function pickTime(
  owner: PickerOwner,
  field: ReactTestInstance,
  time: string,
): Promise<void> {
  return pickValue(owner, field, (datetime) => toDatetime(toLocalDate(datetime), time));
}
