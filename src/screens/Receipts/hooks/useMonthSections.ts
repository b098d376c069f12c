import { useMemo } from 'react';

import type { CardListSection } from '@/components/useCardListCells';
import { groupReceiptsByMonth, sumTotalCents } from '@/domain/receipts/receiptLists';
import type { Receipt } from '@/domain/schemas/receipt';
import { useFormatters } from '@/i18n/useFormatters';

export function useMonthSections(allReceipts: readonly Receipt[]): CardListSection<Receipt>[] {
  const { formatMonth, formatEuros } = useFormatters();
  return useMemo(
    () =>
      groupReceiptsByMonth(allReceipts).map(({ month, receipts }) => ({
        key: month,
        title: formatMonth(month),
        detail: formatEuros(sumTotalCents(receipts)),
        items: receipts,
      })),
    [allReceipts, formatMonth, formatEuros],
  );
}
