import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { getButtonColors } from './buttonColors';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Shows that the chip opens a list of choices. */
  hasMenu?: boolean;
}

export function FilterChip({
  label,
  onPress,
  isSelected = false,
  hasMenu = false,
}: FilterChipProps) {
  const theme = useTheme();
  const { backgroundColor, color } = isSelected
    ? getButtonColors(theme, 'filled', 'primary')
    : getButtonColors(theme, 'surface', 'neutral');

  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor }]}
    >
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
      {hasMenu && <ChevronDown size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
