import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useLinkActions } from '@/components/useLinkActions';

interface CameraDeniedSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  onImport: () => void;
}

export function CameraDeniedSheet({ isOpen, onClose, onImport }: CameraDeniedSheetProps) {
  const { t } = useTranslation();
  const { openSettings } = useLinkActions();

  function leaveForSettings(): void {
    onClose();
    openSettings();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('common.cameraDenied.title')}>
      <Text color="secondary">{t('receipts.capture.denied')}</Text>
      <Button label={t('common.openSettings')} onPress={leaveForSettings} />
      <Button label={t('receipts.capture.import')} variant="tinted" onPress={onImport} />
    </Sheet>
  );
}
