import { fireEvent, screen } from '@testing-library/react-native';

import type { TimeEntry } from '@/domain/schemas/timeEntry';
import type { User } from '@/domain/schemas/user';

import { queryDocuments, seedDocuments } from './admin';
import { renderApp, signIn } from './app';
import { createTimeEntry } from './builders';
import { createDevice, type Device } from './device';

/** A Wednesday. */
export const HOURS_NOW = Date.parse('2027-01-13T12:00:05');

export function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

export async function openHoursTab(): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name: 'Hours' }));
  await screen.findByTestId('week-total');
}

/** Seeds `entries` for `user`, and opens the Hours tab with the clock frozen at HOURS_NOW. */
export async function renderHoursTab(
  user: User,
  entries: Partial<TimeEntry>[] = [],
): Promise<Device> {
  await seedDocuments(
    'timeEntries',
    entries.map((fields) => createTimeEntry({ ...fields, userId: user.id })),
  );
  const device = await createDevice();
  device.clock.freezeAt(HOURS_NOW);
  await renderApp(device);
  await signIn(user);
  await openHoursTab();
  return device;
}

export function readTimeEntries(user: User): Promise<TimeEntry[]> {
  return queryDocuments('timeEntries', { userId: user.id });
}
