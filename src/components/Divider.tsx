import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

export function Divider({ isInset = false }: { isInset?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    divider: { height: 1, backgroundColor: colors.border },
    inset: { marginHorizontal: spacing.lg },
  }),
);
