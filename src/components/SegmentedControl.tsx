import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { ToneName } from '@/theme/themes';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon; tone?: ToneName }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Use `input` on a card or in a sheet. */
  background?: 'surface' | 'input';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  background = 'surface',
}: SegmentedControlProps<Value>) {
  const { colors, tones } = useTheme();
  const { system } = useServices();

  function selectValue(nextValue: Value): void {
    system.playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[background] }]}
    >
      {options.map(({ icon: Icon, tone = 'primary', ...option }) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.onTone : colors.textSecondary;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: tones[tone].color }]}
          >
            {Icon && <Icon size={16} color={color} />}
            <Text
              variant="label"
              align="center"
              maxFontSizeMultiplier={1.4}
              style={[styles.label, { color }]}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: MIN_TOUCH_SIZE / 2 + 3 },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
