import { screen } from '@testing-library/react-native';

import { layOutReceipt } from '../../dev/fakes/sampleReceipts';
import { seedUser } from '../support/admin';
import { pressButton } from '../support/gestures';
import {
  renderReceiptList,
  scanReceipt,
  submitReceipt,
  typeFields,
  waitForStoredReceipt,
} from '../support/receipts';

/** Opens a form that has a supplier and a date, and no amounts. */
async function openForm() {
  const user = await seedUser();
  const device = await renderReceiptList(user);
  device.documents.nextScans.push([layOutReceipt(['Bakkerij Bart', 'Datum 02-01-2025'])]);
  await scanReceipt();
  return user;
}

async function expectBlockedSubmit() {
  pressButton('Submit receipt');
  expect(await screen.findByText('The amounts don’t add up to the total.')).toBeOnTheScreen();
}

describe('VAT back-calculation', () => {
  it('sets net9 to 100.00 for vat9 9.00, and blocks submit on the mismatch', async () => {
    await openForm();
    typeFields({ Total: '121.00', 'VAT 9%': '9.00' });
    expect(screen.getByLabelText('Excl. VAT 9%')).toHaveDisplayValue('100.00');
    expect(screen.getByText('The amounts are €12.00 less than the total.')).toBeOnTheScreen();
    await expectBlockedSubmit();
  });

  it('corrects net9 from 9.22 to 9.17 with one tap for total 10.00 and vat9 0.83', async () => {
    const user = await openForm();
    typeFields({ Total: '10.00', 'VAT 9%': '0.83' });
    expect(screen.getByLabelText('Excl. VAT 9%')).toHaveDisplayValue('9.22');
    await expectBlockedSubmit();

    pressButton('Set excl. VAT 9% to €9.17');
    await submitReceipt();

    expect(await waitForStoredReceipt(user)).toMatchObject({ total: 10, net9: 9.17, vat9: 0.83 });
  });

  it('sets vat21 to 4.52 for net21 21.50', async () => {
    await openForm();
    typeFields({ 'Excl. VAT 21%': '21.50' });
    expect(screen.getByLabelText('VAT 21%')).toHaveDisplayValue('4.52');
  });

  it('blocks total 60.53 and allows 60.52 for net21 50.00', async () => {
    const user = await openForm();
    typeFields({ Total: '60.53', 'Excl. VAT 21%': '50.00' });
    await expectBlockedSubmit();

    typeFields({ Total: '60.52' });
    await submitReceipt();

    expect(await waitForStoredReceipt(user)).toMatchObject({ total: 60.52, vat21: 10.5 });
  });

  it('stores a deposit as nonVatAmount', async () => {
    const user = await openForm();
    pressButton('Add amount without VAT');
    typeFields({ Total: '11.05', 'Excl. VAT 9%': '10.00', 'Amount without VAT': '0.15' });
    await submitReceipt();
    expect(await waitForStoredReceipt(user)).toMatchObject({ vat9: 0.9, nonVatAmount: 0.15 });
  });

  it('accepts a decimal comma or dot, a thousands separator and a euro sign', async () => {
    await openForm();
    const sumByText = {
      '12,50': '€12.50',
      '12.50': '€12.50',
      '1.234,56': '€1,234.56',
      '€ 12,5': '€12.50',
    };
    for (const [text, sum] of Object.entries(sumByText)) {
      typeFields({ Total: text });
      pressButton('All 21%');
      expect(screen.getByText(`Adds up to ${sum}`)).toBeOnTheScreen();
    }
  });

  it('stores negative amounts for a refund', async () => {
    const user = await openForm();
    typeFields({ Total: '10.90' });
    pressButton('All 9%');
    pressButton('Switch between purchase and refund');
    await submitReceipt();
    expect(await waitForStoredReceipt(user)).toMatchObject({ total: -10.9, net9: -10, vat9: -0.9 });
  });

  it('shows the error of an ambiguous amount until it is corrected', async () => {
    await openForm();
    typeFields({ Total: '1.234' });
    pressButton('Submit receipt');
    await screen.findByText('Use digits and at most two decimals.');

    typeFields({ Total: '1234' });

    await screen.findByText('The amounts don’t add up to the total.');
    expect(screen.queryByText('Use digits and at most two decimals.')).not.toBeOnTheScreen();
  });
});
