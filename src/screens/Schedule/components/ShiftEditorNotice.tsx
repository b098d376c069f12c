import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import type { Shift } from '@/domain/schemas/shift';
import { useIsOnline } from '@/hooks/useSession';

import type { ShiftConflict } from '../hooks/useShiftActions';

interface ShiftEditorNoticeProps {
  conflict: ShiftConflict | null;
  hasErrors: boolean;
  onLoad: (shift: Shift) => void;
}

/** Shows the most important reason that a save would fail. */
export function ShiftEditorNotice({ conflict, hasErrors, onLoad }: ShiftEditorNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (conflict?.kind === 'cancelled') {
    return (
      <Banner
        tone="danger"
        title={t('schedule.editor.cancelledTitle')}
        message={t('schedule.editor.cancelledMessage')}
      />
    );
  }
  if (conflict?.kind === 'changed') {
    return (
      <Banner
        tone="danger"
        title={t('schedule.editor.changedTitle')}
        message={t('schedule.editor.changedMessage')}
        action={{ label: t('schedule.editor.loadLatest'), onPress: () => onLoad(conflict.latest) }}
      />
    );
  }
  if (hasErrors) return <Banner tone="danger" message={t('schedule.editor.incomplete')} />;
  return isOnline ? null : (
    <Banner tone="warning" icon={CloudOff} message={t('schedule.editor.offline')} />
  );
}
