import CheckCheck from 'lucide-react-native/icons/check-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { PlannerOfflineBanner } from '@/components/PlannerOfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { filterReceipts, type ReceiptFilter } from '@/domain/receipts/receiptLists';
import type { Receipt } from '@/domain/schemas/receipt';
import { useQuery } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';
import { useFormatters } from '@/i18n/useFormatters';
import { plannerQueries } from '@/sync/queries';

import { CompanyReceiptFilters } from './components/CompanyReceiptFilters';
import { CompanyReceiptRow } from './components/CompanyReceiptRow';
import { ListNote } from './components/ListNote';
import { MarkProcessedSheet } from './components/MarkProcessedSheet';
import { TotalCard } from './components/TotalCard';
import { useMarkProcessed } from './hooks/useMarkProcessed';
import { useMonthSections } from './hooks/useMonthSections';

const NO_FILTER: ReceiptFilter = { userId: null, paidWith: null };

export function CompanyReceiptsScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { startDate, refresh } = useSession();
  const { markProcessed } = useMarkProcessed();
  const [shownStatus, setShownStatus] = useState<'submitted' | 'processed'>('submitted');
  const [filter, setFilter] = useState(NO_FILTER);
  const [receiptToProcess, setReceiptToProcess] = useState<Receipt | null>(null);

  const showsProcessed = shownStatus === 'processed';
  const { documents, status } = useQuery(
    showsProcessed
      ? plannerQueries.processedReceiptsSince(startDate)
      : plannerQueries.submittedReceipts(),
  );
  const receipts = useMemo(() => filterReceipts(documents, filter), [documents, filter]);
  const sections = useMonthSections(receipts);
  const renderItem = useCallback(
    (receipt: Receipt) => (
      <CompanyReceiptRow receipt={receipt} onMarkProcessed={setReceiptToProcess} />
    ),
    [],
  );

  const date = formatDate(startDate, 'medium');
  const labelByStatus = {
    submitted: t('receipts.company.toProcess'),
    processed: t('receipts.status.processed'),
  };

  return (
    <Screen
      title={t('receipts.company.title')}
      body="fixed"
      toolbar={
        <>
          <SegmentedControl
            label={t('receipts.company.status')}
            options={[
              { value: 'submitted', label: labelByStatus.submitted },
              { value: 'processed', label: labelByStatus.processed },
            ]}
            value={shownStatus}
            onChange={setShownStatus}
          />
          <CompanyReceiptFilters filter={filter} onChange={setFilter} />
        </>
      }
    >
      <CardList
        sections={sections}
        renderItem={renderItem}
        onRefresh={refresh}
        header={
          <>
            {status === 'ready' && <PlannerOfflineBanner />}
            <TotalCard
              label={labelByStatus[shownStatus]}
              icon={ReceiptText}
              tone={showsProcessed ? 'success' : 'primary'}
              receipts={receipts}
            />
          </>
        }
        empty={
          <QueryState isCompact status={status} onRetry={refresh}>
            {documents.length === 0 ? (
              <EmptyState
                isCompact
                icon={CheckCheck}
                tone="success"
                title={t(`receipts.company.empty.${shownStatus}.title`)}
                message={t(`receipts.company.empty.${shownStatus}.message`, { date })}
              />
            ) : (
              <EmptyState
                isCompact
                icon={SearchX}
                tone="neutral"
                title={t('receipts.company.noMatches')}
                message={t('receipts.company.noMatchesMessage')}
                action={{
                  label: t('receipts.company.clearFilters'),
                  variant: 'tinted',
                  onPress: () => setFilter(NO_FILTER),
                }}
              />
            )}
          </QueryState>
        }
        footer={
          showsProcessed &&
          receipts.length > 0 && <ListNote text={t('receipts.company.processedSince', { date })} />
        }
      />
      <MarkProcessedSheet
        receipt={receiptToProcess}
        onClose={() => setReceiptToProcess(null)}
        onConfirm={(receipt) => void markProcessed(receipt)}
      />
    </Screen>
  );
}
