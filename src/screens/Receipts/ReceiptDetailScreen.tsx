import CheckCheck from 'lucide-react-native/icons/check-check';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { MissingDocumentScreen } from '@/components/MissingDocumentScreen';
import { PlannerOfflineBanner } from '@/components/PlannerOfflineBanner';
import { Screen } from '@/components/Screen';
import { SyncStatusLine } from '@/components/SyncStatusLine';
import type { Receipt } from '@/domain/schemas/receipt';
import { useDocument } from '@/hooks/useDocument';
import { useIsPending } from '@/hooks/useMutations';
import { useIsOnline, useIsPlanner, useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/navigation';

import { MarkProcessedSheet } from './components/MarkProcessedSheet';
import { PdfCard } from './components/PdfCard';
import { ReceiptFactsCard } from './components/ReceiptFactsCard';
import { ReceiptSummaryCard } from './components/ReceiptSummaryCard';
import { useMarkProcessed } from './hooks/useMarkProcessed';

export function ReceiptDetailScreen({ route, navigation }: ScreenProps<'ReceiptDetail'>) {
  const { receiptId } = route.params;
  const { t } = useTranslation();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const isPlanner = useIsPlanner();
  const isPending = useIsPending('receipts', receiptId);
  const { document: receipt, status } = useDocument('receipts', receiptId);
  const { isRunning, markProcessed } = useMarkProcessed();
  const [receiptToProcess, setReceiptToProcess] = useState<Receipt | null>(null);
  if (receipt === null) {
    return <MissingDocumentScreen title={t('receipts.detail.title')} status={status} />;
  }

  const isOwn = receipt.userId === userId;
  const isProcessed = receipt.status === 'processed';
  const canEdit = isOwn && !isProcessed;
  const canProcess = isPlanner && receipt.status === 'submitted' && !isPending;

  async function processAndLeave(seenReceipt: Receipt): Promise<void> {
    if ((await markProcessed(seenReceipt)) && navigation.isFocused()) navigation.goBack();
  }

  const buttons = (
    <>
      {canEdit && (
        <Button
          label={t('receipts.detail.edit')}
          icon={Pencil}
          variant={canProcess ? 'tinted' : 'filled'}
          onPress={() => navigation.navigate('ReceiptForm', { receiptId })}
        />
      )}
      {canProcess && (
        <Button
          label={t('receipts.company.markProcessed')}
          icon={CheckCheck}
          isLoading={isRunning}
          onPress={() => setReceiptToProcess(receipt)}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('receipts.detail.title')}
      toolbar={!isOnline && (isOwn ? <SyncStatusLine /> : <PlannerOfflineBanner />)}
      footer={(canEdit || canProcess) && buttons}
    >
      {isProcessed && <Banner tone="success" icon={Lock} message={t('receipts.detail.locked')} />}
      <ReceiptSummaryCard receipt={receipt} />
      <PdfCard mediaKey={receipt.pdfPath} />
      <ReceiptFactsCard receipt={receipt} isOwn={isOwn} />
      <MarkProcessedSheet
        receipt={receiptToProcess}
        onClose={() => setReceiptToProcess(null)}
        onConfirm={(seenReceipt) => void processAndLeave(seenReceipt)}
      />
    </Screen>
  );
}
