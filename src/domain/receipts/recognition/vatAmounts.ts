import { maxBy, uniq, uniqBy } from 'es-toolkit/array';
import { range, sum, sumBy } from 'es-toolkit/math';

import {
  calculateNetCents,
  splitGrossCents,
  TOTAL_TOLERANCE_CENTS,
  VAT_RATES,
  type VatRate,
} from '../vat';
import type { Entry } from './entries';
import { findBestFit, fitsRate, sumGrossCents, type RatedSplit, type VatRow } from './vatRows';

const MAX_CANDIDATE_COUNT = 60;
const MAX_NON_VAT_ENTRY_COUNT = 20;

// The score of a candidate, by what the receipt prints of it. A candidate with a negative score
// is chosen only when it makes the amounts add up to the total.
const PRINTED_SPLIT_SCORE = 4;
const PRINTED_VAT_SCORE = 1;
const UNCONFIRMED_SCORE = -1;
const BALANCED_SCORE = 5;

interface Candidate extends RatedSplit {
  score: number;
}

interface Context {
  totalCents: number | null;
  printedCents: Set<number>;
  /** The amounts of the VAT table's total row. */
  tableTotalCents: number[];
  /** The amounts that can be the part of the total without VAT. */
  nonVatCents: Set<number>;
}

export interface VatAmounts {
  splits: RatedSplit[];
  nonVatCents: number | null;
}

/** Chooses at most one split for each Dutch rate. `totalCents` and the results are magnitudes. */
export function findVatAmounts(
  entries: Entry[],
  vatRows: VatRow[],
  totalCents: number | null,
): VatAmounts {
  const context = {
    totalCents,
    printedCents: new Set(entries.flatMap(({ columnCents }) => columnCents)),
    nonVatCents: listNonVatCents(entries, vatRows),
    tableTotalCents:
      entries.filter(({ kind, columnCents }) => kind === 'total' && columnCents.length > 1).at(-1)
        ?.columnCents ?? [],
  };
  const [lowRateOptions = [], highRateOptions = []] = VAT_RATES.map((rate) => [
    [],
    ...listCandidates(vatRows, rate, context).map((candidate) => [candidate]),
  ]);
  const combinations = lowRateOptions.flatMap((low) =>
    highRateOptions.map((high) => [...low, ...high]),
  );
  const splits = maxBy(combinations, (combination) => scoreCombination(combination, context)) ?? [];

  const remainderCents = calculateRemainderCents(splits, context);
  const isExplained = context.nonVatCents.has(remainderCents) || hasAllRates(splits, context);
  const hasRemainder = Math.abs(remainderCents) > TOTAL_TOLERANCE_CENTS && isExplained;
  return { splits, nonVatCents: hasRemainder ? remainderCents : null };
}

function listNonVatCents(entries: Entry[], vatRows: VatRow[]): Set<number> {
  const entryCents = entries
    .filter(({ kind }) => kind === 'nonVat')
    .slice(-MAX_NON_VAT_ENTRY_COUNT)
    .map(({ cents, isNegative }) => (isNegative ? -cents : cents));
  const zeroRateCents = vatRows.filter(({ rate }) => rate === 0).flatMap((row) => row.amountCents);
  const foreignSplits = vatRows
    .flatMap(({ splits }) => findBestFit(splits) ?? [])
    .filter((split) => !VAT_RATES.some((rate) => rate === split.rate));
  const foreignCents = sumGrossCents(uniqBy(foreignSplits, ({ rate }) => rate));
  return new Set([...entryCents, sum(entryCents), ...zeroRateCents, foreignCents]);
}

function listCandidates(vatRows: VatRow[], rate: VatRate, context: Context): Candidate[] {
  const candidates = [
    ...vatRows.flatMap((vatRow) => readRow(vatRow, rate, context)),
    ...readStatedRate(vatRows, rate, context),
    ...subtractOtherRate(vatRows, rate, context),
  ].sort((first, second) => second.score - first.score);
  return uniqBy(candidates, ({ netCents, vatCents }) => `${netCents} ${vatCents}`).slice(
    0,
    MAX_CANDIDATE_COUNT,
  );
}

function readRow(vatRow: VatRow, rate: VatRate, context: Context): Candidate[] {
  const { splits, amountCents, isLabelled, isBaseAmount } = vatRow;
  const hasRate = vatRow.rate === rate;
  if (splits.length > 0) {
    const bestFit = findBestFit(splits);
    const score = isLabelled || hasRate ? PRINTED_SPLIT_SCORE : UNCONFIRMED_SCORE;
    return splits
      .filter((split) => split.rate === rate)
      .map((split) => ({ ...split, score: split === bestFit ? score : score - 1 }));
  }
  if (vatRow.rate !== null && !hasRate) return [];

  return amountCents.flatMap((cents) => {
    const score =
      hasRate && amountCents.length === 1 && !isBaseAmount ? PRINTED_VAT_SCORE : UNCONFIRMED_SCORE;
    return [...readAsVat(cents, rate, score, context), ...(hasRate ? readAsBase(cents, rate) : [])];
  });
}

/** Lists the net amounts that yield `vatCents`, and prefers one that is printed elsewhere. */
function readAsVat(vatCents: number, rate: VatRate, score: number, context: Context): Candidate[] {
  const { totalCents, printedCents } = context;
  const estimateCents = calculateNetCents(vatCents, rate);
  const radiusCents = Math.ceil(50 / rate);
  const nearbyCents = range(estimateCents - radiusCents, estimateCents + radiusCents + 1);
  return [...nearbyCents, (totalCents ?? 0) - vatCents]
    .map((netCents) => {
      const isPrinted = printedCents.has(netCents) || printedCents.has(netCents + vatCents);
      const distancePenalty = Math.abs(netCents - estimateCents) / 1000;
      return { rate, netCents, vatCents, score: score + (isPrinted ? 0.5 : 0) - distancePenalty };
    })
    .filter(fitsRate);
}

/** Reads `cents` as the net or gross amount of a row whose VAT amount is illegible. */
function readAsBase(cents: number, rate: VatRate): Candidate[] {
  const vatCents = Math.round((cents * rate) / 100);
  return [
    { rate, netCents: cents, vatCents, score: UNCONFIRMED_SCORE },
    { rate, ...splitGrossCents(cents, rate), score: UNCONFIRMED_SCORE },
  ].filter(fitsRate);
}

/** Splits the total when the receipt names one rate and prints no VAT amount. */
function readStatedRate(vatRows: VatRow[], rate: VatRate, { totalCents }: Context): Candidate[] {
  const statedRates = uniq(vatRows.flatMap((vatRow) => vatRow.rate ?? []));
  const isOnlyRate = statedRates.length === 1 && statedRates[0] === rate;
  const hasAmounts = vatRows.some(({ amountCents }) => amountCents.length > 0);
  if (totalCents === null || !isOnlyRate || hasAmounts) return [];
  return [{ rate, ...splitGrossCents(totalCents, rate), score: UNCONFIRMED_SCORE }];
}

/** Recovers an illegible rate row from the table's total row and the other rate's row. */
function subtractOtherRate(vatRows: VatRow[], rate: VatRate, context: Context): Candidate[] {
  const { tableTotalCents } = context;
  return vatRows
    .flatMap(({ splits }) => splits.filter((split) => split.rate !== rate))
    .flatMap((otherSplit) =>
      tableTotalCents.map((totalNetCents) => ({
        rate,
        netCents: totalNetCents - otherSplit.netCents,
        vatCents: Math.min(...tableTotalCents) - otherSplit.vatCents,
        score: PRINTED_VAT_SCORE + 1,
      })),
    )
    .filter(fitsRate);
}

function calculateRemainderCents(splits: RatedSplit[], { totalCents }: Context): number {
  if (totalCents === null) return NaN;
  return totalCents - sumGrossCents(splits);
}

function scoreCombination(candidates: Candidate[], context: Context): number {
  if (candidates.length === 0) return 0;
  const score = sumBy(candidates, (candidate) => candidate.score);
  const remainderCents = calculateRemainderCents(candidates, context);
  if (remainderCents === 0) return score + BALANCED_SCORE;
  if (context.nonVatCents.has(remainderCents)) return score + BALANCED_SCORE - 1;
  if (Math.abs(remainderCents) <= TOTAL_TOLERANCE_CENTS) return score + BALANCED_SCORE - 2;
  // A returned deposit lowers the total a little; a gross amount far above it is a misreading.
  return remainderCents < -(context.totalCents ?? 0) / 2 ? -Infinity : score;
}

/** Checks whether the VAT table's total row shows that no rate was missed. */
function hasAllRates(splits: RatedSplit[], { tableTotalCents }: Context): boolean {
  return splits.length > 0 && tableTotalCents.includes(sumBy(splits, ({ vatCents }) => vatCents));
}
