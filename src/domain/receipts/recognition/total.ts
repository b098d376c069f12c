import { maxBy, uniq } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';

import { isTotal, type Entry } from './entries';
import { classifyLabel, type LabelKind } from './labels';
import { findUnseparatedCents } from './numbers';
import type { Row } from './rows';
import { findBestFit, sumGrossCents, type VatRow } from './vatRows';

const MIN_SCORE = 2;
const MAX_ADJUSTMENT_COUNT = 12;
const MAX_PAYMENT_COUNT = 6;
const MAX_VAT_RATIO = 0.27;

/** Each amount in `cents` gains `weight` once, however often it is printed. */
interface Evidence {
  weight: number;
  cents: number[];
}

/** Finds the amount that is payable after discounts: the one with the most evidence. */
export function findTotalCents(rows: Row[], allEntries: Entry[], vatRows: VatRow[]): number | null {
  const entries = demoteTotals(allEntries).filter(({ cents }) => cents > 0);
  const scoreByCents = new Map<number, number>();
  for (const { weight, cents } of collectEvidence(rows, entries, vatRows)) {
    for (const candidateCents of uniq(cents)) {
      scoreByCents.set(candidateCents, (scoreByCents.get(candidateCents) ?? 0) + weight);
    }
  }

  const candidates = [...scoreByCents].filter(([cents, score]) => cents > 0 && score >= MIN_SCORE);
  const totalCents = maxBy(candidates, ([, score]) => score)?.[0];
  if (totalCents === undefined) return null;
  const totalEntry = entries.find((entry) => isTotal(entry) && entry.cents === totalCents);
  return totalEntry?.isNegative ? -totalCents : totalCents;
}

/** On equal scores the amount that is listed first wins. */
function collectEvidence(rows: Row[], entries: Entry[], vatRows: VatRow[]): Evidence[] {
  const { ownTotals, repeatedTotals } = partitionTotals(entries);
  const totalCents = ownTotals.map(({ cents }) => cents).reverse();
  const slipCents = repeatedTotals.map(({ cents }) => cents);
  const paymentCents = selectCents(entries, 'payment');
  const changeCents = selectCents(entries, 'change').slice(0, 1);
  const printedCents = new Set(entries.map(({ cents }) => cents));
  const vatTableCents = sumVatTable(entries, vatRows);
  const payments = paymentCents.slice(0, MAX_PAYMENT_COUNT);

  const isPrinted = (cents: number): boolean => printedCents.has(cents);
  const tenderedLessChange = changeCents.flatMap((change) => payments.map((paid) => paid - change));

  return [
    // Labels
    { weight: 5, cents: totalCents },
    { weight: 2, cents: selectCents(ownTotals, 'payable') },
    { weight: 2, cents: slipCents },
    { weight: changeCents.length > 0 ? 1 : 2, cents: paymentCents },
    { weight: 1, cents: selectCents(entries, 'subtotal').slice(-1) },
    { weight: 2, cents: printedCents.size === 1 ? [...printedCents] : [] },
    // Arithmetic
    { weight: 3, cents: tenderedLessChange },
    { weight: 3, cents: sumParts(payments).filter(isPrinted) },
    { weight: 5, cents: sumParts(totalCents).filter((cents) => payments.includes(cents)) },
    { weight: 2, cents: vatTableCents },
    { weight: 1, cents: vatTableCents.filter(isPrinted) },
    { weight: 2, cents: addVatToNet(entries).filter(isPrinted) },
    // A total row that OCR misread, or that totals something else
    { weight: 3, cents: findMisreadTotals(rows).filter(isPrinted) },
    { weight: 2, cents: slipCents.filter((cents) => differsInOneDigit(cents, totalCents[0])) },
    { weight: -5, cents: selectBelowHalf(totalCents, vatTableCents) },
    { weight: -1, cents: selectBelowHalf(totalCents, totalCents) },
  ];
}

function selectCents(entries: Entry[], kind: LabelKind): number[] {
  return entries.filter((entry) => entry.kind === kind).map(({ cents }) => cents);
}

/** Reclassifies the totals that a later total replaces, and the total row of a VAT table. */
function demoteTotals(entries: Entry[]): Entry[] {
  return entries.map((entry, index) => {
    if (!isTotal(entry)) return entry;
    if (entry.kind === 'total' && hasVatColumn(entry)) return { ...entry, kind: 'vat' };
    const nextEntries = entries.slice(index + 1, index + 1 + MAX_ADJUSTMENT_COUNT);
    return isAdjustedLater(entry, nextEntries) ? { ...entry, kind: 'subtotal' } : entry;
  });
}

function hasVatColumn({ columnCents }: Entry): boolean {
  return Math.min(...columnCents) < Math.max(...columnCents) * MAX_VAT_RATIO;
}

/** Checks whether the entries up to the next total explain its difference from `total`. */
function isAdjustedLater(total: Entry, nextEntries: Entry[]): boolean {
  const nextTotalIndex = nextEntries.findIndex(
    (next) => isTotal(next) && next.cents !== total.cents,
  );
  const nextTotal = nextEntries[nextTotalIndex];
  if (!nextTotal || nextTotal.cents === 0) return false;

  const differenceCents = nextTotal.cents - total.cents;
  const adjustmentCents = nextEntries
    .slice(0, nextTotalIndex)
    .filter((entry) => !isTotal(entry) && !['payment', 'change', 'subtotal'].includes(entry.kind))
    .map(({ kind, cents, isNegative }) => {
      const isDeduction = kind === 'rounding' ? differenceCents < 0 : kind === 'discount';
      return isDeduction || isNegative ? -cents : cents;
    });
  return adjustmentCents.includes(differenceCents) || sum(adjustmentCents) === differenceCents;
}

/** Separates the receipt's own totals from those that follow its payment, as on a card slip. */
function partitionTotals(entries: Entry[]): { ownTotals: Entry[]; repeatedTotals: Entry[] } {
  const totals = entries.filter(isTotal);
  const firstRowIndex = totals[0]?.rowIndex ?? 0;
  const payment = entries.find(
    ({ kind, rowIndex }) => kind === 'payment' && rowIndex > firstRowIndex,
  );
  const isRepeated = ({ rowIndex, followsCardSlip }: Entry): boolean =>
    rowIndex > firstRowIndex && (followsCardSlip || rowIndex > (payment?.rowIndex ?? Infinity));
  return {
    ownTotals: totals.filter((total) => !isRepeated(total)),
    repeatedTotals: totals.filter(isRepeated),
  };
}

function differsInOneDigit(cents: number, otherCents = 0): boolean {
  const [digits, otherDigits] = [String(cents), String(otherCents)];
  return (
    digits.length === otherDigits.length &&
    Array.from(digits).filter((digit, index) => digit !== otherDigits[index]).length === 1
  );
}

function selectBelowHalf(cents: number[], referenceCents: number[]): number[] {
  const limitCents = referenceCents.reduce((max, value) => Math.max(max, value), 0) / 2;
  return cents.filter((value) => value < limitCents);
}

function sumParts(partCents: number[]): number[] {
  const distinctCents = uniq(partCents);
  return distinctCents.length > 1 ? [sum(distinctCents)] : [];
}

/** Returns the gross amounts that the VAT table's rate rows and its total row add up to. */
function sumVatTable(entries: Entry[], vatRows: VatRow[]): number[] {
  const splitByRate = new Map(
    vatRows.flatMap(({ splits }) => findBestFit(splits) ?? []).map((split) => [split.rate, split]),
  );
  const totalRowCents = entries.flatMap(({ kind, columnCents }) => {
    const grossCents = Math.max(...columnCents);
    const isSumRow =
      kind === 'vat' && columnCents.length === 3 && sum(columnCents) === 2 * grossCents;
    return isSumRow ? [grossCents] : [];
  });
  return [sumGrossCents([...splitByRate.values()]), ...totalRowCents.slice(-1)];
}

function addVatToNet(entries: Entry[]): number[] {
  const vatCents = sum(uniq(selectCents(entries, 'vat')));
  const netCents = [...selectCents(entries, 'net'), ...selectCents(entries, 'subtotal')];
  return vatCents > 0 ? netCents.map((cents) => cents + vatCents) : [];
}

/** Reads the total rows in which OCR dropped the decimal separator. */
function findMisreadTotals(rows: Row[]): number[] {
  return rows
    .filter(({ amounts }) => amounts.length === 0)
    .flatMap(({ text }) => {
      const cents = findUnseparatedCents(text).slice(-1);
      return cents.length > 0 && ['total', 'payable'].includes(classifyLabel(text)) ? cents : [];
    });
}
