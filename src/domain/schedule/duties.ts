import type { Shift } from '../schemas/shift';

export type Period = Pick<Shift, 'start' | 'end'>;

interface Duty<Item extends Period> extends Period {
  periods: Item[];
}

/** Joins the periods that are less than `gapMs` apart. `periods` must be ordered by start. */
export function groupDuties<Item extends Period>(
  periods: readonly Item[],
  gapMs: number,
): Duty<Item>[] {
  const duties: Duty<Item>[] = [];
  for (const period of periods) {
    const duty = duties.at(-1);
    if (duty && period.start - duty.end < gapMs) {
      duty.end = Math.max(duty.end, period.end);
      duty.periods.push(period);
    } else {
      duties.push({ start: period.start, end: period.end, periods: [period] });
    }
  }
  return duties;
}

/** Counts overlapping time once. `periods` must be ordered by start. */
export function calculateWorkedMs(periods: readonly Period[]): number {
  return groupDuties(periods, 0).reduce((sum, { start, end }) => sum + end - start, 0);
}
