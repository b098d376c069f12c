import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { selectUnreviewedEntries, type PersonWeek } from '@/domain/review/personWeeks';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

interface PersonWeekRowProps {
  personWeek: PersonWeek;
  weekStartDate: string;
}

// Each change rebuilds every person's week, so rows are compared by value.
export const PersonWeekRow = memo(function PersonWeekRow({
  personWeek,
  weekStartDate,
}: PersonWeekRowProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const navigation = useNavigation();
  const { id: userId, name, workedMinutes, plannedMinutes, contractMinutes } = personWeek;
  const details = [
    t('review.plannedDuration', { duration: formatDuration(plannedMinutes) }),
    contractMinutes > 0 &&
      t('review.contractDuration', { duration: formatDuration(contractMinutes) }),
  ];

  return (
    <ListRow
      title={name}
      value={formatDuration(workedMinutes)}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<Avatar userId={userId} name={name} />}
      hasChevron={false}
      onPress={() => navigation.navigate('PersonHoursReview', { userId, weekStartDate })}
    >
      <ReviewBadges personWeek={personWeek} />
    </ListRow>
  );
}, isEqual);

function ReviewBadges({ personWeek: { entries, shiftsWithoutHours } }: { personWeek: PersonWeek }) {
  const { t } = useTranslation();
  if (entries.length + shiftsWithoutHours.length === 0) return null;
  const unreviewedCount = selectUnreviewedEntries(entries).length;
  const flaggedCount = entries.filter(({ reviewStatus }) => reviewStatus === 'flagged').length;
  const isReviewed =
    entries.length > 0 && entries.every(({ reviewStatus }) => reviewStatus === 'reviewed');

  return (
    <View style={styles.badges}>
      {isReviewed && <Badge label={t('review.reviewed')} tone="success" icon={Check} />}
      {unreviewedCount > 0 && <Badge label={t('review.toReview', { count: unreviewedCount })} />}
      {flaggedCount > 0 && (
        <Badge
          label={t('review.flaggedCount', { count: flaggedCount })}
          tone="danger"
          icon={Flag}
        />
      )}
      {shiftsWithoutHours.length > 0 && (
        <Badge
          label={t('review.shiftsWithoutHours', { count: shiftsWithoutHours.length })}
          tone="warning"
          icon={TriangleAlert}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
});
