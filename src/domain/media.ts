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
