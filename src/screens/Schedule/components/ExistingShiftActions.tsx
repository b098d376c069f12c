import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import { toLocalDate } from '@/domain/dates';
import type { Shift } from '@/domain/schemas/shift';
import { usePersonName } from '@/hooks/usePersonName';
import { useFormatters } from '@/i18n/useFormatters';

interface ExistingShiftActionsProps {
  shift: Shift;
  isDisabled: boolean;
  onDuplicate: () => void;
  onCancel: () => void;
}

export function ExistingShiftActions({
  shift,
  isDisabled,
  onDuplicate,
  onCancel,
}: ExistingShiftActionsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const name = usePersonName(shift.userId);

  return (
    <>
      <RowCard>
        <ListRow
          title={t('schedule.editor.duplicate')}
          leading={<IconSquare icon={Copy} />}
          isDisabled={isDisabled}
          onPress={onDuplicate}
        />
        <ListRow
          title={t('schedule.cancel.action')}
          leading={<IconSquare icon={CalendarX} tone="danger" />}
          hasChevron={false}
          isDisabled={isDisabled}
          onPress={() => setIsConfirmOpen(true)}
        />
      </RowCard>
      <ConfirmSheet
        isDestructive
        isOpen={isConfirmOpen}
        onClose={() => setIsConfirmOpen(false)}
        title={t('schedule.cancel.title')}
        message={t('schedule.cancel.message', { name, date: formatDate(toLocalDate(shift.start)) })}
        confirmLabel={t('schedule.cancel.action')}
        cancelLabel={t('schedule.cancel.keep')}
        onConfirm={onCancel}
      />
    </>
  );
}
