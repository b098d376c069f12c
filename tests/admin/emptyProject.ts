import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { CollectionName } from '@/domain/collections';

import { type ImportKind, importRows } from '../../admin/importKinds';
import { readDocuments } from '../../admin/storedDocuments';
import { clearEmulator, setUpIsolatedDatabase } from '../support/server/testDatabase';

export function readExample(kind: ImportKind) {
  const fileName = `${kind}.${kind === 'callsheets' ? 'json' : 'csv'}`;
  return readFileSync(join(__dirname, '../../admin/examples', fileName), 'utf8');
}

/** Uses a project without triggers, which is empty at the start of each test. */
export function setUpEmptyProject(projectId: string) {
  const database = setUpIsolatedDatabase(projectId);
  const { context } = database;
  // Also removes the users that setUpIsolatedDatabase stores.
  beforeEach(async () => {
    const documentsPath = `${projectId}/databases/(default)/documents`;
    await clearEmulator(process.env.FIRESTORE_EMULATOR_HOST, documentsPath);
    const { users } = await context.auth.listUsers();
    await Promise.all(users.map(({ uid }) => context.auth.deleteUser(uid)));
  });

  return {
    ...database,
    importLines: (kind: ImportKind, ...lines: string[]) =>
      importRows(context, kind, lines.join('\n')),
    readAll: <Name extends CollectionName>(collection: Name) => readDocuments(context, collection),
  };
}
