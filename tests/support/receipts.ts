import { fireEvent, screen } from '@testing-library/react-native';

import type { Receipt } from '@/domain/schemas/receipt';
import type { User } from '@/domain/schemas/user';

import { queryDocuments } from './admin';
import { openLink, renderSignedInApp } from './app';
import type { Device } from './device';
import { waitUntil } from './waitUntil';

export async function openReceiptList(device: Device): Promise<void> {
  await openLink(device, 'showday://receipts');
  await screen.findByRole('button', { name: 'Add receipt' });
}

export async function renderReceiptList(user: User): Promise<Device> {
  const device = await renderSignedInApp(user);
  await openReceiptList(device);
  return device;
}

export function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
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
  let receipts: Receipt[] = [];
  await waitUntil(async () => {
    receipts = await queryDocuments('receipts', { userId: user.id });
    expect(receipts).toHaveLength(1);
  });
  return receipts[0] as Receipt;
}
