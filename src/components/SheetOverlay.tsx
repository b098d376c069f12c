import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

// The library's default parts are accessibility elements with English labels; these are not.

export function SheetScrim({
  style,
  ...props
}: BottomSheetBackdropProps & { onPress: () => void }) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
      // A press keeps the sheet at index 0, so that the owner decides in `onPress` whether it closes.
      pressBehavior={0}
      style={[style, styles.scrim]}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

/** Keeps VoiceOver's focus inside the sheet. */
export function SheetModalContainer({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, overlayShadow }) =>
  StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    background: {
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      // In dark, the shadow does not separate a sheet without a scrim from the card behind it.
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: overlayShadow,
      pointerEvents: 'none',
    },
    handle: { alignItems: 'center', paddingTop: 10, paddingBottom: 6 },
    handleBar: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
    container: { pointerEvents: 'box-none' },
  }),
);
