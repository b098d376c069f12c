import { fireEvent, screen } from '@testing-library/react-native';

import { queryDocuments, seedDocument, seedUser } from '../support/admin';
import { createProject, createShift } from '../support/builders';
import { findAndPress, pickTime, pressButton } from '../support/gestures';
import { renderHoursTab, waitForSingleEntry } from '../support/hours';
import { waitForDocuments } from '../support/serverAssertions';
import { waitUntil } from '../support/waitUntil';

const MORNING = { start: Date.parse('2027-01-13T08:00'), end: Date.parse('2027-01-13T12:00') };

async function fillNewEntry(startTime, endTime, existingEntries = []) {
  const user = await seedUser();
  const device = await renderHoursTab(user, existingEntries);
  pressButton('Add entry');
  await pickTime(device, await screen.findByRole('button', { name: 'Start' }), startTime);
  await pickTime(device, screen.getByRole('button', { name: 'End' }), endTime);
  return { user, device };
}

describe('time entry form', () => {
  it('blocks saving when the end is before the start', async () => {
    const { user } = await fillNewEntry('17:00', '09:00');
    pressButton('Save');
    expect(await screen.findByText('End must be after start.')).toBeOnTheScreen();
    expect(await queryDocuments('timeEntries', { userId: user.id })).toEqual([]);
  });

  it('offers the next day for an end before the start', async () => {
    await fillNewEntry('22:30', '01:15');
    pressButton('Save');
    await findAndPress('It ends the next day');
    await waitUntil(() =>
      expect(screen.queryByText('End must be after start.')).not.toBeOnTheScreen(),
    );
    pressButton('Save');
    expect(await screen.findByTestId('week-total')).toHaveTextContent('2h 45m');
  });

  it('names an overlapping entry and still saves', async () => {
    const { user } = await fillNewEntry('11:00', '13:00', [MORNING]);
    expect(screen.getByText('No project\nWed 13 Jan · 08:00 – 12:00')).toBeOnTheScreen();
    pressButton('Save');
    await waitForDocuments('timeEntries', { userId: user.id }, [{}, {}]);
  });

  it('stays open with an error when the disk write fails', async () => {
    const { device } = await fillNewEntry('09:00', '10:00');
    device.storage.writeError = new Error('Disk write failed');
    pressButton('Save');
    expect(await screen.findByText(/This was not saved/)).toBeOnTheScreen();
    expect(screen.getByText('09:00')).toBeOnTheScreen();
  });

  it('saves a changed time of an existing entry', async () => {
    const user = await seedUser();
    const device = await renderHoursTab(user, [MORNING]);
    fireEvent.press(screen.getByText('08:00 – 12:00'));
    await pickTime(device, await screen.findByRole('button', { name: 'End' }), '11:00');
    pressButton('Save');
    expect(await screen.findByTestId('week-total')).toHaveTextContent('3h');
  });

  it('is prefilled from a past shift without hours', async () => {
    const user = await seedUser();
    const project = await seedDocument('projects', createProject());
    const shift = await seedDocument(
      'shifts',
      createShift({ ...MORNING, userId: user.id, projectId: project.id }),
    );
    await renderHoursTab(user);
    fireEvent.press(await screen.findByText('Add hours for this shift'));
    await findAndPress('Save');
    await waitForSingleEntry(user, { ...MORNING, shiftId: shift.id, projectId: project.id });
  });
});
