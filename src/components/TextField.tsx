import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';

import { typography } from '@/theme/tokens';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'ref'> {
  variant?: 'text' | 'multiline' | 'decimal' | 'integer';
  size?: 'regular' | 'large';
  prefix?: string;
  trailing?: ReactNode;
  ref?: Ref<{ focus: () => void }>;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  style,
  variant = 'text',
  size = 'regular',
  prefix,
  trailing,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isBlank = inputProps.value === '' && !inputProps.placeholder && !prefix;

  function focusInput(): void {
    inputRef.current?.focus();
  }
  useImperativeHandle(ref, () => ({ focus: focusInput }), []);

  // On iOS, a number pad with these props gets a native toolbar with a Done button.
  const doneBarProps = {
    returnKeyType: 'done',
    inputAccessoryViewButtonLabel: t('common.done'),
  } as const;
  const propsByVariant = {
    text: {},
    multiline: { multiline: true, textAlignVertical: 'top' },
    decimal: { keyboardType: 'decimal-pad', ...doneBarProps },
    integer: { keyboardType: 'number-pad', ...doneBarProps },
  } as const;

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      icon={icon}
      style={style}
      trailing={trailing}
      isFocused={isFocused}
      isLabelLowered={isBlank && !isFocused && (variant === 'text' || variant === 'multiline')}
      touchableProps={{ role: 'none', accessible: false, tabIndex: -1, onPress: focusInput }}
    >
      <View style={styles.line}>
        {prefix ? <Text variant={size === 'large' ? 'figure' : 'rowTitle'}>{prefix}</Text> : null}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={size === 'large' ? 1.4 : 2}
          {...propsByVariant[variant]}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, styles[variant], size === 'large' && styles.large]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  input: { flex: 1, minHeight: 23 },
  text: { fontWeight: '500' },
  multiline: { minHeight: 66, maxHeight: 160, paddingTop: 2 },
  decimal: { fontWeight: '600', fontVariant: ['tabular-nums'] },
  integer: { fontWeight: '600', fontVariant: ['tabular-nums'] },
  large: { fontSize: typography.figure.fontSize, fontWeight: typography.figure.fontWeight },
});
