import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { createStyleHook } from '@/theme/useTheme';

import { CheckMark } from './CheckMark';
import { ListRow } from './ListRow';

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  trailing?: ReactNode;
  isDisabled?: boolean;
}

/** A checklist row. The whole row is the touch target, and a checked label is struck through. */
export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  trailing,
  isDisabled,
}: CheckboxProps) {
  const styles = useStyles();
  const { system } = useServices();

  function toggleChecked(): void {
    system.playHaptic(isChecked ? 'selection' : 'success');
    onChange(!isChecked);
  }

  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      title={label}
      titleStyle={[styles.label, isChecked && styles.checkedLabel]}
      subtitle={description}
      leading={<CheckMark isChecked={isChecked} tone="success" />}
      trailing={trailing}
      hasChevron={false}
      isDisabled={isDisabled}
      onPress={toggleChecked}
    />
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    label: { fontWeight: '500' },
    checkedLabel: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  }),
);
