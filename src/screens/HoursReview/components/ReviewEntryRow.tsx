import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { DateColumn } from '@/components/DateColumn';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { calculateWorkedMinutes } from '@/domain/hours/totals';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useEntryTimes } from '@/hooks/useEntryTimes';
import { useProjectName } from '@/hooks/useProjectName';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

interface ReviewEntryRowProps {
  entry: TimeEntry;
  onPress: () => void;
}

export function ReviewEntryRow({ entry, onPress }: ReviewEntryRowProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();

  return (
    <ListRow
      title={useProjectName(entry.projectId)}
      value={entry.running ? undefined : formatDuration(calculateWorkedMinutes(entry))}
      subtitle={useEntryTimes(entry)}
      leading={<DateColumn date={entry.date} />}
      hasChevron={false}
      onPress={onPress}
    >
      {entry.note !== '' && (
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {entry.note}
        </Text>
      )}
      {entry.running && <Badge label={t('review.running')} icon={Timer} style={styles.badge} />}
      {entry.reviewStatus === 'reviewed' && (
        <Badge label={t('review.reviewed')} tone="success" icon={Check} style={styles.badge} />
      )}
      {entry.reviewStatus === 'flagged' && (
        <Badge label={t('review.flagged')} tone="danger" icon={Flag} style={styles.badge} />
      )}
      {entry.reviewComment ? (
        <Text variant="caption" numberOfLines={3}>
          {entry.reviewComment}
        </Text>
      ) : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: spacing.xs } });
