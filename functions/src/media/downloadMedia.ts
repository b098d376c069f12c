import { HttpsError } from 'firebase-functions/https';

import type { CallableInput, CallableOutput } from '../../../src/domain/api/callables';
import { isPlannerRole, type User } from '../../../src/domain/schemas/user';
import { convertStorageError, type FileStorage } from './fileStorage';
import { requireMediaKey } from './mediaValidation';

export async function downloadMedia(
  storage: FileStorage,
  { key }: CallableInput<'downloadMedia'>,
  caller: User,
): Promise<CallableOutput<'downloadMedia'>> {
  const { collection, ownerId } = requireMediaKey(key);
  const canRead =
    collection === 'damageReports' || ownerId === caller.id || isPlannerRole(caller.role);
  if (!canRead) {
    throw new HttpsError('permission-denied', `Only the owner and planners can read key (${key})`);
  }

  const content = await storage.read(key).catch(convertStorageError);
  if (content === null) throw new HttpsError('not-found', `No file has key (${key})`);
  return { base64: content.toString('base64') };
}
