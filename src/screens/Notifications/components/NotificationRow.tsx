import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { isUnread } from '@/domain/notifications/unread';
import type { UserNotification } from '@/domain/schemas/notification';
import { useDescribeNotification } from '@/hooks/useDescribeNotification';
import { useMarkRead } from '@/hooks/useMarkRead';
import { useServices } from '@/hooks/useServices';
import { useFormatters } from '@/i18n/useFormatters';
import type { ToneName } from '@/theme/themes';
import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

const ICONS = {
  shiftCreated: { icon: CalendarPlus, tone: 'primary' },
  shiftChanged: { icon: CalendarClock, tone: 'warning' },
  shiftCancelled: { icon: CalendarX, tone: 'danger' },
  accepted: { icon: CircleCheck, tone: 'success' },
  declined: { icon: CircleX, tone: 'danger' },
} satisfies Record<string, { icon: LucideIcon; tone: ToneName }>;

export function NotificationRow({ notification }: { notification: UserNotification }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { reportError } = useServices();
  const markRead = useMarkRead();
  const { title, body } = useDescribeNotification()(notification);
  const isNew = isUnread(notification);
  // A cancelled shift has no screen.
  const isPressable = isNew || notification.kind !== 'shiftCancelled';

  function openNotification(): void {
    if (isNew) markRead([notification]).catch(reportError);
    if (notification.kind === 'shiftCancelled') return;
    if (notification.kind !== 'requestDecided') {
      navigation.navigate('ShiftDetail', { shiftId: notification.payload.shiftId });
    } else if (notification.payload.collection === 'availability') {
      navigation.navigate('Availability', { date: notification.payload.from });
    } else {
      navigation.navigate('LeaveRequests');
    }
  }

  return (
    <ListRow
      title={title}
      subtitle={body}
      titleStyle={!isNew && styles.readTitle}
      hasChevron={false}
      onPress={isPressable ? openNotification : undefined}
      leading={
        <View style={styles.top}>
          <IconSquare
            {...ICONS[
              notification.kind === 'requestDecided'
                ? notification.payload.decision
                : notification.kind
            ]}
          />
        </View>
      }
    >
      <View style={styles.status}>
        {isNew && <View role="img" aria-label={t('notifications.unread')} style={styles.dot} />}
        <Text variant="small" color={isNew ? 'primary' : 'secondary'} isTabular>
          {formatTime(notification.createdAt)}
        </Text>
      </View>
    </ListRow>
  );
}

const useStyles = createStyleHook(({ tones }) =>
  StyleSheet.create({
    top: { alignSelf: 'flex-start' },
    readTitle: { fontWeight: '400' },
    status: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: spacing.xs },
    dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: tones.primary.color },
  }),
);
