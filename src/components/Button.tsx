import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ToneName } from '@/theme/themes';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { getButtonColors, type ButtonVariant } from './buttonColors';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: ToneName;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  size = 'large',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { backgroundColor, color } = getButtonColors(useTheme(), variant, tone);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      {isLoading ? <ActivityIndicator color={color} /> : Icon && <Icon size={18} color={color} />}
      <Text
        variant={size === 'large' ? 'rowTitle' : 'label'}
        align="center"
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  large: { minHeight: 50, gap: spacing.sm },
  small: { minHeight: MIN_TOUCH_SIZE, gap: 6 },
  label: { flexShrink: 1 },
});
