import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** `tab` has a large title; `detail` has a back button and a centred title. */
  variant?: 'tab' | 'detail';
  /** Only for `tab`. */
  subtitle?: ReactNode;
  /** Only for `tab`. The title is then smaller. */
  leading?: ReactNode;
  action?: ReactNode;
}

export function ScreenHeader({ variant = 'detail', ...props }: ScreenHeaderProps) {
  return variant === 'tab' ? <TabHeader {...props} /> : <DetailHeader {...props} />;
}

function TabHeader({ title, subtitle, leading, action }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <View style={[styles.titles, !leading && styles.indented]}>
        <Text
          role="heading"
          variant={leading ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.tabTitle}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

function DetailHeader({ title, action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [actionWidth, setActionWidth] = useState(MIN_TOUCH_SIZE);

  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      <View style={styles.titleRow}>
        {/* Centres the title beside an action that is wider than the back button, while it fits. */}
        <View style={[styles.spacer, { width: actionWidth - MIN_TOUCH_SIZE }]} />
        <Text
          role="heading"
          variant="rowTitle"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.detailTitle}
        >
          {title}
        </Text>
      </View>
      <View
        onLayout={(event) => setActionWidth(event.nativeEvent.layout.width)}
        style={styles.action}
      >
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
  indented: { paddingLeft: spacing.xs },
  tabTitle: { fontWeight: '700' },
  titleRow: { flex: 1, flexDirection: 'row' },
  spacer: { flexShrink: 1 },
  detailTitle: { flexGrow: 1, flexShrink: 0, maxWidth: '100%' },
  action: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '50%',
  },
});
