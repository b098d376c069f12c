import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { ClockButton } from '@/components/ClockButton';
import { IconButton } from '@/components/IconButton';
import { MissingDocumentScreen } from '@/components/MissingDocumentScreen';
import { Screen } from '@/components/Screen';
import { isAboutShift } from '@/domain/notifications/unread';
import { canClockShift } from '@/domain/shifts/upcomingShifts';
import { useDocument } from '@/hooks/useDocument';
import { useMarkReadOnFocus } from '@/hooks/useMarkReadOnFocus';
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
  useMarkReadOnFocus((notification) => isAboutShift(notification, shiftId));

  if (shift === null) {
    return (
      <MissingDocumentScreen
        title={t('planning.shift.title')}
        status={status}
        notFoundTitle={t('planning.shift.notFoundTitle')}
        notFoundMessage={t('planning.shift.notFoundMessage')}
      />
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
      <ShiftLocationSection shift={shift} />
      <ShiftLinksCard shift={shift} isOwn={isOwn} />
      <TextSection title={t('planning.shift.notes')} text={shift.notes} />
    </Screen>
  );
}
