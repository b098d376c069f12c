import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useServices } from '@/hooks/useServices';
import { createStyleHook } from '@/theme/useTheme';

import { CheckMark } from './CheckMark';
import { ListRow } from './ListRow';

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Beside the label, or below it in a narrow window. */
  badge?: ReactNode;
  isDisabled?: boolean;
}

/** A checklist row. The whole row is the touch target, and a checked label is struck through. */
export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  badge,
  isDisabled,
}: CheckboxProps) {
  const styles = useStyles();
  const { system } = useServices();
  const isNarrow = useIsNarrowWindow();

  function toggleChecked(): void {
    system.playHaptic(isChecked ? 'selection' : 'success');
    onChange(!isChecked);
  }

  return (
    <ListRow
      accessible
      role="checkbox"
      aria-disabled={isDisabled}
      aria-checked={isChecked}
      title={label}
      titleStyle={[styles.label, isChecked && styles.checkedLabel]}
      subtitle={description}
      leading={
        <View style={isDisabled && styles.disabledMark}>
          <CheckMark isChecked={isChecked} tone="success" />
        </View>
      }
      trailing={!isNarrow && badge}
      hasChevron={false}
      onPress={isDisabled ? undefined : toggleChecked}
    >
      {isNarrow && badge}
    </ListRow>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    // Only the mark fades, so that the text keeps its contrast.
    disabledMark: { opacity: 0.4 },
    label: { fontWeight: '500' },
    checkedLabel: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  }),
);
