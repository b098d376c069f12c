import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createStyleHook, useTheme } from '@/theme/useTheme';

import { Button } from './Button';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps {
  message: string;
  tone: 'success' | 'danger';
  onUndo?: () => void;
}

export function Toast({ message, tone, onUndo }: ToastProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const Icon = tone === 'danger' ? CircleAlert : CircleCheck;
  useAnnouncement(message);

  return (
    <View style={styles.toast}>
      <Icon size={20} color={tones[tone].color} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Button
          label={t('common.undo')}
          variant="tinted"
          size="small"
          onPress={onUndo}
          style={styles.undo}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, overlayShadow }) =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 56,
      marginHorizontal: spacing.lg,
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
      paddingVertical: 6,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
      boxShadow: overlayShadow,
    },
    message: { flex: 1, paddingVertical: spacing.xs },
    undo: { maxWidth: '55%' },
  }),
);
