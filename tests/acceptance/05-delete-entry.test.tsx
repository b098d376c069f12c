import { fireEvent, screen } from '@testing-library/react-native';

import { seedUser } from '../support/admin';
import { findAndPress, pressButton, swipeLeft } from '../support/gestures';
import { renderHoursTab, waitForSingleEntry } from '../support/hours';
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
  await findAndPress('Delete entry');
  await screen.findByText('Entry deleted');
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
    await waitForSingleEntry(user, { deleted: true });
  });

  it('restores the entry on Undo after the delete has synced', async () => {
    const user = await renderEntry();
    swipeLeft(screen.getByText(ROW_TEXT));
    await confirmDelete();
    await waitForSingleEntry(user, { deleted: true });
    pressButton('Undo');

    expect(await screen.findByText(ROW_TEXT)).toBeOnTheScreen();
    expect(screen.getByTestId('week-total')).toHaveTextContent('10h');
    await waitForSingleEntry(user, { deleted: false });
  });

  it('keeps the entry when the confirmation is cancelled', async () => {
    await renderEntry();
    swipeLeft(screen.getByText(ROW_TEXT));
    pressButton('Delete');
    await findAndPress('Cancel');
    expect(await screen.findByText(ROW_TEXT)).toBeOnTheScreen();
  });

  it('deletes from the form and returns to the week', async () => {
    await renderEntry();
    fireEvent.press(screen.getByText(ROW_TEXT));
    await screen.findByText('Edit entry');
    await confirmDelete();
    await waitUntil(() => expect(screen.getByTestId('week-total')).toHaveTextContent('0h'));
  });
});
