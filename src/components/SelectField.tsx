import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';

interface SelectFieldProps extends FieldProps {
  valueText: string | null | undefined;
  placeholder?: string;
  hasChevron?: boolean;
  onPress: () => void;
}

/** A field whose value is chosen in a picker that `onPress` opens. */
export function SelectField({
  valueText,
  placeholder,
  hasChevron = true,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = valueText || (placeholder ?? t('common.choose'));

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame
      {...fieldProps}
      trailing={hasChevron && <ChevronDown size={18} color={colors.textSecondary} />}
      touchableProps={{
        'aria-label': fieldProps.label,
        'aria-valuetext': text,
        accessibilityHint: fieldProps.error,
        onPress: openPicker,
      }}
    >
      <Text variant="rowTitle" color={valueText ? 'text' : 'secondary'} style={styles.value}>
        {text}
      </Text>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { paddingVertical: 1, fontWeight: '500' },
});
