import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/NotFoundState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import type { QueryStatus } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';

/** Says why there is no receipt to show. */
export function MissingReceiptScreen({ status }: { status: QueryStatus }) {
  const { t } = useTranslation();
  const { refresh } = useSession();

  return (
    <Screen title={t('receipts.detail.title')}>
      <QueryState status={status} onRetry={refresh}>
        <NotFoundState />
      </QueryState>
    </Screen>
  );
}
