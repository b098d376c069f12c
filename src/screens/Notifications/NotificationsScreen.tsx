import { groupBy, orderBy } from 'es-toolkit/array';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useLocalWrite } from '@/components/useLocalWrite';
import { toLocalDate } from '@/domain/dates';
import { isUnread } from '@/domain/notifications/unread';
import type { UserNotification } from '@/domain/schemas/notification';
import { useMarkRead } from '@/hooks/useMarkRead';
import { useSessionQuery } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/useFormatters';

import { NotificationRow } from './components/NotificationRow';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const { refresh } = useSession();
  const { documents, status } = useSessionQuery('notifications');
  const markRead = useMarkRead();
  const runWrite = useLocalWrite();
  const today = useToday();
  const unread = documents.filter(isUnread);

  const sections = useMemo(() => {
    const newestFirst = orderBy(documents, ['createdAt'], ['desc']);
    const byDate = groupBy(newestFirst, ({ createdAt }) => toLocalDate(createdAt));
    return Object.entries(byDate).map(([date, items]) => ({
      key: date,
      title: formatRelativeDay(date, today),
      items,
    }));
  }, [documents, formatRelativeDay, today]);

  return (
    <Screen
      title={t('notifications.title')}
      body="fixed"
      action={
        unread.length > 0 && (
          <IconButton
            icon={CheckCheck}
            label={t('notifications.markAllRead')}
            onPress={() => void runWrite(() => markRead(unread))}
          />
        )
      }
    >
      <CardList
        sections={sections}
        renderItem={renderNotification}
        onRefresh={refresh}
        empty={
          <QueryState status={status} onRetry={refresh}>
            <EmptyState
              icon={Bell}
              title={t('notifications.emptyTitle')}
              message={t('notifications.emptyMessage')}
            />
          </QueryState>
        }
      />
    </Screen>
  );
}

function renderNotification(notification: UserNotification): ReactNode {
  return <NotificationRow notification={notification} />;
}
