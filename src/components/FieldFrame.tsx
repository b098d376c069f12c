import { clamp } from 'es-toolkit/math';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createStyleHook, useTheme } from '@/theme/useTheme';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOWERED_LABEL_OFFSET = 11;

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the field while it has no `error`. */
  hint?: string;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  /** Shows the label in the place of the empty value. */
  isLabelLowered?: boolean;
  trailing?: ReactNode;
  touchableProps: TouchableProps;
  children: ReactNode;
}

/** The box, label and error that all form fields share. */
export function FieldFrame({
  label,
  error,
  hint,
  icon: Icon,
  style,
  isFocused,
  isLabelLowered,
  trailing,
  touchableProps,
  children,
}: FieldFrameProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const loweredLabelStyle = [
    styles.loweredLabel,
    { top: LOWERED_LABEL_OFFSET * clamp(fontScale, 1, 2) },
  ];

  return (
    <View style={[styles.field, style]}>
      <Touchable
        {...touchableProps}
        style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      >
        {Icon && <Icon size={20} color={colors.textSecondary} />}
        <View style={styles.content}>
          <Text
            variant="caption"
            color="secondary"
            importantForAccessibility="no"
            numberOfLines={isLabelLowered ? 1 : undefined}
            style={[styles.label, isLabelLowered && loweredLabelStyle]}
          >
            {label}
          </Text>
          {children}
        </View>
        {trailing}
      </Touchable>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="secondary" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: 56,
      paddingHorizontal: spacing.md,
      borderWidth: 1.5,
      borderColor: colors.input,
      borderRadius: radius.input,
      backgroundColor: colors.input,
    },
    focused: { borderColor: tones.primary.color },
    invalid: { borderColor: tones.danger.color },
    content: { flex: 1, paddingVertical: 7 },
    label: { fontSize: 12, lineHeight: 16 },
    loweredLabel: { marginVertical: -2, fontSize: 16, lineHeight: 20, fontWeight: '400' },
    hint: { paddingHorizontal: spacing.xs },
  }),
);
