import { groupBy, maxBy, orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { getMonth } from '../dates';
import { convertEurosToCents } from '../money';
import type { Receipt } from '../schemas/receipt';

export type PaymentMethod = Receipt['paidWith'];

/** Null matches every value. */
export interface ReceiptFilter {
  userId: string | null;
  paidWith: PaymentMethod | null;
}

/** Orders the months, and the receipts in each, newest first. */
export function groupReceiptsByMonth(
  receipts: readonly Receipt[],
): { month: string; receipts: Receipt[] }[] {
  const newestFirst = orderBy(receipts, ['date', 'createdAt'], ['desc', 'desc']);
  return Object.entries(groupBy(newestFirst, ({ date }) => getMonth(date))).map(
    ([month, monthReceipts]) => ({ month, receipts: monthReceipts }),
  );
}

export function sumTotalCents(receipts: readonly Receipt[]): number {
  return sumBy(receipts, ({ total }) => convertEurosToCents(total));
}

export function isAwaitingReimbursement({ paidWith, status }: Receipt): boolean {
  return paidWith === 'own_money' && status === 'submitted';
}

export function filterReceipts(
  receipts: readonly Receipt[],
  { userId, paidWith }: ReceiptFilter,
): Receipt[] {
  return receipts.filter(
    (receipt) =>
      (userId === null || receipt.userId === userId) &&
      (paidWith === null || receipt.paidWith === paidWith),
  );
}

/** Finds another receipt with the same date and total. */
export function findDuplicateReceipt(
  receipts: readonly Receipt[],
  { id, date, totalCents }: { id: string; date: string | null; totalCents: number | null },
): Receipt | undefined {
  return receipts.find(
    (receipt) =>
      receipt.id !== id &&
      receipt.date === date &&
      convertEurosToCents(receipt.total) === totalCents,
  );
}

export function getLastPaymentMethod(receipts: readonly Receipt[]): PaymentMethod {
  return maxBy(receipts, ({ createdAt }) => createdAt)?.paidWith ?? 'company_card';
}
