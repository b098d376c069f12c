import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Availability } from '@/domain/schemas/request';
import { useDescribeAvailability } from '@/hooks/useDescribeAvailability';
import { useFormatters } from '@/i18n/useFormatters';

import { DecisionSummary } from './DecisionSummary';

interface PastDaySheetProps {
  date: string;
  day: Availability | undefined;
  onClose: () => void;
  onContentHeightChange: (height: number) => void;
}

export function PastDaySheet({ date, day, ...sheetProps }: PastDaySheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const describeAvailability = useDescribeAvailability();
  const isFocused = useIsFocused();

  return (
    <Sheet
      {...sheetProps}
      isOpen={isFocused}
      isModal={false}
      title={formatDate(date)}
      subtitle={t('availability.pastDay')}
    >
      <Text>{day ? describeAvailability(day) : t('availability.pastDayEmpty')}</Text>
      {day && <DecisionSummary day={day} />}
    </Sheet>
  );
}
