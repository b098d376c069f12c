import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { stageColors } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  leading?: ReactNode;
  isDisabled?: boolean;
}

/** The row is the control; the native switch only displays `value`. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  leading,
  isDisabled,
}: SwitchRowProps) {
  const { colors, tones } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      title={label}
      subtitle={description}
      leading={!isLargeText && leading}
      hasChevron={false}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={stageColors.lens}
            trackColor={{ true: tones.primary.color, false: colors.textSecondary }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
