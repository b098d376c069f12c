import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isUnread } from '@/domain/notifications/unread';
import { useSessionQuery } from '@/hooks/useQuery';
import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 9;

export function NotificationBell() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useSessionQuery('notifications').documents.filter(isUnread).length;

  return (
    <View>
      <IconButton
        icon={Bell}
        label={count > 0 ? t('notifications.bellWithUnread', { count }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="small" color="onTone" maxFontSizeMultiplier={1} isTabular>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ tones }) =>
  StyleSheet.create({
    count: {
      position: 'absolute',
      top: -2,
      right: -2,
      minWidth: 18,
      height: 18,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: tones.danger.color,
      pointerEvents: 'none',
    },
  }),
);
