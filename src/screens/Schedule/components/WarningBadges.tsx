import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import Moon from 'lucide-react-native/icons/moon';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import type { ShiftWarning } from '@/domain/schedule/warnings';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

const BADGE_PROPS = {
  doubleBooking: { tone: 'danger', icon: Layers },
  unavailable: { tone: 'danger', icon: TriangleAlert },
  leave: { tone: 'danger', icon: TreePalm },
  leaveRequested: { tone: 'warning', icon: TreePalm },
  partlyAvailable: { tone: 'warning', icon: Clock },
  shortRest: { tone: 'warning', icon: Moon },
  longDuty: { tone: 'warning', icon: Hourglass },
  longWeek: { tone: 'warning', icon: CalendarClock },
} as const;

export function WarningBadges({ warnings = [] }: { warnings?: readonly ShiftWarning[] }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  if (warnings.length === 0) return null;

  function getLabel(warning: ShiftWarning): string {
    if ('minutes' in warning) {
      return t(`schedule.warnings.${warning.kind}`, { duration: formatDuration(warning.minutes) });
    }
    if (warning.kind !== 'partlyAvailable') return t(`schedule.warnings.${warning.kind}`);
    return t('schedule.warnings.partlyAvailable', { from: warning.from, to: warning.to });
  }

  return (
    <View style={styles.badges}>
      {warnings.map((warning) => (
        <Badge key={warning.kind} label={getLabel(warning)} {...BADGE_PROPS[warning.kind]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
});
