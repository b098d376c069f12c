import { fireEvent, screen } from '@testing-library/react-native';

import { addDays } from '@/domain/dates';
import type { Receipt } from '@/domain/schemas/receipt';

import { seedDocument, seedUser, updateDocument } from '../support/admin';
import { createReceipt } from '../support/builders';
import { FIXED_DATE } from '../support/fixedDate';
import { pressButton, swipeLeft } from '../support/gestures';
import {
  renderReceiptList,
  scanReceipt,
  submitReceipt,
  waitForStoredReceipt,
} from '../support/receipts';
import { waitForDocument } from '../support/serverAssertions';

const SUPPLIER = 'Bouwmarkt De Hamer';

async function renderListWithReceipt(overrides: Partial<Receipt> = {}) {
  const user = await seedUser();
  const receipt = createReceipt({ userId: user.id, date: FIXED_DATE, ...overrides });
  await seedDocument('receipts', receipt);
  await renderReceiptList(user);
  return receipt;
}

async function swipeToEdit() {
  swipeLeft(await screen.findByText(SUPPLIER));
  pressButton('Edit');
  await screen.findByLabelText('Total');
}

describe('Payment method', () => {
  it('keeps "Own money" when the receipt is swiped to edit', async () => {
    const user = await seedUser();
    await renderReceiptList(user);
    await scanReceipt();
    fireEvent.press(screen.getByRole('radio', { name: 'Own money' }));
    await submitReceipt();
    expect((await waitForStoredReceipt(user)).paidWith).toBe('own_money');

    await swipeToEdit();

    expect(screen.getByRole('radio', { name: 'Own money' })).toBeChecked();
  });

  it('stores an edited payment method and adds the total to the own money', async () => {
    const { id } = await renderListWithReceipt();
    await swipeToEdit();
    fireEvent.press(screen.getByRole('radio', { name: 'Own money' }));

    await submitReceipt('Save changes');

    expect(screen.getByText('Own money, not yet processed')).toBeOnTheScreen();
    await waitForDocument('receipts', id, { paidWith: 'own_money' });
  });
});

describe('Processed receipt', () => {
  it('opens read-only', async () => {
    await renderListWithReceipt({ status: 'processed' });
    fireEvent.press(await screen.findByText(SUPPLIER));
    expect(await screen.findByText(/can no longer be changed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit receipt' })).not.toBeOnTheScreen();
  });

  it('locks a form that is open', async () => {
    const { id } = await renderListWithReceipt();
    await swipeToEdit();
    await updateDocument('receipts', id, { status: 'processed' });
    expect(await screen.findByText(/can no longer be changed/)).toBeOnTheScreen();
  });

  it('loads on request when it is older than the previous month', async () => {
    await renderListWithReceipt({
      status: 'processed',
      date: addDays(FIXED_DATE, -90),
    });
    await screen.findByText('No receipts yet');
    pressButton('Show older receipts');
    expect(await screen.findByText(SUPPLIER)).toBeOnTheScreen();
  });
});
