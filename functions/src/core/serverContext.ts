import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import type { App } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

const DEFAULT_COMPANY_TIME_ZONE = 'Europe/Amsterdam';

/** The dependencies of every handler, in a Cloud Function and in the administrator's command line. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  /** Returns the current time in epoch milliseconds. */
  getNow: () => number;
  /** The company's IANA time zone. */
  timeZone: string;
}

export function getCompanyTimeZone(): string {
  return process.env.COMPANY_TIME_ZONE || DEFAULT_COMPANY_TIME_ZONE;
}

export function createServerContext(app: App): ServerContext {
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    getNow: Date.now,
    timeZone: getCompanyTimeZone(),
  };
}

/** Returns today's date in the company's time zone. */
export function getCompanyDate({ getNow, timeZone }: ServerContext): string {
  return format(getNow(), 'yyyy-MM-dd', { in: tz(timeZone) });
}
