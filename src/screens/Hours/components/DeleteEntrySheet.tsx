import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showUndoToast } from '@/components/toasts';
import { useLocalWrite } from '@/components/useLocalWrite';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useSession } from '@/hooks/useSession';

import { useEntrySummary } from '../hooks/useEntrySummary';

interface DeleteEntrySheetProps {
  entry: TimeEntry;
  isOpen: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteEntrySheet({ entry, isOpen, onClose, onDeleted }: DeleteEntrySheetProps) {
  const { t } = useTranslation();
  const { queue } = useSession();
  const runWrite = useLocalWrite();
  const summary = useEntrySummary(entry);

  async function deleteEntry(): Promise<void> {
    const deleted = await queue.save('timeEntries', { ...entry, deleted: true }, entry);
    showUndoToast(t('hours.deletion.done'), () =>
      runWrite(() => queue.save('timeEntries', { ...deleted, deleted: false }, deleted)),
    );
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('hours.deletion.title')}
      message={summary}
      confirmLabel={t('hours.deletion.action')}
      isDestructive
      onConfirm={() => runWrite(deleteEntry)}
    />
  );
}
