import { StyleSheet, View } from 'react-native';

import { getToneForId } from '@/theme/getToneForId';
import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { getButtonColors } from './buttonColors';
import { Text } from './Text';

interface AvatarProps {
  userId: string;
  name: string;
  size?: number;
  /** Uses the solid primary colour, which marks the signed-in user. */
  isFilled?: boolean;
}

export function Avatar({ userId, name, size = 40, isFilled = false }: AvatarProps) {
  const theme = useTheme();
  const { backgroundColor, color } = isFilled
    ? getButtonColors(theme, 'filled', 'primary')
    : getButtonColors(theme, 'tinted', getToneForId(userId));

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="label"
        allowFontScaling={false}
        style={{ color, fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
