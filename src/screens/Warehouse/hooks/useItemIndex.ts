import { delay } from 'es-toolkit/promise';
import { useEffect, useState } from 'react';

import type { Item } from '@/domain/schemas/equipment';
import { buildItemIndex, type ItemIndex } from '@/domain/warehouse/itemIndex';
import { useSessionQuery, type QueryStatus } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';
import type { UserSession } from '@/sync/userSession';

const EMPTY_INDEX: ItemIndex = [];

const latestBuildBySession = new WeakMap<
  UserSession,
  { items: readonly Item[]; index: Promise<ItemIndex> }
>();

/** Builds run in order, so that each can reuse the entries of the one before it. */
function getItemIndex(session: UserSession, items: readonly Item[]): Promise<ItemIndex> {
  const latestBuild = latestBuildBySession.get(session);
  if (latestBuild?.items === items) return latestBuild.index;
  const index = (latestBuild?.index ?? Promise.resolve(EMPTY_INDEX)).then((previousIndex) =>
    buildItemIndex(items, previousIndex, () => delay(0)),
  );
  latestBuildBySession.set(session, { items, index });
  return index;
}

/** The status is `loading` until the first index exists. During an update, the previous one stays. */
export function useItemIndex(): { index: ItemIndex; status: QueryStatus } {
  const session = useSession();
  const { documents, status } = useSessionQuery('items');
  const [index, setIndex] = useState<ItemIndex | null>(null);

  useEffect(() => {
    if (status === 'ready') void getItemIndex(session, documents).then(setIndex);
  }, [session, documents, status]);

  if (index !== null) return { index, status };
  return { index: EMPTY_INDEX, status: status === 'ready' ? 'loading' : status };
}
