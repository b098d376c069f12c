import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isLongTimer } from '@/domain/hours/timer';

import { Banner } from './Banner';
import { useTimer } from './useTimer';

export function LongTimerBanner({ now }: { now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runningEntry } = useTimer();
  if (runningEntry === null || !isLongTimer(runningEntry, now)) return null;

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
