import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

import { Backdrop } from './Backdrop';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends ScreenHeaderProps {
  /** `scroll` pads, spaces and scrolls the children; `fixed` leaves that to them, as CardList needs. */
  body?: 'scroll' | 'fixed';
  /** Pinned between the header and the body, such as a search field or filters. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** Pull to refresh for a `scroll` body. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  body = 'scroll',
  toolbar,
  footer,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = spacing.xl + (footer ? 0 : bottomInset);

  return (
    <View style={[styles.fill, { paddingTop: insets.top }]}>
      <Backdrop />
      <ScreenHeader {...headerProps} />
      {toolbar ? <View style={[styles.content, styles.toolbar]}>{toolbar}</View> : null}
      {body === 'scroll' ? (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  toolbar: { paddingBottom: spacing.md },
});
