import { useNavigation } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toLocalDate } from '@/domain/dates';
import { useNow } from '@/hooks/useNow';
import { useIsOnline, useLastSyncedAt } from '@/hooks/useSession';
import { useFormatters } from '@/i18n/useFormatters';
import { MIN_TOUCH_SIZE, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const TOUCH_PADDING = (MIN_TOUCH_SIZE - typography.caption.lineHeight) / 2;

export const SyncStatusLine = memo(function SyncStatusLine() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTimestamp } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const lastSyncedAt = useLastSyncedAt();
  const today = toLocalDate(useNow());

  function getStatusText(): string {
    if (lastSyncedAt === null) {
      return isOnline ? t('common.syncLine.syncing') : t('common.syncLine.offlineNeverSynced');
    }
    const time = formatTimestamp(lastSyncedAt, today);
    return t(isOnline ? 'common.syncLine.synced' : 'common.syncLine.offline', { time });
  }

  const OnlineIcon = lastSyncedAt === null ? RefreshCw : CloudCheck;
  const Icon = isOnline ? OnlineIcon : CloudOff;

  return (
    <Touchable
      accessibilityHint={t('common.syncLine.hint')}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.line}
    >
      <Icon size={15} color={colors.textSecondary} />
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.4} style={styles.text}>
        {getStatusText()}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  line: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    // Enlarges the touch target without moving the text.
    paddingVertical: TOUCH_PADDING,
    marginVertical: -TOUCH_PADDING,
  },
  text: { flexShrink: 1 },
});
