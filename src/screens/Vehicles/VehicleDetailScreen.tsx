import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { MissingDocumentScreen } from '@/components/MissingDocumentScreen';
import { OpenDamageSection } from '@/components/OpenDamageSection';
import { PendingChangesBanner } from '@/components/PendingChangesBanner';
import { Screen } from '@/components/Screen';
import { SyncStatusLine } from '@/components/SyncStatusLine';
import { getLastReadingKm } from '@/domain/vehicles/odometer';
import { useDocument } from '@/hooks/useDocument';
import { useIsOnline, useSession } from '@/hooks/useSession';
import { spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';

import { CorrectOdometerSheet } from './components/CorrectOdometerSheet';
import { LogOdometerSheet } from './components/LogOdometerSheet';
import { RecentReadings } from './components/RecentReadings';
import { VehicleCard } from './components/VehicleCard';
import { useOdometerLogs } from './hooks/useOdometerLogs';

export function VehicleDetailScreen({ route, navigation }: ScreenProps<'VehicleDetail'>) {
  const { vehicleId } = route.params;
  const { t } = useTranslation();
  const { refresh } = useSession();
  const isOnline = useIsOnline();
  const { document: vehicle, status } = useDocument('vehicles', vehicleId);
  const { logs, status: logStatus } = useOdometerLogs(vehicleId);
  const [openSheet, setOpenSheet] = useState<'reading' | 'correction' | null>(null);

  if (vehicle === null) {
    return <MissingDocumentScreen title={t('vehicles.vehicle')} status={status} />;
  }

  const lastReadingKm = getLastReadingKm(vehicle, logs);
  const sheetProps = { vehicle, lastReadingKm, onClose: () => setOpenSheet(null) };

  return (
    <Screen
      title={t('vehicles.vehicle')}
      toolbar={!isOnline && <SyncStatusLine />}
      onRefresh={refresh}
      footer={
        <View style={styles.actions}>
          <Button
            label={t('damage.reportDefect')}
            variant="tinted"
            style={styles.action}
            onPress={() => navigation.navigate('DamageReportForm', { vehicleId })}
          />
          <Button
            label={t('vehicles.reading.title')}
            style={styles.action}
            onPress={() => setOpenSheet('reading')}
          />
        </View>
      }
    >
      <PendingChangesBanner />
      <VehicleCard
        vehicle={vehicle}
        lastReadingKm={lastReadingKm}
        onCorrect={() => setOpenSheet('correction')}
      />
      <OpenDamageSection
        subject={{ itemId: null, vehicleId }}
        title={t('vehicles.openDefects')}
        emptyMessage={t('vehicles.noDefects')}
      />
      <RecentReadings logs={logs} status={logStatus} />
      {openSheet === 'reading' && <LogOdometerSheet {...sheetProps} />}
      {openSheet === 'correction' && <CorrectOdometerSheet {...sheetProps} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
