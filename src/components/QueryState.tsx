import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryStateProps {
  status: 'loading' | 'ready' | 'offline' | 'error';
  onRetry: () => void;
  /** For a state below other content. */
  isCompact?: boolean;
  children: ReactNode;
}

/** Renders `children` when `status` is `ready`, and otherwise the reason that there is no data. */
export function QueryState({ status, onRetry, isCompact, children }: QueryStateProps) {
  const { t } = useTranslation();
  const retryAction = { label: t('common.retry'), variant: 'tinted', onPress: onRetry } as const;

  switch (status) {
    case 'ready':
      return children;
    case 'loading':
      return <Skeleton />;
    case 'offline':
      return (
        <EmptyState
          isCompact={isCompact}
          icon={CloudOff}
          tone="warning"
          title={t('common.offline.title')}
          message={t('common.offline.message')}
          action={retryAction}
        />
      );
    case 'error':
      return (
        <EmptyState
          isCompact={isCompact}
          icon={CircleAlert}
          tone="danger"
          title={t('common.loadFailed.title')}
          message={t('common.loadFailed.message')}
          action={retryAction}
        />
      );
  }
}
