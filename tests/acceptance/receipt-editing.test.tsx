import { screen, within } from '@testing-library/react-native';

import { ScreenFooter } from '@/components/ScreenFooter';

import { seedDocument, seedUser } from '../support/admin';
import { renderAppAtLink } from '../support/app';
import { createReceipt } from '../support/builders';
import { findAndPress } from '../support/gestures';
import { submitReceipt, typeFields } from '../support/receipts';
import { waitForDocument } from '../support/serverAssertions';

async function openEditForm(overrides = {}) {
  const user = await seedUser();
  const receipt = createReceipt({ userId: user.id, date: '2025-01-02', ...overrides });
  await seedDocument('receipts', receipt);
  await renderAppAtLink(user, `showday://receipts/${receipt.id}`);
  await findAndPress('Edit receipt');
  await screen.findByLabelText('Total');
  return receipt;
}

describe('receipt editing', () => {
  it('pins the correction of a mismatch in the footer after a refused save', async () => {
    await openEditForm();
    typeFields({ Total: '10.00', 'VAT 21%': '', 'VAT 9%': '0.83' });

    await findAndPress('Save changes');

    const footer = within(screen.UNSAFE_getAllByType(ScreenFooter).at(-1));
    expect(await footer.findByText('Set excl. VAT 9% to €9.17')).toBeOnTheScreen();
  });

  it('offers "Submit receipt" for a stored receipt with status draft', async () => {
    const { id } = await openEditForm({ status: 'draft' });
    await submitReceipt('Submit receipt');
    await waitForDocument('receipts', id, { status: 'submitted' });
  });
});
