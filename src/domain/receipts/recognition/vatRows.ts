import { minBy } from 'es-toolkit/array';

import { VAT_RATES, type VatSplit } from '../vat';
import { VAT_KEYWORD, VAT_TABLE_KEYWORD } from './labels';
import { findRate, findUnseparatedCents } from './numbers';
import type { Row } from './rows';

const MAX_TABLE_ROW_COUNT = 4;
const MAX_COLUMN_COUNT = 5;
/** VAT is summarized at the end, so only the last rows count. This bounds the search. */
const MAX_VAT_ROW_COUNT = 24;
/** Below this, VAT fits too many unrelated amounts to be evidence without a printed rate. */
const MIN_DISTINCTIVE_VAT_CENTS = 15;

export interface RatedSplit extends VatSplit {
  rate: number;
}

export interface VatRow {
  rate: number | null;
  amountCents: number[];
  /** The row has a VAT keyword or is part of a VAT table. */
  isLabelled: boolean;
  /** The readings of the row in which a printed VAT amount fits a printed net or gross amount. */
  splits: RatedSplit[];
}

function calculateErrorCents({ netCents, vatCents, rate }: RatedSplit): number {
  return Math.abs((netCents * rate) / 100 - vatCents);
}

/** Allows for cash registers that round the VAT of each item. */
export function fitsRate(split: RatedSplit): boolean {
  const toleranceCents = Math.min(1.1 + split.vatCents / 150, 5);
  return split.vatCents > 0 && split.netCents > 0 && calculateErrorCents(split) <= toleranceCents;
}

export function findBestFit(splits: RatedSplit[]): RatedSplit | undefined {
  return minBy(splits, calculateErrorCents);
}

export function findVatRows(rows: Row[]): VatRow[] {
  const vatRows: VatRow[] = [];
  let tableEndIndex = -1;
  rows.forEach((row, index) => {
    const hasKeyword = VAT_KEYWORD.test(row.text);
    if (row.amounts.length === 0 && (hasKeyword || VAT_TABLE_KEYWORD.test(row.text))) {
      tableEndIndex = index + MAX_TABLE_ROW_COUNT;
    }
    const rate = findRate(row.text);
    const isLabelled = hasKeyword || (index <= tableEndIndex && rate !== null);
    if (!isLabelled && rate === null && row.amounts.length < 2) return;

    const vatRow = createVatRow(row, rate, isLabelled);
    const hasValue = rate !== null || vatRow.amountCents.length > 0;
    const isInTable = index <= tableEndIndex;
    if (
      isLabelled ? hasValue : vatRow.splits.some((split) => isInTable || isEvident(split, vatRow))
    )
      vatRows.push(vatRow);
  });
  return vatRows.slice(-MAX_VAT_ROW_COUNT);
}

/** Outside a VAT table, two amounts that fit a rate can be a coincidence between prices. */
function isEvident(split: RatedSplit, { rate, amountCents }: VatRow): boolean {
  return (
    split.rate === rate ||
    split.vatCents >= MIN_DISTINCTIVE_VAT_CENTS ||
    hasAllColumns(split, amountCents)
  );
}

function hasAllColumns({ netCents, vatCents }: RatedSplit, amountCents: number[]): boolean {
  return amountCents.includes(netCents) && amountCents.includes(netCents + vatCents);
}

function createVatRow(row: Row, rate: number | null, isLabelled: boolean): VatRow {
  const amountCents = row.amounts.slice(-MAX_COLUMN_COUNT).map(({ cents }) => cents);
  const unseparatedCents = rate === null ? [] : findUnseparatedCents(row.text);
  const columnCents = [...amountCents, ...unseparatedCents].slice(0, MAX_COLUMN_COUNT);
  const splitsAtPrintedRate = rate === null ? [] : findSplits(columnCents, rate);
  // OCR can misread the rate, so the Dutch rates apply when the printed one fits nothing.
  const splits =
    splitsAtPrintedRate.length > 0
      ? splitsAtPrintedRate
      : VAT_RATES.flatMap((dutchRate) => findSplits(amountCents, dutchRate));
  return { rate, amountCents, isLabelled, splits };
}

function findSplits(columnCents: number[], rate: number): RatedSplit[] {
  const splits = columnCents
    .flatMap((baseCents) =>
      columnCents
        .filter((cents) => cents < baseCents)
        .flatMap((cents) => [
          { rate, netCents: baseCents, vatCents: cents },
          { rate, netCents: baseCents - cents, vatCents: cents },
          { rate, netCents: cents, vatCents: baseCents - cents },
        ]),
    )
    .filter(fitsRate);
  const completeSplit = splits.find(
    (split) => columnCents.includes(split.vatCents) && hasAllColumns(split, columnCents),
  );
  return completeSplit ? [completeSplit] : splits;
}
