import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconSquare } from '@/components/IconSquare';
import { Text } from '@/components/Text';
import { useSyncSummary } from '@/components/useSyncSummary';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

export function ConnectionCard() {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { reportError } = useServices();
  const session = useSession();
  const { isConnected, isServerReachable, lastSyncedAt } = useStore(session.store);
  const { text, icon, tone } = useSyncSummary();
  const today = useToday();
  const [isSyncing, setIsSyncing] = useState(false);
  const serverStatus = isServerReachable ? 'online' : 'unreachable';

  async function syncNow(): Promise<void> {
    setIsSyncing(true);
    await session.refresh().catch(reportError);
    setIsSyncing(false);
  }

  return (
    <Card>
      <View style={styles.summary}>
        <IconSquare icon={icon} tone={tone} />
        <Text role="heading" variant="rowTitle" style={styles.fill}>
          {text}
        </Text>
      </View>
      <Divider />
      <Fact
        label={t('sync.connection.label')}
        value={t(`sync.connection.${isConnected ? serverStatus : 'offline'}`)}
      />
      <Fact
        label={t('sync.lastSynced')}
        value={lastSyncedAt === null ? t('sync.neverSynced') : formatTimestamp(lastSyncedAt, today)}
      />
      <Button
        label={t('sync.syncNow')}
        icon={RefreshCw}
        variant="tinted"
        size="small"
        isLoading={isSyncing}
        onPress={() => void syncNow()}
      />
    </Card>
  );
}

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.fact}>
      <Text color="secondary">{label}</Text>
      <Text variant="label" isTabular>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
