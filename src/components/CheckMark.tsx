import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/themes';
import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export function CheckMark({
  isChecked,
  tone = 'primary',
}: {
  isChecked: boolean;
  tone?: ToneName;
}) {
  const { colors, tones } = useTheme();
  const { color } = tones[tone];

  return (
    <View
      style={[
        styles.circle,
        isChecked
          ? { borderColor: color, backgroundColor: color }
          : { borderColor: colors.textSecondary },
      ]}
    >
      {isChecked && <Check size={16} strokeWidth={3} color={colors.onTone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
