import { logger } from 'firebase-functions';
import { HttpsError } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';

/** Stores files under well-formed media keys. Methods reject when the storage fails. */
export interface FileStorage {
  /** The secrets that a function must bind to use this storage. */
  secrets?: GlobalOptions['secrets'];
  /** Returns null when no file has `key`. */
  read(key: string): Promise<Buffer | null>;
  write(key: string, content: Buffer): Promise<void>;
  getUrl(key: string): string;
}

/** Logs a storage failure and throws the code on which the app retries. */
export function convertStorageError(error: unknown): never {
  logger.error('The file storage request failed', error);
  throw new HttpsError('unavailable', 'The file storage is unavailable');
}
