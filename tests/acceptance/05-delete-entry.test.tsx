import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { seedUser } from '../support/admin';
import { swipeLeft } from '../support/gestures';
import { pressButton, readTimeEntries, renderHoursTab } from '../support/hours';
import { waitUntil } from '../support/waitUntil';

const ENTRY = { start: Date.parse('2027-01-11T08:00'), end: Date.parse('2027-01-11T18:00') };
const ROW_TEXT = '08:00 – 18:00';

async function renderEntry() {
  const user = await seedUser({ contractHoursPerWeek: 8 });
  await renderHoursTab(user, [ENTRY]);
  return user;
}

async function confirmDelete() {
  pressButton('Delete');
  fireEvent.press(await screen.findByRole('button', { name: 'Delete entry' }));
  await screen.findByText('Entry deleted');
}

function waitForDeleted(user, deleted) {
  return waitUntil(async () => expect(await readTimeEntries(user)).toMatchObject([{ deleted }]));
}

describe('deleting a time entry', () => {
  it('removes the row and lowers the totals', async () => {
    const user = await renderEntry();
    expect(screen.getByRole('button', { name: /Overtime/ })).toHaveTextContent(/2h/);
    swipeLeft(screen.getByText(ROW_TEXT));
    await confirmDelete();

    expect(screen.queryByText(ROW_TEXT)).not.toBeOnTheScreen();
    expect(screen.getByTestId('week-total')).toHaveTextContent('0h');
    expect(screen.getByRole('button', { name: /Overtime/ })).toHaveTextContent(/0h/);
    await waitForDeleted(user, true);
  });

  it('restores the entry on Undo after the delete has synced', async () => {
    const user = await renderEntry();
    swipeLeft(screen.getByText(ROW_TEXT));
    await confirmDelete();
    await waitForDeleted(user, true);
    pressButton('Undo');

    expect(await screen.findByText(ROW_TEXT)).toBeOnTheScreen();
    expect(screen.getByTestId('week-total')).toHaveTextContent('10h');
    await waitForDeleted(user, false);
  });

  it('keeps the entry when the confirmation is cancelled', async () => {
    await renderEntry();
    swipeLeft(screen.getByText(ROW_TEXT));
    pressButton('Delete');
    fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));
    expect(await screen.findByText(ROW_TEXT)).toBeOnTheScreen();
  });

  it('deletes from the form and returns to the week', async () => {
    await renderEntry();
    fireEvent.press(screen.getByText(ROW_TEXT));
    await screen.findByText('Edit entry');
    await confirmDelete();
    await waitFor(() => expect(screen.getByTestId('week-total')).toHaveTextContent('0h'));
  });
});
