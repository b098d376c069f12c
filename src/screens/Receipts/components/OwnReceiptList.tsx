import { orderBy } from 'es-toolkit/array';
import Camera from 'lucide-react-native/icons/camera';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CardList } from '@/components/CardList';
import type { CardListSection } from '@/components/useCardListCells';
import { EmptyState } from '@/components/EmptyState';
import { PendingChangesBanner } from '@/components/PendingChangesBanner';
import { QueryState } from '@/components/QueryState';
import type { ReceiptDraft } from '@/domain/receipts/receiptDraft';
import { isAwaitingReimbursement } from '@/domain/receipts/receiptLists';
import type { Receipt } from '@/domain/schemas/receipt';
import { useSession } from '@/hooks/useSession';

import { useMonthSections } from '../hooks/useMonthSections';
import { useOwnReceipts } from '../hooks/useOwnReceipts';
import { PAYMENT_METHOD_ICONS } from '../paymentMethods';
import { DiscardDraftSheet } from './DiscardDraftSheet';
import { DraftRow } from './DraftRow';
import { OlderReceiptsFooter } from './OlderReceiptsFooter';
import { ReceiptRow } from './ReceiptRow';
import { TotalCard } from './TotalCard';

export function OwnReceiptList({ onScan }: { onScan: () => void }) {
  const { t } = useTranslation();
  const { receiptDrafts, refresh } = useSession();
  const [includesOlder, setIncludesOlder] = useState(false);
  const [draftToDiscard, setDraftToDiscard] = useState<ReceiptDraft | null>(null);
  const { receipts, status, olderStatus } = useOwnReceipts(includesOlder);
  const drafts = useStore(receiptDrafts.store, (state) => state.drafts);
  const monthSections = useMonthSections(receipts);

  const sections = useMemo<CardListSection<Receipt | ReceiptDraft>[]>(() => {
    const items = orderBy(drafts, ['createdAt'], ['desc']);
    return [{ key: 'drafts', title: t('receipts.list.drafts'), items }, ...monthSections];
  }, [t, drafts, monthSections]);

  const renderItem = useCallback(
    (item: Receipt | ReceiptDraft) =>
      'values' in item ? (
        <DraftRow draft={item} onDiscard={setDraftToDiscard} />
      ) : (
        <ReceiptRow receipt={item} />
      ),
    [],
  );

  return (
    <>
      <CardList
        sections={sections}
        renderItem={renderItem}
        onRefresh={refresh}
        header={
          <>
            <PendingChangesBanner />
            <TotalCard
              {...PAYMENT_METHOD_ICONS.own_money}
              label={t('receipts.list.ownMoney')}
              receipts={receipts.filter(isAwaitingReimbursement)}
            />
          </>
        }
        empty={
          <QueryState status={status} onRetry={refresh}>
            <EmptyState
              icon={ScanLine}
              title={t('receipts.list.emptyTitle')}
              message={t('receipts.list.emptyMessage')}
              action={{ label: t('receipts.scan'), icon: Camera, onPress: onScan }}
            />
          </QueryState>
        }
        footer={
          status === 'ready' && (
            <OlderReceiptsFooter
              status={includesOlder ? olderStatus : null}
              onRequest={() => setIncludesOlder(true)}
            />
          )
        }
      />
      <DiscardDraftSheet draft={draftToDiscard} onClose={() => setDraftToDiscard(null)} />
    </>
  );
}
