import Truck from 'lucide-react-native/icons/truck';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { NoResultsState } from '@/components/NoResultsState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SyncStatusLine } from '@/components/SyncStatusLine';
import type { Vehicle } from '@/domain/schemas/equipment';
import { searchVehicles } from '@/domain/vehicles/vehicleSearch';
import { useSessionQuery } from '@/hooks/useQuery';
import { useIsOnline, useSession } from '@/hooks/useSession';

import { VehicleRow } from './components/VehicleRow';

function renderVehicle(vehicle: Vehicle): ReactElement {
  return <VehicleRow vehicle={vehicle} />;
}

export function VehiclesScreen() {
  const { t } = useTranslation();
  const { refresh } = useSession();
  const isOnline = useIsOnline();
  const { documents: vehicles, status } = useSessionQuery('vehicles');
  const [query, setQuery] = useState('');
  const sections = useMemo(
    () => [{ key: 'vehicles', items: searchVehicles(vehicles, query) }],
    [vehicles, query],
  );

  return (
    <Screen
      title={t('vehicles.title')}
      body="fixed"
      toolbar={
        <>
          {!isOnline && <SyncStatusLine />}
          <SearchField label={t('vehicles.search')} value={query} onChangeText={setQuery} />
        </>
      }
    >
      <CardList
        sections={sections}
        renderItem={renderVehicle}
        onRefresh={refresh}
        scrollResetKey={query}
        empty={
          <QueryState status={status} onRetry={refresh}>
            {vehicles.length > 0 ? (
              <NoResultsState onClear={() => setQuery('')} />
            ) : (
              <EmptyState
                icon={Truck}
                tone="violet"
                title={t('vehicles.empty.title')}
                message={t('vehicles.empty.message')}
              />
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}
