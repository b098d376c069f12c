import type { CollectionName, DocumentOf } from '@/domain/collections';

import { queryDocuments, readDocument } from './admin';
import { waitUntil } from './waitUntil';

/** Waits until the stored document matches `expectedFields`, as `toMatchObject` does. */
export function waitForDocument(
  collection: CollectionName,
  id: string,
  expectedFields: object,
): Promise<void> {
  return waitUntil(async () =>
    expect(await readDocument(collection, id)).toMatchObject(expectedFields),
  );
}

/** Waits until the documents with the fields of `filter` match `expectedDocuments`; returns them. */
export function waitForDocuments<Name extends CollectionName>(
  collection: Name,
  filter: Partial<DocumentOf<Name>>,
  expectedDocuments: object[],
): Promise<DocumentOf<Name>[]> {
  return waitUntil(async () => {
    const documents = await queryDocuments(collection, filter);
    expect(documents).toMatchObject(expectedDocuments);
    return documents;
  });
}
