import Pencil from 'lucide-react-native/icons/pencil';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import { Text } from '@/components/Text';
import type { Vehicle } from '@/domain/schemas/equipment';
import { useIsPlanner } from '@/hooks/useSession';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing, typography } from '@/theme/tokens';

interface VehicleCardProps {
  vehicle: Vehicle;
  lastReadingKm: number;
  onCorrect: () => void;
}

export function VehicleCard({ vehicle, lastReadingKm, onCorrect }: VehicleCardProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isPlanner = useIsPlanner();

  return (
    <RowCard>
      <ListRow
        title={vehicle.name}
        titleStyle={typography.heading}
        subtitle={vehicle.plate}
        leading={<IconSquare icon={Truck} tone="violet" />}
      />
      <View style={styles.odometer}>
        <View accessible>
          <Text variant="caption" color="secondary">
            {t('vehicles.odometer')}
          </Text>
          <Text variant="figure">{t('vehicles.km', { km: formatNumber(lastReadingKm) })}</Text>
        </View>
        {isPlanner && (
          <Button
            label={t('vehicles.correction.action')}
            accessibilityLabel={t('vehicles.correction.title')}
            icon={Pencil}
            variant="tinted"
            size="small"
            onPress={onCorrect}
          />
        )}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  odometer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
