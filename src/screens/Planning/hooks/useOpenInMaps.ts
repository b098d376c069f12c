import { Platform } from 'react-native';

import { useLinkActions } from '@/components/useLinkActions';
import type { Shift } from '@/domain/schemas/shift';
import { createMapsUrl } from '@/domain/shifts/mapsUrl';

/** Returns a function that opens the shift's location in the maps app, or null without a location. */
export function useOpenInMaps(shift: Shift): (() => void) | null {
  const { openUrl } = useLinkActions();
  const url = createMapsUrl(shift, Platform.OS === 'android' ? 'android' : 'ios');
  return url === null ? null : () => openUrl(url);
}
