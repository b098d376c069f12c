import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconSquare } from '@/components/IconSquare';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { calculateOvertimeMinutes, listContracts, MINUTES_PER_HOUR } from '@/domain/hours/totals';
import { calculateRemainingLeaveHours } from '@/domain/leave/balance';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useSessionQuery } from '@/hooks/useQuery';
import { useUser } from '@/hooks/useSession';
import { useFormatters } from '@/i18n/useFormatters';
import type { ToneName } from '@/theme/themes';
import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

export function BalanceCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const entries = useSessionQuery('timeEntries');
  const leaveRequests = useSessionQuery('leaveRequests');
  const overtimeMinutes = useMemo(
    () => calculateOvertimeMinutes(entries.documents, listContracts(user)),
    [entries.documents, user],
  );
  const leaveMinutes =
    calculateRemainingLeaveHours(user, leaveRequests.documents) * MINUTES_PER_HOUR;

  const hasBalance = user.contractHoursPerWeek > 0 || overtimeMinutes > 0 || leaveMinutes !== 0;
  if (!hasBalance) return null;

  return (
    <Card style={styles.card}>
      <Balance
        label={t('hours.balance.overtime')}
        minutes={entries.status === 'ready' ? overtimeMinutes : null}
        icon={TrendingUp}
        tone="success"
        screen="Overtime"
      />
      <View style={styles.divider} />
      <Balance
        label={t('hours.balance.leave')}
        minutes={leaveRequests.status === 'ready' ? leaveMinutes : null}
        icon={TreePalm}
        tone="violet"
        screen="LeaveRequests"
      />
    </Card>
  );
}

interface BalanceProps {
  label: string;
  /** Null while the data is not on the phone. */
  minutes: number | null;
  icon: LucideIcon;
  tone: ToneName;
  screen: 'Overtime' | 'LeaveRequests';
}

const Balance = memo(function Balance({ label, minutes, icon, tone, screen }: BalanceProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { formatDuration } = useFormatters();
  const isNarrow = useIsNarrowWindow();

  return (
    <Touchable onPress={() => navigation.navigate(screen)} style={styles.balance}>
      {!isNarrow && <IconSquare icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text variant="heading" isTabular maxFontSizeMultiplier={1.4} style={styles.figure}>
          {minutes === null ? '–' : formatDuration(minutes)}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', gap: 0, padding: 0 },
    balance: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingVertical: 14,
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
    },
    divider: { width: 1, marginVertical: 14, backgroundColor: colors.border },
    texts: { flex: 1 },
    figure: { fontWeight: '700' },
  }),
);
