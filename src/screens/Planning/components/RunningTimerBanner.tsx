import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { LongTimerBanner } from '@/components/LongTimerBanner';
import { useTimer } from '@/components/useTimer';
import { toLocalDate } from '@/domain/dates';
import { isLongTimer } from '@/domain/hours/timer';
import { useFormatters } from '@/i18n/useFormatters';

interface RunningTimerBannerProps {
  /** This shift's card has the clock button, so its timer needs no banner. */
  nextShiftId: string | undefined;
  now: number;
}

export function RunningTimerBanner({ nextShiftId, now }: RunningTimerBannerProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const navigation = useNavigation();
  const { runningEntry } = useTimer();
  if (runningEntry === null) return null;
  if (isLongTimer(runningEntry, now)) return <LongTimerBanner now={now} />;
  if (runningEntry.shiftId === nextShiftId) return null;

  const time = formatTimestamp(runningEntry.start, toLocalDate(now));
  return (
    <Banner
      tone="success"
      icon={Timer}
      message={t('planning.timerRunning', { time })}
      onPress={() => navigation.navigate('HoursTab', { screen: 'Hours', pop: true })}
    />
  );
}
