import type { QueryStatus } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';

import { NotFoundState } from './NotFoundState';
import { QueryState } from './QueryState';
import { Screen } from './Screen';

interface MissingDocumentScreenProps {
  title: string;
  /** `ready` means that the document does not exist. */
  status: QueryStatus;
  notFoundTitle?: string;
  notFoundMessage?: string;
}

/** Replaces a screen whose document is loading, cannot be loaded or does not exist. */
export function MissingDocumentScreen({
  title,
  status,
  notFoundTitle,
  notFoundMessage,
}: MissingDocumentScreenProps) {
  const { refresh } = useSession();

  return (
    <Screen title={title}>
      <QueryState status={status} onRetry={refresh}>
        <NotFoundState title={notFoundTitle} message={notFoundMessage} />
      </QueryState>
    </Screen>
  );
}
