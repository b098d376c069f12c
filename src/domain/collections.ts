import { mapValues, omit } from 'es-toolkit/object';
import { z } from 'zod';

import { callsheetSchema } from './schemas/callsheet';
import {
  damageReportSchema,
  itemSchema,
  odometerLogSchema,
  vehicleSchema,
} from './schemas/equipment';
import { notificationSchema } from './schemas/notification';
import { projectSchema } from './schemas/project';
import { receiptSchema } from './schemas/receipt';
import { availabilitySchema, leaveRequestSchema } from './schemas/request';
import { shiftSchema } from './schemas/shift';
import { taskSchema } from './schemas/task';
import { timeEntrySchema } from './schemas/timeEntry';
import { profileSchema, userSchema } from './schemas/user';

const schemas = {
  users: userSchema,
  profiles: profileSchema,
  projects: projectSchema,
  shifts: shiftSchema,
  callsheets: callsheetSchema,
  timeEntries: timeEntrySchema,
  availability: availabilitySchema,
  leaveRequests: leaveRequestSchema,
  tasks: taskSchema,
  receipts: receiptSchema,
  items: itemSchema,
  damageReports: damageReportSchema,
  vehicles: vehicleSchema,
  odometerLogs: odometerLogSchema,
  notifications: notificationSchema,
};

export type CollectionName = keyof typeof schemas;
type DocumentTypes = { [Name in CollectionName]: z.infer<(typeof schemas)[Name]> };
export type DocumentOf<Name extends CollectionName> = DocumentTypes[Name];
export type Fields = Record<string, unknown>;

export const DOCUMENT_SCHEMAS: { [Name in CollectionName]: z.ZodType<DocumentOf<Name>> } = schemas;

/** Top-level fields that are a Timestamp in Firestore and epoch milliseconds in the domain. */
const DATETIME_FIELDS = new Set([
  'start',
  'end',
  'breakStartedAt',
  'createdAt',
  'updatedAt',
  'doneAt',
  'readAt',
  'resolvedAt',
]);

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Converts stored fields, from the client SDK or the Admin SDK, to domain values. */
export function decodeFields(storedFields: Fields): Fields {
  // The client SDK keeps microseconds as a fraction; the Admin SDK drops them.
  return mapValues(storedFields, (value) =>
    isTimestamp(value) ? Math.floor(value.toMillis()) : value,
  );
}

/** Converts a domain value to the value to store. Both SDKs store a Date as a Timestamp. */
export function encodeValue(field: string, value: unknown): unknown {
  return DATETIME_FIELDS.has(field) && typeof value === 'number' ? new Date(value) : value;
}

/** Converts domain fields to the fields to store. The id is the document's name, not a field. */
export function encodeFields(fields: Fields): Fields {
  return mapValues(omit(fields, ['id']), (value, field) => encodeValue(field, value));
}

export class InvalidDocumentError extends Error {
  constructor(path: string, cause: z.ZodError) {
    super(`Document ${path} does not match its schema:\n${z.prettifyError(cause)}`, { cause });
  }
}

/** @throws InvalidDocumentError when `storedFields` does not match the collection's schema. */
export function parseDocument<Name extends CollectionName>(
  collection: Name,
  id: string,
  storedFields: Fields,
): DocumentOf<Name> {
  const result = DOCUMENT_SCHEMAS[collection].safeParse({ ...decodeFields(storedFields), id });
  if (!result.success) throw new InvalidDocumentError(`${collection}/${id}`, result.error);
  return result.data;
}
