import { tzOffset } from '@date-fns/tz';
import { memoize } from 'es-toolkit/function';

import { DAY_MS, MINUTE_MS } from '../src/domain/dates';
import { AdminError } from './errors';

/** Converts between instants and the clock times of the company's time zone. */
export interface CompanyTime {
  /** Returns YYYY-MM-DDTHH:mm±HH:mm. */
  formatDatetime(datetime: number): string;
  getDate(datetime: number): string;
  /** Lists 1 instant; 0 in the hour that the clocks skip, and 2 in the hour that they repeat. */
  listDatetimes(date: string, time: string): number[];
}

const formatUtcOffset = memoize((offsetMs: number): string => {
  return `${offsetMs < 0 ? '-' : '+'}${new Date(Math.abs(offsetMs)).toISOString().slice(11, 16)}`;
});

export function createCompanyTime(timeZone: string): CompanyTime {
  if (Number.isNaN(tzOffset(timeZone, new Date()))) {
    throw new AdminError(`"${timeZone}" is not an IANA time zone, such as Europe/Amsterdam.`);
  }
  const calculateOffsetMs = (datetime: number): number =>
    tzOffset(timeZone, new Date(datetime)) * MINUTE_MS;
  // tzOffset formats a date through Intl, so it runs once for each day without a transition.
  const getDayOffsetMs = memoize((dayIndex: number) => calculateOffsetMs(dayIndex * DAY_MS));

  function getOffsetMs(datetime: number): number {
    const dayIndex = Math.floor(datetime / DAY_MS);
    const offsetMs = getDayOffsetMs(dayIndex);
    return offsetMs === getDayOffsetMs(dayIndex + 1) ? offsetMs : calculateOffsetMs(datetime);
  }

  function formatDatetime(datetime: number): string {
    const offsetMs = getOffsetMs(datetime);
    return new Date(datetime + offsetMs).toISOString().slice(0, 16) + formatUtcOffset(offsetMs);
  }

  return {
    formatDatetime,
    getDate: (datetime) => formatDatetime(datetime).slice(0, 10),
    listDatetimes(date, time) {
      const clockMs = Date.parse(`${date}T${time}Z`);
      const offsetsMs = new Set([getOffsetMs(clockMs - DAY_MS), getOffsetMs(clockMs + DAY_MS)]);
      return [...offsetsMs]
        .filter((offsetMs) => getOffsetMs(clockMs - offsetMs) === offsetMs)
        .map((offsetMs) => clockMs - offsetMs);
    },
  };
}
