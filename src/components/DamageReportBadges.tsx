import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DamageReport } from '@/domain/schemas/equipment';
import { useIsPending } from '@/hooks/useMutations';
import { spacing } from '@/theme/tokens';

import { Badge } from './Badge';
import { PendingBadge } from './PendingBadge';
import { SEVERITY_STYLES } from './severityStyles';

export function DamageReportBadges({ report }: { report: DamageReport }) {
  const { t } = useTranslation();
  const isPending = useIsPending('damageReports', report.id);

  return (
    <View style={styles.badges}>
      <Badge
        label={t(`damage.severityBadges.${report.severity}`)}
        {...SEVERITY_STYLES[report.severity]}
      />
      {report.resolvedAt !== null && (
        <Badge label={t('damage.resolved')} tone="success" icon={Check} />
      )}
      {isPending && <PendingBadge />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
});
