import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type TextStyle,
} from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  /** A figure on the title's line. Unlike `trailing`, it leaves the lines below their full width. */
  value?: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Like `trailing`, for wide content: at a large text size it moves below the subtitle. */
  detail?: ReactNode;
  /** Content below the subtitle, such as badges. */
  children?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDisabled?: boolean;
  titleStyle?: StyleProp<TextStyle>;
}

export function ListRow({
  title,
  value,
  subtitle,
  leading,
  trailing,
  detail,
  children,
  onPress,
  hasChevron = onPress !== undefined,
  isDisabled,
  titleStyle,
  ...accessibilityProps
}: ListRowProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const hasValueBesideTitle = value !== undefined && !isLargeText;

  const titleText = (
    <Text variant="rowTitle" style={[hasValueBesideTitle && styles.titleBesideValue, titleStyle]}>
      {title}
    </Text>
  );
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        {value === undefined ? (
          titleText
        ) : (
          <View style={hasValueBesideTitle && styles.titleLine}>
            {titleText}
            <Text variant="rowTitle" isTabular>
              {value}
            </Text>
          </View>
        )}
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
        {detail && isLargeText ? <View style={styles.stackedDetail}>{detail}</View> : null}
        {children}
      </View>
      {detail && !isLargeText ? <View style={styles.trailing}>{detail}</View> : null}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && !isLargeText && <ChevronRight size={18} color={colors.textSecondary} />}
    </>
  );

  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  titleBesideValue: { flex: 1 },
  stackedDetail: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    maxWidth: '55%',
  },
});
