import { fireEvent, screen } from '@testing-library/react-native';

import type { Receipt } from '@/domain/schemas/receipt';
import type { User } from '@/domain/schemas/user';

import { openLink, renderSignedInApp } from './app';
import type { Device } from './device';
import { setFixedDate } from './fixedDate';
import { pressButton } from './gestures';
import { waitForDocuments } from './serverAssertions';
import { waitUntil } from './waitUntil';

export async function openReceiptList(device: Device): Promise<void> {
  await openLink(device, 'showday://receipts');
  await screen.findByRole('button', { name: 'Add receipt' });
}

/** Opens the receipts of `user` on a phone whose date is `FIXED_DATE`. */
export async function renderReceiptList(user: User): Promise<Device> {
  const device = await renderSignedInApp(user, setFixedDate);
  await openReceiptList(device);
  return device;
}

/** Scans from the list and waits for the form. */
export async function scanReceipt(): Promise<void> {
  pressButton('Add receipt');
  await screen.findByText('New receipt');
}

export function typeFields(textByLabel: Record<string, string>): void {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

/** Submits the form and waits until it has closed. */
export async function submitReceipt(buttonName = 'Submit receipt'): Promise<void> {
  pressButton(buttonName);
  await waitUntil(() => expect(screen.queryByLabelText('Total')).not.toBeOnTheScreen());
}

/** Waits until the server has exactly one receipt of `user`. */
export async function waitForStoredReceipt(user: User): Promise<Receipt> {
  const [receipt] = await waitForDocuments('receipts', { userId: user.id }, [{}]);
  return receipt as Receipt;
}
