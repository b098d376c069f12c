import { useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { MaxFontScaleContext } from './Text';
import { useToastOffset } from './ToastProvider';
import { useBottomInset } from './useBottomInset';

/** The footer and the keyboard together must leave space for the focused field. */
const MAX_FOOTER_FONT_SCALE = 1.4;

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
      <MaxFontScaleContext value={MAX_FOOTER_FONT_SCALE}>{children}</MaxFontScaleContext>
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
