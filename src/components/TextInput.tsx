import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, type ComponentType, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createStyleHook, useTheme } from '@/theme/useTheme';

export const IsInSheetContext = createContext(false);

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A themed input. A sheet moves above the keyboard only for the sheet library's own input. */
export function TextInput({ style, ...props }: TextInputProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const Input = (
    use(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>;

  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    input: {
      minWidth: 0,
      padding: 0,
      fontSize: 16,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  }),
);
