import { act, fireEvent, screen } from '@testing-library/react-native';

import { readDocument, seedDocuments, seedUser } from '../support/admin';
import { renderAppAtLink } from '../support/app';
import { createReceipt } from '../support/builders';
import { setFixedDate } from '../support/fixedDate';
import { pressButton, swipeLeft } from '../support/gestures';
import { seedNamedUser } from '../support/seeds';

/** Shows one person's two receipts, because all tests share the company's list. */
async function openReceiptsOfPerson() {
  const [planner, owner] = await Promise.all([seedUser({ role: 'planner' }), seedNamedUser()]);
  const receipt = createReceipt({ userId: owner.id, supplier: 'Praxis' });
  const ownMoney = createReceipt({ userId: owner.id, supplier: 'Gamma', paidWith: 'own_money' });
  await seedDocuments('receipts', [receipt, ownMoney]);
  const device = await renderAppAtLink(planner, 'showday://planner/receipts', setFixedDate);
  await screen.findAllByText(new RegExp(owner.name));
  fireEvent.press(screen.getByText('Everyone'));
  fireEvent.press(await screen.findByText(owner.name));
  await screen.findByText('2 receipts');
  return { device, receipt };
}

async function confirmProcessing() {
  fireEvent.press(screen.getByText('Mark processed'));
  await screen.findByText('Mark as processed?');
  pressButton('Mark processed');
}

describe('Company receipts', () => {
  it('filters by person and payment method', async () => {
    await openReceiptsOfPerson();
    fireEvent.press(screen.getByText('Any payment'));
    fireEvent.press(await screen.findByRole('radio', { name: 'Own money' }));
    expect(screen.getByText('Gamma')).toBeOnTheScreen();
    expect(screen.queryByText('Praxis')).not.toBeOnTheScreen();
  });

  it('marks a receipt processed from its detail screen', async () => {
    const { receipt } = await openReceiptsOfPerson();
    fireEvent.press(screen.getByText('Praxis'));
    await screen.findByText('Submitted by');

    await confirmProcessing();

    await screen.findByText('1 receipt');
    expect(await readDocument('receipts', receipt.id)).toMatchObject({ status: 'processed' });
  });

  it('says that marking processed needs a connection', async () => {
    const { device } = await openReceiptsOfPerson();
    act(() => device.goOffline());
    swipeLeft(screen.getByText('Praxis'));
    await confirmProcessing();
    expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
  });
});
