import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KIND_APPEARANCES } from '@/components/availabilityAppearances';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import { Section } from '@/components/Section';
import { listAvailabilityPeriods } from '@/domain/availability/periods';
import type { DateRange } from '@/domain/availability/selection';
import type { Availability } from '@/domain/schemas/request';
import { useDescribeAvailability } from '@/hooks/useDescribeAvailability';
import { useMutations } from '@/hooks/useMutations';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

import { DecisionSummary } from './DecisionSummary';

interface MonthRequestsProps {
  days: readonly Availability[];
  today: string;
  onSelect: (range: DateRange) => void;
}

export function MonthRequests({ days, today, onSelect }: MonthRequestsProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const describeAvailability = useDescribeAvailability();
  // Days are sent one by one, and a period counts as unsent until its last one has arrived.
  const unsentIds = new Set(useMutations('pending').map(({ documentId }) => documentId));

  return (
    <Section title={t('availability.requests')}>
      <RowCard>
        {listAvailabilityPeriods(days).map(({ from, to, days: periodDays }) => (
          <ListRow
            key={from}
            title={formatDateRange(from, to, 'short')}
            subtitle={describeAvailability(periodDays[0])}
            leading={<IconSquare {...KIND_APPEARANCES[periodDays[0].kind]} />}
            onPress={
              to < today ? undefined : () => onSelect({ from: from < today ? today : from, to })
            }
          >
            <View style={styles.decision}>
              <DecisionSummary
                day={periodDays.find(({ id }) => unsentIds.has(id)) ?? periodDays[0]}
              />
            </View>
          </ListRow>
        ))}
        {days.length === 0 && (
          <ListRow
            title={t('availability.noRequests')}
            subtitle={t('availability.instruction')}
            leading={<IconSquare icon={CalendarPlus} />}
          />
        )}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  decision: { paddingTop: spacing.xs },
});
