import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/themes';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Button } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Partial<Record<ToneName, LucideIcon>> = {
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: ToneName;
  icon?: LucideIcon;
  /** Makes the whole banner a button. Do not combine with `action`. */
  onPress?: () => void;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, title, tone = 'primary', icon, onPress, action }: BannerProps) {
  const { color, tint } = useTheme().tones[tone];
  const Icon = icon ?? DEFAULT_ICONS[tone] ?? Info;
  const bannerStyle = [styles.banner, { backgroundColor: tint }];
  useAnnouncement(tone === 'danger' ? (title ?? message) : undefined);

  const content = (
    <View style={styles.content}>
      <Icon size={18} color={color} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={tone} style={styles.message}>
          {message}
        </Text>
      </View>
      {onPress && <ChevronRight size={18} color={color} />}
    </View>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={bannerStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={bannerStyle}>
      {content}
      {action && <Button {...action} variant="surface" tone={tone} size="small" />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.input,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
  message: { fontSize: 14, lineHeight: 19 },
});
