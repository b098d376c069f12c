import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { SEVERITY_STYLES } from '@/components/severityStyles';
import { listSubjectReports } from '@/domain/damage/damageReports';
import type { Vehicle } from '@/domain/schemas/equipment';
import { getLastReadingKm } from '@/domain/vehicles/odometer';
import { useSessionQuery } from '@/hooks/useQuery';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

import { useOdometerLogs } from '../hooks/useOdometerLogs';

export function VehicleRow({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const km = formatNumber(getLastReadingKm(vehicle, useOdometerLogs(vehicle.id).logs));
  const { documents: reports } = useSessionQuery('damageReports');
  const defects = listSubjectReports(reports, { itemId: null, vehicleId: vehicle.id });
  const [worstDefect] = defects;

  return (
    <ListRow
      title={vehicle.name}
      subtitle={`${vehicle.plate} · ${t('vehicles.km', { km })}`}
      leading={<IconSquare icon={Truck} tone="violet" />}
      onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
    >
      {worstDefect && (
        <Badge
          label={t('vehicles.defectCount', { count: defects.length })}
          {...SEVERITY_STYLES[worstDefect.severity]}
          style={styles.badge}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: { paddingTop: spacing.xs },
});
