import { HttpsError } from 'firebase-functions/https';

import {
  hasMediaSignature,
  MAX_MEDIA_BYTES,
  type MediaExtension,
  type MediaKeyParts,
  parseMediaKey,
} from '../../../src/domain/media';

/** Common file systems refuse a longer file name. */
const MAX_KEY_LENGTH = 255;

export function requireMediaKey(key: string): MediaKeyParts {
  const keyParts = key.length <= MAX_KEY_LENGTH ? parseMediaKey(key) : null;
  if (keyParts === null) {
    throw new HttpsError(
      'invalid-argument',
      `key must be (receipts|damageReports)/{uid}/{id}.(pdf|jpg), of at most ${MAX_KEY_LENGTH} characters`,
    );
  }
  return keyParts;
}

export function decodeMediaContent(base64: string, extension: MediaExtension): Buffer {
  const byteCount = Buffer.byteLength(base64, 'base64');
  if (byteCount > MAX_MEDIA_BYTES) {
    throw new HttpsError(
      'invalid-argument',
      `File size (${byteCount} bytes) must be at most ${MAX_MEDIA_BYTES} bytes`,
    );
  }

  const content = Buffer.from(base64, 'base64');
  // Buffer.from skips invalid characters, which would store a corrupt file.
  if (content.toString('base64') !== base64) {
    throw new HttpsError('invalid-argument', 'base64 must be padded base64 without whitespace');
  }
  if (!hasMediaSignature(base64, extension)) {
    throw new HttpsError('invalid-argument', `File content lacks the ${extension} signature`);
  }
  return content;
}
