import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import type { ToneName } from '@/theme/themes';
import { MIN_TOUCH_SIZE, radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { getButtonColors, type ButtonVariant } from './buttonColors';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: ToneName;
  /** `large` has the height of a large Button. */
  size?: 'small' | 'large';
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  tone = variant === 'filled' || variant === 'tinted' ? 'primary' : 'neutral',
  size = 'small',
  isDisabled,
}: IconButtonProps) {
  const { backgroundColor, color } = getButtonColors(useTheme(), variant, tone);

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor }]}
    >
      <Icon size={20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  small: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  large: { width: 50, height: 50 },
});
