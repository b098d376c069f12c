import type { AccountInput } from '../../../src/domain/api/accounts';
import type { ServerContext } from '../core/serverContext';
import { syncAuthUser } from './syncAuthUser';
import { updateUser } from './updateUser';

export async function deactivateAccount(
  context: ServerContext,
  { userId }: AccountInput<'deactivateAccount'>,
): Promise<{ changed: boolean }> {
  const changed = await updateUser(context, userId, () => ({ active: false, pushTokens: [] }));
  await syncAuthUser(context, userId);
  return { changed };
}
