import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ToneName } from '@/theme/themes';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { getButtonColors } from './buttonColors';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: ToneName;
  icon?: LucideIcon;
  variant?: 'tinted' | 'filled';
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'primary',
  icon: Icon,
  variant = 'tinted',
  style,
}: BadgeProps) {
  const { backgroundColor, color } = getButtonColors(useTheme(), variant, tone);

  // The outer row keeps the badge at its content's width inside a column.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, { backgroundColor }]}>
        {Icon && <Icon size={13} color={color} strokeWidth={2.25} />}
        <Text variant="small" maxFontSizeMultiplier={1.5} style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radius.iconSquare,
  },
  label: { flexShrink: 1 },
});
