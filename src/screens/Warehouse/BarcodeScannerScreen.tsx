import Search from 'lucide-react-native/icons/search';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CameraViewfinder } from '@/components/CameraViewfinder';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { findItemsByBarcode } from '@/domain/warehouse/itemSearch';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';

import { ScanOverlay } from './components/ScanOverlay';
import { useItemIndex } from './hooks/useItemIndex';

/** A QR code can hold thousands of characters. */
const MAX_DISPLAYED_CODE_LENGTH = 40;

export function BarcodeScannerScreen({ navigation }: ScreenProps<'BarcodeScanner'>) {
  const { t } = useTranslation();
  const { system } = useServices();
  const { refresh } = useSession();
  const { index, status } = useItemIndex();
  const [error, setError] = useState<string | null>(null);
  // The camera reports each visible barcode on every frame, also during the screen's exit.
  const lastBarcodeRef = useRef<string | null>(null);
  const hasOpenedItemRef = useRef(false);

  function openScannedItem(barcode: string): void {
    if (hasOpenedItemRef.current || barcode === lastBarcodeRef.current) return;
    lastBarcodeRef.current = barcode;

    const [item, ...otherItems] = findItemsByBarcode(index, barcode);
    if (item === undefined || otherItems.length > 0) {
      const code =
        barcode.length > MAX_DISPLAYED_CODE_LENGTH
          ? `${barcode.slice(0, MAX_DISPLAYED_CODE_LENGTH)}…`
          : barcode;
      setError(
        t(item ? 'warehouse.scanner.ambiguousCode' : 'warehouse.scanner.unknownCode', { code }),
      );
      return;
    }
    hasOpenedItemRef.current = true;
    system.playHaptic('success');
    navigation.popTo('Tabs', {
      screen: 'MoreTab',
      params: { screen: 'ItemDetail', params: { itemId: item.id } },
    });
  }

  return (
    <Screen
      title={t('warehouse.scanner.title')}
      body="fixed"
      footer={
        <Button
          label={t('warehouse.scanner.searchInstead')}
          icon={Search}
          variant="tinted"
          onPress={navigation.goBack}
        />
      }
    >
      <View style={styles.body}>
        <QueryState status={status} onRetry={refresh}>
          <CameraViewfinder
            deniedMessage={t('warehouse.scanner.denied')}
            onBarcode={openScannedItem}
          >
            <ScanOverlay error={error} />
          </CameraViewfinder>
        </QueryState>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
