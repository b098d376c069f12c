import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onDiscard: () => void;
}

export function DiscardSheet({ isOpen, onClose, onDiscard }: DiscardSheetProps) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
    />
  );
}
