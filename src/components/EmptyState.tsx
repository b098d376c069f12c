import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/themes';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: ToneName;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Omits the space above, for use below other content. */
  isCompact?: boolean;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  tone = 'primary',
  action,
  secondaryAction,
  isCompact = false,
}: EmptyStateProps) {
  const { colors, tones } = useTheme();

  return (
    <Card style={[styles.card, !isCompact && styles.spacious]}>
      <View style={[styles.circle, styles.halo, { backgroundColor: tones[tone].tint }]}>
        <View style={[styles.circle, styles.core, { backgroundColor: colors.surface }]}>
          <Icon size={30} color={tones[tone].color} />
        </View>
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.texts}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="plain" size="small" {...secondaryAction} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl },
  spacious: { marginTop: 48, paddingTop: spacing.xxl },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  halo: { width: 96, height: 96 },
  core: { width: 64, height: 64 },
  texts: { gap: spacing.sm },
});
