import { HttpsError } from 'firebase-functions/https';

import {
  MAX_MEDIA_BYTES,
  type MediaExtension,
  type MediaKeyParts,
  parseMediaKey,
} from '../../../src/domain/media';

/** Common file systems refuse a longer file name. */
const MAX_KEY_LENGTH = 255;
const HEADER_BYTE_COUNT = 1024;

/** Matched against the header as Latin-1. Some web shops put a BOM or blank lines before a PDF. */
const SIGNATURES: Record<MediaExtension, RegExp> = {
  pdf: /^(\xEF\xBB\xBF)?\s*%PDF-/,
  jpg: /^\xFF\xD8\xFF/,
};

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
  if (!SIGNATURES[extension].test(content.toString('latin1', 0, HEADER_BYTE_COUNT))) {
    throw new HttpsError('invalid-argument', `File content lacks the ${extension} signature`);
  }
  return content;
}
