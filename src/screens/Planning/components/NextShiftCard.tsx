import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HardHat from 'lucide-react-native/icons/hard-hat';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ClockButton } from '@/components/ClockButton';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { toLocalDate } from '@/domain/dates';
import type { Shift } from '@/domain/schemas/shift';
import { canClockShift } from '@/domain/shifts/upcomingShifts';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

import { useOpenInMaps } from '../hooks/useOpenInMaps';
import { useShiftCallsheet } from '../hooks/useShiftCallsheet';
import { IconLine } from './IconLine';
import { ShiftSummary } from './ShiftSummary';

export function NextShiftCard({ shift, now }: { shift: Shift; now: number }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const navigation = useNavigation();
  const openInMaps = useOpenInMaps(shift);
  const { callsheet } = useShiftCallsheet(shift);
  const canClock = canClockShift(shift, now);
  const day = formatRelativeDay(toLocalDate(shift.start), toLocalDate(now));
  const caption =
    shift.start <= now ? t('planning.currentShift') : `${t('planning.nextShift')} · ${day}`;

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}>
        <ShiftSummary shift={shift} now={now} caption={caption}>
          <IconLine icon={HardHat} text={shift.role} />
          <IconLine icon={MapPin} text={shift.locationName || shift.address} />
        </ShiftSummary>
      </Touchable>
      <View style={styles.actions}>
        {canClock && <ClockButton shift={shift} style={styles.mainAction} />}
        {!canClock && openInMaps && (
          <Button
            icon={Navigation}
            label={t('planning.openInMaps')}
            variant="tinted"
            onPress={openInMaps}
            style={styles.mainAction}
          />
        )}
        {canClock && openInMaps && (
          <IconButton
            icon={Navigation}
            label={t('planning.openInMaps')}
            variant="tinted"
            size="large"
            onPress={openInMaps}
          />
        )}
        {callsheet && (
          <IconButton
            icon={ClipboardList}
            label={t('planning.callsheet.title')}
            variant="tinted"
            size="large"
            onPress={() => navigation.navigate('Callsheet', { callsheetId: callsheet.id })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  mainAction: { flexGrow: 1 },
});
