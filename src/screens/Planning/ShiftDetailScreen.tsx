import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { ClockButton } from '@/components/ClockButton';
import { IconButton } from '@/components/IconButton';
import { NotFoundState } from '@/components/NotFoundState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { canClockShift } from '@/domain/shifts/upcomingShifts';
import { useDocument } from '@/hooks/useDocument';
import { useMarkShiftSeen } from '@/hooks/useMarkShiftSeen';
import { useNow } from '@/hooks/useNow';
import { useIsPlanner, useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/navigation';

import { ShiftLinksCard } from './components/ShiftLinksCard';
import { ShiftLocationSection } from './components/ShiftLocationSection';
import { ShiftOverviewCard } from './components/ShiftOverviewCard';
import { TextSection } from './components/TextSection';

export function ShiftDetailScreen({ route, navigation }: ScreenProps<'ShiftDetail'>) {
  const { shiftId } = route.params;
  const { t } = useTranslation();
  const { userId, refresh } = useSession();
  const isPlanner = useIsPlanner();
  const { document: shift, status } = useDocument('shifts', shiftId);
  const now = useNow();
  useMarkShiftSeen(shiftId);

  if (shift === null) {
    return (
      <Screen title={t('planning.shift.title')}>
        <QueryState status={status} onRetry={refresh}>
          <NotFoundState
            title={t('planning.shift.notFoundTitle')}
            message={t('planning.shift.notFoundMessage')}
          />
        </QueryState>
      </Screen>
    );
  }

  const isOwn = shift.userId === userId;
  return (
    <Screen
      title={t('planning.shift.title')}
      onRefresh={refresh}
      footer={isOwn && canClockShift(shift, now) && <ClockButton shift={shift} />}
      action={
        isPlanner && (
          <IconButton
            icon={Pencil}
            label={t('planning.shift.edit')}
            onPress={() => navigation.navigate('ShiftEditor', { shiftId })}
          />
        )
      }
    >
      <ShiftOverviewCard shift={shift} isOwn={isOwn} now={now} />
      <ShiftLinksCard shift={shift} isOwn={isOwn} />
      <ShiftLocationSection shift={shift} />
      <TextSection title={t('planning.shift.notes')} text={shift.notes} />
    </Screen>
  );
}
