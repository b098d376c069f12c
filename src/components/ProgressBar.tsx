import { clamp } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/themes';
import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** A fraction; values outside 0 to 1 are clamped. */
  progress: number;
  tone?: ToneName;
}

export function ProgressBar({ label, progress, tone = 'primary' }: ProgressBarProps) {
  const { colors, tones } = useTheme();
  const percentage = Math.round(clamp(progress, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.input }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: tones[tone].color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.pill },
});
