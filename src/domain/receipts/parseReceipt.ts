import { findDate } from './recognition/date';
import { createEntries } from './recognition/entries';
import { createRows } from './recognition/rows';
import { findSupplier } from './recognition/supplier';
import { findTotalCents } from './recognition/total';
import { findVatAmounts } from './recognition/vatAmounts';
import { findVatRows } from './recognition/vatRows';
import type { TextLine } from './textLine';

export type { TextLine };

/** Each field is null when it was not recognized. The amounts of a refund are negative. */
export interface ParsedReceipt {
  /** YYYY-MM-DD */
  date: string | null;
  supplier: string | null;
  totalCents: number | null;
  net9Cents: number | null;
  vat9Cents: number | null;
  net21Cents: number | null;
  vat21Cents: number | null;
  nonVatCents: number | null;
}

export function parseReceipt(lines: TextLine[]): ParsedReceipt {
  const rows = createRows(lines);
  const entries = createEntries(rows);
  const vatRows = findVatRows(rows, entries);

  const totalCents = findTotalCents(rows, entries, vatRows);
  const { splits, nonVatCents } = findVatAmounts(
    entries,
    vatRows,
    totalCents && Math.abs(totalCents),
  );
  const lowRateSplit = splits.find(({ rate }) => rate === 9);
  const highRateSplit = splits.find(({ rate }) => rate === 21);
  const applySign = (cents?: number | null): number | null =>
    cents ? cents * Math.sign(totalCents ?? 1) : null;

  return {
    date: findDate(rows),
    supplier: findSupplier(rows),
    totalCents,
    net9Cents: applySign(lowRateSplit?.netCents),
    vat9Cents: applySign(lowRateSplit?.vatCents),
    net21Cents: applySign(highRateSplit?.netCents),
    vat21Cents: applySign(highRateSplit?.vatCents),
    nonVatCents: applySign(nonVatCents),
  };
}
