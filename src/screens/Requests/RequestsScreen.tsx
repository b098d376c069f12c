import Inbox from 'lucide-react-native/icons/inbox';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { PlannerOfflineBanner } from '@/components/PlannerOfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import type { PendingRequest } from '@/domain/requests/pendingRequests';
import { usePendingRequests } from '@/hooks/usePendingRequests';
import { useIsOnline, useSession } from '@/hooks/useSession';

import { DecisionSheet, type Decision } from './components/DecisionSheet';
import { RequestRow } from './components/RequestRow';

export function RequestsScreen() {
  const { t } = useTranslation();
  const { refresh } = useSession();
  const isOnline = useIsOnline();
  const { requests, status } = usePendingRequests();
  // Holds the request as the planner saw it, whatever arrives while the sheet is open.
  const [decision, setDecision] = useState<Decision | null>(null);

  const sections = useMemo(
    () => requests.map((request) => ({ key: request.id, items: [request] })),
    [requests],
  );
  const renderItem = useCallback(
    (request: PendingRequest) => <RequestRow request={request} onDecide={setDecision} />,
    [],
  );

  return (
    <Screen title={t('requests.title')} body="fixed">
      <CardList
        sections={sections}
        renderItem={renderItem}
        onRefresh={refresh}
        header={status === 'ready' && !isOnline && <PlannerOfflineBanner />}
        empty={
          <QueryState status={status} onRetry={refresh}>
            <EmptyState
              icon={Inbox}
              tone="success"
              title={t('requests.empty.title')}
              message={t('requests.empty.message')}
            />
          </QueryState>
        }
      />
      {decision && <DecisionSheet decision={decision} onClose={() => setDecision(null)} />}
    </Screen>
  );
}
