import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SyncStatusLine } from '@/components/SyncStatusLine';
import { getLastPaymentMethod } from '@/domain/receipts/receiptLists';
import { useSessionQuery } from '@/hooks/useQuery';

import { CameraDeniedSheet } from './components/CameraDeniedSheet';
import { ImportSheet } from './components/ImportSheet';
import { OwnReceiptList } from './components/OwnReceiptList';
import { ReadingState } from './components/ReadingState';
import { useReceiptCapture } from './hooks/useReceiptCapture';

export function ReceiptsScreen() {
  const { t } = useTranslation();
  const { documents: receipts } = useSessionQuery('receipts');
  const [openSheet, setOpenSheet] = useState<'import' | 'cameraDenied' | null>(null);
  const { isReading, captureReceipt } = useReceiptCapture(getLastPaymentMethod(receipts), () =>
    setOpenSheet('cameraDenied'),
  );

  function scanReceipt(): void {
    void captureReceipt('scanner');
  }

  return (
    <Screen
      variant="tab"
      title={t('common.tabs.receipts')}
      subtitle={<SyncStatusLine />}
      body={isReading ? 'scroll' : 'fixed'}
      action={
        <>
          <IconButton
            icon={FileUp}
            label={t('receipts.capture.import')}
            tone="primary"
            isDisabled={isReading}
            onPress={() => setOpenSheet('import')}
          />
          <IconButton
            icon={Plus}
            label={t('receipts.add')}
            variant="filled"
            isDisabled={isReading}
            onPress={scanReceipt}
          />
        </>
      }
    >
      {isReading ? <ReadingState /> : <OwnReceiptList onScan={scanReceipt} />}
      <ImportSheet
        isOpen={openSheet === 'import'}
        onClose={() => setOpenSheet(null)}
        onSelect={(source) => void captureReceipt(source)}
      />
      <CameraDeniedSheet
        isOpen={openSheet === 'cameraDenied'}
        onClose={() => setOpenSheet(null)}
        onImport={() => setOpenSheet('import')}
      />
    </Screen>
  );
}
