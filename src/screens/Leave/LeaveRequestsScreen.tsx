import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { PendingChangesBanner } from '@/components/PendingChangesBanner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { showSuccessToast } from '@/components/toasts';
import { useLocalWrite } from '@/components/useLocalWrite';
import { partitionLeaveRequests } from '@/domain/leave/leaveRequests';
import { isLeaveDecision } from '@/domain/notifications/unread';
import type { LeaveRequest } from '@/domain/schemas/request';
import { useMarkReadOnFocus } from '@/hooks/useMarkReadOnFocus';
import { useSessionQuery } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/useFormatters';
import type { ScreenProps } from '@/types/navigation';

import { BalanceCard } from './components/BalanceCard';
import { LeaveRequestRow } from './components/LeaveRequestRow';

export function LeaveRequestsScreen({ navigation }: ScreenProps<'LeaveRequests'>) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { queue, refresh } = useSession();
  const runWrite = useLocalWrite();
  const today = useToday();
  const { documents, status } = useSessionQuery('leaveRequests');
  useMarkReadOnFocus(isLeaveDecision);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // The confirmation closes when a planner decides in the meantime.
  const selectedRequest = documents.find(
    (request) => request.id === selectedId && request.status === 'pending',
  );

  const sections = useMemo(() => {
    const { upcoming, past } = partitionLeaveRequests(documents, today);
    return [
      { key: 'upcoming', title: t('leave.upcoming'), items: upcoming },
      { key: 'past', title: t('leave.past'), items: past },
    ];
  }, [documents, today, t]);
  const renderRequest = useCallback(
    (request: LeaveRequest) => <LeaveRequestRow request={request} onWithdraw={setSelectedId} />,
    [],
  );

  async function withdrawRequest(request: LeaveRequest): Promise<void> {
    if (await runWrite(() => queue.remove('leaveRequests', request)))
      showSuccessToast(t('leave.withdraw.done'));
  }

  return (
    <Screen
      title={t('leave.title')}
      body="fixed"
      footer={
        <Button
          label={t('leave.request')}
          icon={Plus}
          onPress={() => navigation.navigate('LeaveRequestForm')}
        />
      }
    >
      <CardList
        sections={sections}
        renderItem={renderRequest}
        onRefresh={refresh}
        header={
          <>
            <PendingChangesBanner />
            {status === 'ready' && <BalanceCard requests={documents} />}
          </>
        }
        empty={
          <QueryState status={status} onRetry={refresh}>
            <EmptyState
              isCompact
              icon={TreePalm}
              tone="violet"
              title={t('leave.empty.title')}
              message={t('leave.empty.message')}
            />
          </QueryState>
        }
      />
      {selectedRequest && (
        <ConfirmSheet
          isOpen
          isDestructive
          onClose={() => setSelectedId(null)}
          title={t('leave.withdraw.title')}
          message={formatDateRange(selectedRequest.from, selectedRequest.to, 'medium')}
          confirmLabel={t('leave.withdraw.confirm')}
          cancelLabel={t('leave.withdraw.cancel')}
          onConfirm={() => void withdrawRequest(selectedRequest)}
        />
      )}
    </Screen>
  );
}
