import { addDays, DAY_MS, toDatetime, toLocalDate } from '@/domain/dates';
import type { Versioned } from '@/domain/schemas/fields';

/** Dates the demo company relative to the moment of seeding. `day` counts from today, which is 0. */
export interface DemoCalendar {
  now: number;
  getDate(day: number): string;
  getDatetime(day: number, time: string): number;
  /** The version fields of a document that was last changed yesterday. */
  version: Versioned;
}

export function createDemoCalendar(now: number): DemoCalendar {
  const getDate = (day: number): string => addDays(toLocalDate(now), day);
  return {
    now,
    getDate,
    getDatetime: (day, time) => toDatetime(getDate(day), time),
    version: { updatedAt: now - DAY_MS, recentMutationIds: [] },
  };
}
