import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconSquare } from '@/components/IconSquare';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { ToneName } from '@/theme/themes';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** Two tiles fit beside each other at 320 pt. With larger text, each takes a row. */
const MIN_TILE_WIDTH = 136;

interface MenuTileProps {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  tone: ToneName;
  onPress: () => void;
}

export function MenuTile({ title, subtitle, icon, tone, onPress }: MenuTileProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();

  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.tile, { minWidth: MIN_TILE_WIDTH * Math.min(fontScale, 2) }]}
    >
      <Card style={styles.card}>
        <View style={styles.icons}>
          <IconSquare icon={icon} tone={tone} />
          <ChevronRight size={18} color={colors.textSecondary} />
        </View>
        <View>
          <Text
            variant={isNarrow ? 'label' : 'rowTitle'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.title}
          >
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1, gap: spacing.sm, padding: spacing.md, paddingRight: spacing.sm },
  // The longest Dutch title needs this part of the padding at 320 pt.
  title: { marginRight: -spacing.xs },
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: spacing.xs,
  },
});
