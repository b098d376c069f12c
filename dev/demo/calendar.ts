import { addDays, DAY_MS, toDatetime, toLocalDate } from '@/domain/dates';
import type { Versioned } from '@/domain/schemas/fields';

/** Dates the demo company relative to the seeding time, `now`. `day` is an offset from today. */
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
