import { minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { VAT_RATES, type VatSplit } from '../vat';
import { isTotal, type Entry } from './entries';
import { DISCOUNT, VAT_KEYWORD, VAT_TABLE_KEYWORD } from './labels';
import { findRate, findUnseparatedCents } from './numbers';
import type { Row } from './rows';

const MAX_TABLE_ROW_COUNT = 4;
const MAX_COLUMN_COUNT = 5;
/** VAT is summarized at the end, so only the last rows count. This bounds the search. */
const MAX_VAT_ROW_COUNT = 24;

export interface RatedSplit extends VatSplit {
  rate: number;
}

export interface VatRow {
  rate: number | null;
  amountCents: number[];
  /** The row has a VAT keyword or is part of a VAT table. */
  isLabelled: boolean;
  /** The label names a net or gross amount instead of VAT. */
  isBaseAmount: boolean;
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

export function sumGrossCents(splits: VatSplit[]): number {
  return sumBy(splits, ({ netCents, vatCents }) => netCents + vatCents);
}

export function findVatRows(rows: Row[], entries: Entry[]): VatRow[] {
  const kindByRowIndex = new Map(entries.map(({ rowIndex, kind }) => [rowIndex, kind]));
  const totalRowIndex = entries.find(isTotal)?.rowIndex ?? Infinity;
  const vatRows: VatRow[] = [];
  let tableEndIndex = -1;

  rows.forEach((row, index) => {
    const kind = kindByRowIndex.get(index);
    const hasKeyword = kind === 'vat' || VAT_KEYWORD.test(row.text);
    if (row.amounts.length === 0 && (hasKeyword || VAT_TABLE_KEYWORD.test(row.text))) {
      tableEndIndex = index + MAX_TABLE_ROW_COUNT;
    }
    const rate = findRate(row.text);
    const isInTable = index <= tableEndIndex;
    const isLabelled = hasKeyword || (isInTable && rate !== null && !DISCOUNT.test(row.text));
    if (rate === null && row.amounts.length < (isLabelled ? 1 : 2)) return;

    const isBaseAmount = kind === 'net' || kind === 'payable' || kind === 'subtotal';
    const vatRow = { rate, isLabelled, isBaseAmount, ...readColumns(row, rate) };
    const isInSummary = isInTable || index > totalRowIndex;
    if (isLabelled || vatRow.splits.some((split) => isInSummary || isEvident(split, vatRow))) {
      vatRows.push(vatRow);
    }
  });
  return vatRows.slice(-MAX_VAT_ROW_COUNT);
}

/** Among the items, two amounts that fit a rate are usually a unit price and a line total. */
function isEvident(split: RatedSplit, { rate, amountCents }: VatRow): boolean {
  return split.rate === rate || hasAllColumns(split, amountCents);
}

function hasAllColumns({ netCents, vatCents }: RatedSplit, columnCents: number[]): boolean {
  return [netCents, vatCents, netCents + vatCents].every((cents) => columnCents.includes(cents));
}

function readColumns(row: Row, rate: number | null): Pick<VatRow, 'amountCents' | 'splits'> {
  const amountCents = row.amounts.slice(-MAX_COLUMN_COUNT).map(({ cents }) => cents);
  if (rate !== null) {
    const columnCents = [...amountCents, ...findUnseparatedCents(row.text)];
    const splits = findSplits(columnCents.slice(0, MAX_COLUMN_COUNT), rate);
    if (splits.length > 0) return { amountCents, splits };
  }
  // OCR can misread the rate, so the Dutch rates apply when the printed one fits nothing.
  const splits = VAT_RATES.flatMap((dutchRate) => findSplits(amountCents, dutchRate));
  return { amountCents, splits };
}

/** Reads each pair of columns as net and VAT, as gross and VAT, and as gross and net. */
function findSplits(columnCents: number[], rate: number): RatedSplit[] {
  const splits: RatedSplit[] = [];
  for (const largerCents of columnCents) {
    for (const smallerCents of columnCents.filter((cents) => cents < largerCents)) {
      const differenceCents = largerCents - smallerCents;
      splits.push(
        { rate, netCents: largerCents, vatCents: smallerCents },
        { rate, netCents: differenceCents, vatCents: smallerCents },
        { rate, netCents: smallerCents, vatCents: differenceCents },
      );
    }
  }
  const fittingSplits = splits.filter(fitsRate);
  const completeSplit = fittingSplits.find((split) => hasAllColumns(split, columnCents));
  return completeSplit ? [completeSplit] : fittingSplits;
}
