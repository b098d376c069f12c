import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { addMonths } from '@/domain/dates';
import { calculateTotalMinutes } from '@/domain/hours/totals';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

import { useTimesheet } from '../hooks/useTimesheet';

export function TimesheetCard({ initialMonth }: { initialMonth: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <RowCard>
        <ListRow
          title={t('hours.timesheet.action')}
          subtitle={t('hours.timesheet.actionHint')}
          leading={<IconSquare icon={FileText} />}
          onPress={() => setIsOpen(true)}
        />
      </RowCard>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('hours.timesheet.title')}
        subtitle={t('hours.timesheet.actionHint')}
      >
        <TimesheetMonth initialMonth={initialMonth} />
      </Sheet>
    </>
  );
}

function TimesheetMonth({ initialMonth }: { initialMonth: string }) {
  const { t } = useTranslation();
  const { formatDuration, formatMonth } = useFormatters();
  const [month, setMonth] = useState(initialMonth);
  const { entries, projectStatus, isSharing, shareTimesheet } = useTimesheet(month);
  const areProjectsMissing = projectStatus === 'offline' || projectStatus === 'error';

  return (
    <>
      <View style={styles.switcher}>
        <IconButton
          icon={ChevronLeft}
          label={t('hours.timesheet.previousMonth')}
          variant="tinted"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <View accessible aria-live="polite" style={styles.summary}>
          <Text variant="label" align="center">
            {formatMonth(month)}
          </Text>
          <Text variant="figure" align="center">
            {formatDuration(calculateTotalMinutes(entries))}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {t('hours.timesheet.entryCount', { count: entries.length })}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          label={t('hours.timesheet.nextMonth')}
          variant="tinted"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      {areProjectsMissing && <Banner tone="warning" message={t('hours.timesheet.loadFailed')} />}
      <Button
        label={t('hours.timesheet.share')}
        icon={Share}
        isDisabled={entries.length === 0 || areProjectsMissing}
        isLoading={isSharing || projectStatus === 'loading'}
        onPress={shareTimesheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  summary: { flex: 1, gap: 2 },
});
