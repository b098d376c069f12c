import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KIND_APPEARANCES } from '@/components/availabilityAppearances';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Availability } from '@/domain/schemas/request';
import { useServices } from '@/hooks/useServices';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const KINDS = ['available', 'partial', 'unavailable'] as const;

interface KindOptionsProps {
  value: Availability['kind'] | null;
  onChange: (kind: Availability['kind']) => void;
}

export function KindOptions({ value, onChange }: KindOptionsProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { system } = useServices();

  function selectKind(kind: Availability['kind']): void {
    system.playHaptic('selection');
    onChange(kind);
  }

  return (
    <View role="radiogroup" aria-label={t('availability.title')} style={styles.options}>
      {KINDS.map((kind) => {
        const { icon: Icon, tone } = KIND_APPEARANCES[kind];
        const isSelected = kind === value;
        const { color, tint } = isSelected
          ? tones[tone]
          : { color: colors.textSecondary, tint: colors.input };
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectKind(kind)}
            style={[
              styles.option,
              { backgroundColor: tint, borderColor: isSelected ? color : tint },
            ]}
          >
            <Icon size={20} color={color} />
            <Text
              variant="caption"
              align="center"
              maxFontSizeMultiplier={1.2}
              style={[styles.label, { color }]}
            >
              {t(`availability.kinds.${kind}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 66,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: radius.input,
  },
  label: { fontWeight: '600' },
});
