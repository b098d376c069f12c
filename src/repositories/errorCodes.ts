import { TimeoutError } from 'es-toolkit/error';
import { FirebaseError } from 'firebase/app';

/**
 * Codes that a retry cannot change. Firestore's own `failed-precondition` and `already-exists` are
 * not here: a transaction reports contention with them.
 */
const PERMANENT_ERROR_CODES = new Set([
  'permission-denied',
  'invalid-argument',
  'functions/permission-denied',
  'functions/invalid-argument',
  'functions/not-found',
  'functions/already-exists',
  'functions/failed-precondition',
]);

/** Firestore Lite reports a failed request as `unknown`, and a callable as `internal`. */
const NETWORK_ERROR_CODES = new Set([
  'timeout',
  'unavailable',
  'unknown',
  'auth/network-request-failed',
  'auth/timeout',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
]);

export function getErrorCode(error: unknown): string | null {
  if (error instanceof TimeoutError) return 'timeout';
  return error instanceof FirebaseError ? error.code : null;
}

export function isPermanentError(error: unknown): boolean {
  return PERMANENT_ERROR_CODES.has(getErrorCode(error) ?? '');
}

export function isNetworkError(error: unknown): boolean {
  return NETWORK_ERROR_CODES.has(getErrorCode(error) ?? '');
}

export function isPermissionError(error: unknown): boolean {
  return getErrorCode(error)?.endsWith('permission-denied') ?? false;
}
