import { useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { useToastOffset } from './ToastProvider';
import { useBottomInset } from './useBottomInset';

export function ScreenFooter({ children, onLayout }: Pick<ViewProps, 'children' | 'onLayout'>) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [height, setHeight] = useState(0);
  useToastOffset(height);

  return (
    <View
      onLayout={(event) => {
        setHeight(event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
      style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
    >
      {children}
    </View>
  );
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
