import { toDatetime } from '@/domain/dates';

import type { Device } from './device';

/** A Tuesday. */
export const FIXED_DATE = '2027-01-12';

/** Sets the clock to 09:00 on `FIXED_DATE`, so that a test does not depend on the real date. */
export function setFixedDate({ clock }: Device): void {
  clock.setTime(toDatetime(FIXED_DATE, '09:00'));
}
