import { z } from 'zod';

import { DAY_MS } from '../dates';
import { datetimeSchema, MAX_RECENT_MUTATION_COUNT } from '../schemas/fields';
import { decisionSchema, requestCollectionSchema } from '../schemas/request';
import { reviewStatusSchema } from '../schemas/timeEntry';
import {
  documentIdSchema,
  documentVersionSchema,
  nameInputSchema,
  textInputSchema,
} from './inputFields';

export const DEFAULT_FUNCTIONS_REGION = 'europe-west1';
export const MAX_DOCUMENTS_PER_CALL = 400;

const documentVersionsSchema = z.array(documentVersionSchema).min(1).max(MAX_DOCUMENTS_PER_CALL);

const shiftInputSchema = documentVersionSchema
  .extend({
    projectId: documentIdSchema,
    userId: documentIdSchema,
    role: nameInputSchema.min(1),
    start: datetimeSchema,
    end: datetimeSchema,
    locationName: nameInputSchema,
    address: nameInputSchema,
    lat: z.number().min(-90).max(90).nullable(),
    lng: z.number().min(-180).max(180).nullable(),
    notes: textInputSchema,
  })
  .refine(({ start, end }) => end > start && end - start <= DAY_MS, {
    path: ['end'],
    error: 'end must be after start, by at most 24 hours',
  });

/**
 * The input of each function that the app calls. A call applies wholly or not at all. It fails with
 * `aborted` when an `expectedUpdatedAt` is out of date, and repeating a successful call succeeds.
 */
export const CALLABLE_INPUT_SCHEMAS = {
  /** `mutationId` stays the same while one editor is open, so its own saves never conflict. */
  saveShift: z.object({
    mutationId: documentIdSchema,
    shifts: z.array(shiftInputSchema).min(1).max(MAX_DOCUMENTS_PER_CALL),
  }),
  cancelShift: documentVersionSchema,
  /** `mutationIds` ends with this change and also lists the unconfirmed ones that it replaces. */
  setTaskDone: z.object({
    taskId: documentIdSchema,
    done: z.boolean(),
    mutationIds: z.array(documentIdSchema).min(1).max(MAX_RECENT_MUTATION_COUNT),
  }),
  decideRequest: z.object({
    collection: requestCollectionSchema,
    requests: documentVersionsSchema,
    decision: decisionSchema,
    comment: textInputSchema.nullable(),
  }),
  reviewTimeEntry: z
    .object({
      entries: documentVersionsSchema,
      reviewStatus: reviewStatusSchema,
      comment: textInputSchema.nullable(),
    })
    .refine(({ reviewStatus, comment }) => reviewStatus !== 'flagged' || Boolean(comment), {
      path: ['comment'],
      error: 'comment is required when reviewStatus is flagged',
    }),
  markReceiptProcessed: documentVersionSchema,
  resolveDamageReport: z.object({ id: documentIdSchema }),
  /** Sets the vehicle's last reading to `km`, and corrects its logs that are above `km`. */
  correctOdometer: z.object({ vehicleId: documentIdSchema, km: z.int().nonnegative() }),
  uploadMedia: z.object({ key: z.string(), base64: z.string() }),
  downloadMedia: z.object({ key: z.string() }),
};

interface CallableOutputs {
  uploadMedia: { url: string };
  downloadMedia: { base64: string };
}

export type CallableName = keyof typeof CALLABLE_INPUT_SCHEMAS;
export type CallableInput<Name extends CallableName> = z.infer<
  (typeof CALLABLE_INPUT_SCHEMAS)[Name]
>;
export type CallableOutput<Name extends CallableName> = Name extends keyof CallableOutputs
  ? CallableOutputs[Name]
  : void;
