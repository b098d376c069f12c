import { z } from 'zod';

/** Size limits on input. firestore.rules enforces the same values. */
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 2000;
export const MAX_RECENT_MUTATION_COUNT = 20;

export const idSchema = z.string().min(1);
export const dateSchema = z.iso.date();
export const timeSchema = z.iso.time({ precision: -1 });
export const datetimeSchema = z.number();
export const textSchema = z.string().default('');

export const optionalIdSchema = idSchema.nullable().default(null);
export const optionalDatetimeSchema = datetimeSchema.nullable().default(null);
export const optionalTextSchema = z.string().nullable().default(null);

/** Fields of each document that the app edits: its version, and the ids that make retries idempotent. */
export const versionFields = {
  updatedAt: optionalDatetimeSchema,
  recentMutationIds: z.array(idSchema).default([]),
};

export interface Versioned {
  updatedAt: number | null;
  recentMutationIds: string[];
}

export function appendMutationIds(recentMutationIds: string[], mutationIds: string[]): string[] {
  return [...new Set([...recentMutationIds, ...mutationIds])].slice(-MAX_RECENT_MUTATION_COUNT);
}
