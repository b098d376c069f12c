import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { useBottomInset } from './useBottomInset';

export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return <View {...props} style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]} />;
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
