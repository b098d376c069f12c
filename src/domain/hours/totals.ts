import { groupBy, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekEndDate,
  getWeekStartDate,
  MINUTE_MS,
} from '../dates';
import type { TimeEntry } from '../schemas/timeEntry';
import type { Contract, User } from '../schemas/user';

export const MINUTES_PER_HOUR = 60;
const EPOCH_MONDAY = '1970-01-05';

type ContractFields = Pick<User, 'contracts' | 'contractHoursPerWeek'>;

export interface OvertimeWeek {
  weekStartDate: string;
  totalMinutes: number;
  contractMinutes: number;
  overtimeMinutes: number;
}

/** Returns end − start − break in whole minutes. A running or deleted entry counts as 0. */
export function calculateWorkedMinutes(entry: TimeEntry): number {
  if (entry.running || entry.deleted || entry.end === null) return 0;
  return Math.max(0, Math.round((entry.end - entry.start) / MINUTE_MS) - entry.breakMinutes);
}

export function calculateTotalMinutes(entries: readonly TimeEntry[]): number {
  return sumBy(entries, calculateWorkedMinutes);
}

/** Returns the finished entries whose `date` is from `fromDate` to `toDate`, ordered by start. */
export function selectFinishedEntries(
  entries: readonly TimeEntry[],
  fromDate: string,
  toDate: string,
): TimeEntry[] {
  return entries
    .filter(
      ({ date, running, deleted }) => date >= fromDate && date <= toDate && !running && !deleted,
    )
    .sort((first, second) => first.start - second.start);
}

export function calculateWeekTotalMinutes(
  entries: readonly TimeEntry[],
  weekStartDate: string,
): number {
  return calculateTotalMinutes(
    selectFinishedEntries(entries, weekStartDate, getWeekEndDate(weekStartDate)),
  );
}

/** While `contracts` is empty, `contractHoursPerWeek` applies to every date. */
export function listContracts({ contracts, contractHoursPerWeek }: ContractFields): Contract[] {
  if (contracts.length > 0) return contracts;
  return [{ startDate: EPOCH_MONDAY, hoursPerWeek: contractHoursPerWeek }];
}

function findHoursPerWeek(sortedContracts: readonly Contract[], date: string): number {
  // The first contract covers the whole week in which it starts.
  const contract = sortedContracts.findLast(
    ({ startDate }, index) => (index === 0 ? getWeekStartDate(startDate) : startDate) <= date,
  );
  return contract?.hoursPerWeek ?? 0;
}

/** Returns the weekly hours in force on `date`, or 0 without a contract. A week uses its Monday. */
export function getContractHoursPerWeek(user: ContractFields, date: string): number {
  return findHoursPerWeek(sortBy(listContracts(user), ['startDate']), date);
}

/** Returns the weeks that add to the overtime balance, latest first. */
export function listOvertimeWeeks(
  entries: readonly TimeEntry[],
  contracts: readonly Contract[],
): OvertimeWeek[] {
  const sortedContracts = sortBy(contracts, ['startDate']);
  // A week index is several times cheaper to calculate for each entry than a formatted date.
  const entriesByWeekIndex = groupBy(entries, ({ date }) =>
    Math.floor(countDaysBetween(EPOCH_MONDAY, date) / DAYS_PER_WEEK),
  );
  const weeks = Object.entries(entriesByWeekIndex).map(([weekIndex, weekEntries]) => {
    const weekStartDate = addDays(EPOCH_MONDAY, Number(weekIndex) * DAYS_PER_WEEK);
    const totalMinutes = calculateTotalMinutes(weekEntries);
    const hoursPerWeek = findHoursPerWeek(sortedContracts, weekStartDate);
    const contractMinutes = Math.round(hoursPerWeek * MINUTES_PER_HOUR);
    const overtimeMinutes = totalMinutes - contractMinutes;
    return { weekStartDate, totalMinutes, contractMinutes, overtimeMinutes };
  });
  const overtimeWeeks = weeks.filter(
    (week) => week.contractMinutes > 0 && week.overtimeMinutes > 0,
  );
  return sortBy(overtimeWeeks, ['weekStartDate']).reverse();
}

export function calculateOvertimeMinutes(
  entries: readonly TimeEntry[],
  contracts: readonly Contract[],
): number {
  return sumBy(listOvertimeWeeks(entries, contracts), (week) => week.overtimeMinutes);
}
