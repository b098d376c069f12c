import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useTimer } from '@/components/useTimer';
import { LONG_ENTRY_MS } from '@/domain/hours/timer';

export function LongTimerBanner({ now }: { now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runningEntry } = useTimer();
  if (runningEntry === null || now - runningEntry.start <= LONG_ENTRY_MS) return null;

  return (
    <Banner
      tone="warning"
      title={t('hours.timer.forgottenTitle')}
      message={t('hours.timer.forgottenMessage')}
      action={{
        label: t('hours.timer.correct'),
        onPress: () => navigation.navigate('TimeEntryForm', { entryId: runningEntry.id }),
      }}
    />
  );
}
