import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { MissingDocumentScreen } from '@/components/MissingDocumentScreen';
import { OpenDamageSection } from '@/components/OpenDamageSection';
import { PendingChangesBanner } from '@/components/PendingChangesBanner';
import { RowCard } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { SyncStatusLine } from '@/components/SyncStatusLine';
import { useDocument } from '@/hooks/useDocument';
import { useIsOnline, useSession } from '@/hooks/useSession';
import { typography } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';

import { StockCard } from './components/StockCard';

export function ItemDetailScreen({ route, navigation }: ScreenProps<'ItemDetail'>) {
  const { t } = useTranslation();
  const { refresh } = useSession();
  const isOnline = useIsOnline();
  const { document: item, status } = useDocument('items', route.params.itemId);

  if (item === null) {
    return <MissingDocumentScreen title={t('warehouse.item.title')} status={status} />;
  }

  return (
    <Screen
      title={t('warehouse.item.title')}
      toolbar={!isOnline && <SyncStatusLine />}
      onRefresh={refresh}
      footer={
        <Button
          label={t('damage.reportDamage')}
          icon={Camera}
          onPress={() => navigation.navigate('DamageReportForm', { itemId: item.id })}
        />
      }
    >
      <PendingChangesBanner />
      <RowCard>
        <ListRow
          title={item.name}
          titleStyle={typography.heading}
          subtitle={item.code}
          leading={<IconSquare icon={Package} tone="warning" />}
        />
        <ListRow
          title={item.location || t('warehouse.item.noLocation')}
          subtitle={t('warehouse.item.location')}
          leading={<IconSquare icon={MapPin} />}
        />
      </RowCard>
      <StockCard item={item} />
      <OpenDamageSection
        subject={{ itemId: item.id, vehicleId: null }}
        title={t('warehouse.item.openDamage')}
        emptyMessage={t('warehouse.item.noDamage')}
      />
    </Screen>
  );
}
