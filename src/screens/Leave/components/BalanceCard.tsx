import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconSquare } from '@/components/IconSquare';
import { Text } from '@/components/Text';
import { calculateRemainingLeaveHours } from '@/domain/leave/balance';
import { calculatePendingLeaveHours } from '@/domain/leave/leaveRequests';
import type { LeaveRequest } from '@/domain/schemas/request';
import { useUser } from '@/hooks/useSession';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

import { BalanceLine } from './BalanceLine';

export function BalanceCard({ requests }: { requests: readonly LeaveRequest[] }) {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const remainingHours = calculateRemainingLeaveHours(useUser(), requests);
  const pendingHours = calculatePendingLeaveHours(requests);

  return (
    <Card>
      <View accessible style={styles.balance}>
        <View style={styles.texts}>
          <Text variant="caption" color="secondary">
            {t('leave.remaining')}
          </Text>
          <Text variant="figure" color={remainingHours < 0 ? 'danger' : 'text'}>
            {formatHours(remainingHours)}
          </Text>
        </View>
        <IconSquare icon={TreePalm} tone="violet" />
      </View>
      {pendingHours > 0 && (
        <>
          <Divider />
          <BalanceLine label={t('leave.pendingRequests')} hours={pendingHours} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  balance: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
