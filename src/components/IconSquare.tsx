import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/themes';
import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export function IconSquare({
  icon: Icon,
  tone = 'primary',
}: {
  icon: LucideIcon;
  tone?: ToneName;
}) {
  const { color, tint } = useTheme().tones[tone];

  return (
    <View style={[styles.square, { backgroundColor: tint }]}>
      <Icon size={20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.iconSquare,
  },
});
