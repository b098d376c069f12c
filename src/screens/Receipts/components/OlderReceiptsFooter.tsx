import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { QueryStatus } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';

import { ListNote } from './ListNote';

interface OlderReceiptsFooterProps {
  /** Null until the user asks for older receipts. */
  status: QueryStatus | null;
  onRequest: () => void;
}

export function OlderReceiptsFooter({ status, onRequest }: OlderReceiptsFooterProps) {
  const { t } = useTranslation();
  const { refresh } = useSession();

  switch (status) {
    case 'ready':
      return <ListNote text={t('receipts.list.noOlder')} />;
    case 'offline':
      return <ListNote text={t('receipts.list.olderOffline')} />;
    case 'error':
      return (
        <Banner
          tone="danger"
          message={t('receipts.list.olderFailed')}
          action={{ label: t('common.retry'), onPress: refresh }}
        />
      );
    default:
      return (
        <Button
          label={t('receipts.list.showOlder')}
          variant="plain"
          size="small"
          isLoading={status === 'loading'}
          onPress={onRequest}
        />
      );
  }
}
