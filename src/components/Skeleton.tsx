import { range } from 'es-toolkit/math';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** Placeholder rows for a first load. Reanimated skips the pulse under Reduce Motion. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(0.45);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Card accessible aria-busy aria-label={t('common.loading')}>
      <Animated.View style={[styles.rows, pulseStyle]}>
        {range(rowCount).map((index) => (
          <View key={index} style={styles.row}>
            <View style={styles.square} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: index % 2 === 0 ? '70%' : '55%' }]} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
        ))}
      </Animated.View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    rows: { gap: spacing.xl },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    square: {
      width: 40,
      height: 40,
      borderRadius: radius.iconSquare,
      backgroundColor: colors.border,
    },
    lines: { flex: 1, gap: spacing.sm },
    line: { height: 13, borderRadius: radius.pill, backgroundColor: colors.border },
    shortLine: { width: '40%', height: 10 },
  }),
);
