import type { CollectionName } from '@/domain/collections';

import { type ImportKind, importRows } from '../../admin/importKinds';
import { readDocuments } from '../../admin/storedDocuments';
import { setUpEmptyDatabase } from '../support/server/testDatabase';

/** Uses a project without triggers, which has no documents or accounts at the start of each test. */
export function setUpEmptyProject(projectId: string) {
  const database = setUpEmptyDatabase(projectId);
  const { context } = database;
  beforeEach(database.deleteAuthUsers);

  return {
    ...database,
    importLines: (kind: ImportKind, ...lines: string[]) =>
      importRows(context, kind, lines.join('\n')),
    readAll: <Name extends CollectionName>(collection: Name) => readDocuments(context, collection),
  };
}
