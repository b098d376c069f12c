import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { DateColumn } from '@/components/DateColumn';
import { ListRow } from '@/components/ListRow';
import { PendingBadge } from '@/components/PendingBadge';
import { SwipeableRow } from '@/components/SwipeableRow';
import { Text } from '@/components/Text';
import { calculateWorkedMinutes } from '@/domain/hours/totals';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useEntryTimes } from '@/hooks/useEntryTimes';
import { useIsPending } from '@/hooks/useMutations';
import { useProjectName } from '@/hooks/useProjectName';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

interface EntryRowProps {
  entry: TimeEntry;
  onDelete: () => void;
}

export function EntryRow({ entry, onDelete }: EntryRowProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const navigation = useNavigation();
  const projectName = useProjectName(entry.projectId);
  const times = useEntryTimes(entry);

  return (
    <SwipeableRow
      itemId={entry.id}
      action={{
        label: t('common.delete'),
        icon: Trash,
        tone: 'danger',
        onPress: onDelete,
      }}
    >
      {(accessibilityProps) => (
        <ListRow
          {...accessibilityProps}
          title={projectName}
          subtitle={times}
          leading={<DateColumn date={entry.date} />}
          detail={
            <Text variant="rowTitle" isTabular>
              {formatDuration(calculateWorkedMinutes(entry))}
            </Text>
          }
          hasChevron={false}
          onPress={() => navigation.navigate('TimeEntryForm', { entryId: entry.id })}
        >
          {entry.note !== '' && (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {entry.note}
            </Text>
          )}
          <EntryStatus entry={entry} />
        </ListRow>
      )}
    </SwipeableRow>
  );
}

function EntryStatus({ entry }: { entry: TimeEntry }) {
  const { t } = useTranslation();
  const isPending = useIsPending('timeEntries', entry.id);
  if (!isPending && entry.reviewStatus === 'none') return null;

  return (
    <View style={styles.status}>
      {isPending && <PendingBadge />}
      {entry.reviewStatus === 'reviewed' && (
        <Badge label={t('hours.reviewed')} tone="success" icon={Check} />
      )}
      {entry.reviewStatus === 'flagged' && (
        <Badge label={t('hours.flagged')} tone="danger" icon={Flag} />
      )}
      {entry.reviewComment ? (
        <Text variant="caption" numberOfLines={3}>
          {entry.reviewComment}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs, paddingTop: spacing.xs },
});
