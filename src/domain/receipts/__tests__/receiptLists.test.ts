import { createReceipt } from '../../../../tests/support/builders';
import {
  findDuplicateReceipt,
  getLastPaymentMethod,
  groupReceiptsByMonth,
  isAwaitingReimbursement,
  sumTotalCents,
} from '../receiptLists';

describe('receipt lists', () => {
  it('groups by month, newest first', () => {
    const first = createReceipt({ date: '2026-12-31' });
    const second = createReceipt({ date: '2027-01-02' });
    const third = createReceipt({ date: '2027-01-10' });
    expect(groupReceiptsByMonth([second, first, third])).toEqual([
      { month: '2027-01', receipts: [third, second] },
      { month: '2026-12', receipts: [first] },
    ]);
  });

  it('sums submitted own money in cents, less refunds', () => {
    const receipts = [
      ...[0.1, 0.2, -0.05].map((total) => createReceipt({ total, paidWith: 'own_money' })),
      createReceipt({ paidWith: 'own_money', status: 'processed' }),
      createReceipt({ paidWith: 'company_card' }),
    ];
    expect(sumTotalCents(receipts.filter(isAwaitingReimbursement))).toBe(25);
  });

  it.each([
    [{}, true],
    [{ id: 'stored' }, false],
    [{ date: '2027-01-03' }, false],
    [{ totalCents: 1998 }, false],
  ])('finds a duplicate for a candidate with %j: %s', (overrides, expected) => {
    const receipts = [createReceipt({ id: 'stored', date: '2027-01-02', total: 19.99 })];
    const candidate = { id: 'new', date: '2027-01-02', totalCents: 1999, ...overrides };
    expect(findDuplicateReceipt(receipts, candidate) !== undefined).toBe(expected);
  });

  it('returns the payment method of the receipt that was created last', () => {
    const receipts = [
      createReceipt({ createdAt: 2, paidWith: 'own_money' }),
      createReceipt({ createdAt: 1 }),
    ];
    expect(getLastPaymentMethod(receipts)).toBe('own_money');
  });
});
