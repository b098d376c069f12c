import { fireEvent, screen } from '@testing-library/react-native';

import type { TimeEntry } from '@/domain/schemas/timeEntry';
import type { User } from '@/domain/schemas/user';

import { seedDocuments } from './admin';
import { renderSignedInApp } from './app';
import { createTimeEntry } from './builders';
import type { Device } from './device';
import { waitForDocuments } from './serverAssertions';

/** A Wednesday. */
export const HOURS_NOW = Date.parse('2027-01-13T12:00:05');

export function freezeAtHoursNow({ clock }: Device): void {
  clock.freezeAt(HOURS_NOW);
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
  const device = await renderSignedInApp(user, freezeAtHoursNow);
  await openHoursTab();
  return device;
}

/** Waits until the server has exactly one time entry of `user`, with `expectedFields`. */
export async function waitForSingleEntry(user: User, expectedFields: object): Promise<void> {
  await waitForDocuments('timeEntries', { userId: user.id }, [expectedFields]);
}
