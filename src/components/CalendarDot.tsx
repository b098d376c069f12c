import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme/tokens';

/** Marks a shift in a CalendarDay. */
export function CalendarDot({ color }: { color: string }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: radius.pill },
});
