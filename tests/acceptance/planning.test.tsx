import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { addDays, HOUR_MS, MINUTE_MS, toDatetime } from '@/domain/dates';
import { getShiftLink } from '@/domain/links';

import { deleteDocument, seedDocument, seedUser, updateDocument } from '../support/admin';
import { openLink, renderSignedInApp } from '../support/app';
import { createTimeEntry } from '../support/builders';
import { FIXED_DATE, setFixedDate } from '../support/fixedDate';
import { findAndPress, pressButton } from '../support/gestures';
import { seedNightShift } from '../support/seeds';

const ROW_TEXT = 'Stagehand · Gashouder';
const SHIFT_DATE = addDays(FIXED_DATE, 3);

async function seedUserWithShift() {
  const user = await seedUser({ name: 'Noor Visser' });
  const shift = await seedNightShift(SHIFT_DATE, { userId: user.id, notes: 'Bring gloves' });
  return { user, shift };
}

function renderAppAt(user, datetime) {
  return renderSignedInApp(user, ({ clock }) => clock.freezeAt(datetime));
}

/** Renders Planning with a timer that has run for `elapsedMs` since the start of the shift. */
async function renderWithRunningTimer(elapsedMs) {
  const { user, shift } = await seedUserWithShift();
  await seedDocument(
    'timeEntries',
    createTimeEntry({ userId: user.id, shiftId: shift.id, start: shift.start, running: true }),
  );
  await renderAppAt(user, shift.start + elapsedMs);
}

async function openShiftDetail() {
  const { user, shift } = await seedUserWithShift();
  const device = await renderSignedInApp(user, setFixedDate);
  fireEvent.press(await screen.findByText(ROW_TEXT));
  await screen.findByText('Bring gloves');
  return { device, shift };
}

describe('Planning', () => {
  it('counts down to the next shift', async () => {
    const { user, shift } = await seedUserWithShift();
    await renderAppAt(user, shift.start - 19 * MINUTE_MS);
    expect(await screen.findByText('Next shift · Today')).toBeOnTheScreen();
    expect(screen.getByText('Starts in 19m')).toBeOnTheScreen();
  });

  it('still shows a shift from 18:00 to 02:00 at 00:30', async () => {
    const { user } = await seedUserWithShift();
    await renderAppAt(user, toDatetime(addDays(SHIFT_DATE, 1), '00:30'));
    expect(await screen.findByText('18:00 – 02:00 +1')).toBeOnTheScreen();
    expect(screen.getByText('Current shift')).toBeOnTheScreen();
  });

  it('removes a shift that ended while the app was in the background', async () => {
    const { user, shift } = await seedUserWithShift();
    const device = await renderAppAt(user, shift.start);
    await screen.findByText(ROW_TEXT);
    await act(async () => device.connectivity.setForeground(false));
    device.clock.setTime(shift.end);
    await act(async () => device.connectivity.setForeground(true));
    expect(await screen.findByText('No upcoming shifts')).toBeOnTheScreen();
  });

  it('removes a shift that is reassigned to a colleague', async () => {
    const { user, shift } = await seedUserWithShift();
    await renderSignedInApp(user, setFixedDate);
    await screen.findByText(ROW_TEXT);
    await updateDocument('shifts', shift.id, { userId: (await seedUser()).id });
    expect(await screen.findByText('No upcoming shifts')).toBeOnTheScreen();
  });

  it('opens the Hours tab from a timer that runs after the end of its shift', async () => {
    await renderWithRunningTimer(9 * HOUR_MS);
    fireEvent.press(await screen.findByText(/^Clocked in since .*18:00$/));
    expect(await screen.findByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
  });

  it('asks for a correction of a timer that has run more than 16 hours', async () => {
    await renderWithRunningTimer(16 * HOUR_MS + MINUTE_MS);
    await findAndPress('Correct entry');
    expect(await screen.findByText('Edit entry')).toBeOnTheScreen();
  });
});

describe('Shift detail', () => {
  it("opens the address in the platform's maps app", async () => {
    const { device } = await openShiftDetail();
    pressButton('Open in Maps');
    const prefix = Platform.select({ ios: 'https://maps.apple.com/', android: 'geo:0,0' });
    expect(device.links.openedUrls).toEqual([`${prefix}?q=Kl%C3%B6nneplein%201%2C%20Amsterdam`]);
  });

  it('shows an error when no maps app is installed', async () => {
    const { device } = await openShiftDetail();
    device.links.unsupportedUrlPattern = /./;
    pressButton('Open in Maps');
    expect(await screen.findByText('No app on this phone could open that.')).toBeOnTheScreen();
  });

  it('says that the shift no longer exists when it is cancelled', async () => {
    const { shift } = await openShiftDetail();
    await deleteDocument('shifts', shift.id);
    expect(await screen.findByText('This shift no longer exists')).toBeOnTheScreen();
  });

  it('has no edit button for crew', async () => {
    await openShiftDetail();
    expect(screen.queryByRole('button', { name: 'Edit shift' })).not.toBeOnTheScreen();
  });

  it("shows a planner a colleague's shift with an edit button and no clock button", async () => {
    const { shift } = await seedUserWithShift();
    const device = await renderAppAt(await seedUser({ role: 'planner' }), shift.start);
    await openLink(device, getShiftLink(shift.id));
    expect(await screen.findByText('Noor Visser')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit shift' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Clock in' })).not.toBeOnTheScreen();
  });
});
