import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/theme/useTheme';

/** Returns a pull-to-refresh control that spins until the promise of `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const services = useServices();
  const { colors, tones } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textSecondary}
      colors={[tones.primary.color]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh()
          .catch((error: unknown) => services.reportError(error))
          .finally(() => setIsRefreshing(false));
      }}
    />
  );
}
