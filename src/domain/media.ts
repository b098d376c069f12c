export const MAX_MEDIA_BYTES = 10 * 1024 * 1024;

export type MediaCollection = 'receipts' | 'damageReports';
export type MediaExtension = 'pdf' | 'jpg';

export interface MediaKeyParts {
  collection: MediaCollection;
  ownerId: string;
  fileId: string;
  extension: MediaExtension;
}

const MEDIA_KEY_PATTERN = /^(receipts|damageReports)\/([\w-]+)\/([A-Za-z0-9-]+)\.(pdf|jpg)$/;

const HEADER_BASE64_LENGTH = 1024;

/** Some web shops put a BOM or blank lines before a PDF's signature. */
const SIGNATURE_PATTERNS: Record<MediaExtension, RegExp> = {
  pdf: /^(\xEF\xBB\xBF)?\s*%PDF-/,
  jpg: /^\xFF\xD8\xFF/,
};

export function hasMediaSignature(base64: string, extension: MediaExtension): boolean {
  return SIGNATURE_PATTERNS[extension].test(atob(base64.slice(0, HEADER_BASE64_LENGTH)));
}

export function formatMediaKey({ collection, ownerId, fileId, extension }: MediaKeyParts): string {
  return `${collection}/${ownerId}/${fileId}.${extension}`;
}

/** Returns null when `key` is not a well-formed media key. */
export function parseMediaKey(key: string): MediaKeyParts | null {
  const match = MEDIA_KEY_PATTERN.exec(key);
  if (match === null) return null;
  const [, collection, ownerId, fileId, extension] = match;
  return { collection, ownerId, fileId, extension } as MediaKeyParts;
}
