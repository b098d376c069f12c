import { Text } from '@/components/Text';
import { HOUR_MS } from '@/domain/dates';
import { calculateTimerMs, SECOND_MS } from '@/domain/hours/timer';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useNow } from '@/hooks/useNow';

/** The only component that renders each second. */
export function TimerText({ entry }: { entry: TimeEntry }) {
  const timerMs = calculateTimerMs(entry, useNow(SECOND_MS));
  const minutesAndSeconds = new Date(timerMs).toISOString().slice(14, 19);

  return (
    <Text role="timer" variant="figure">
      {`${Math.floor(timerMs / HOUR_MS)}:${minutesAndSeconds}`}
    </Text>
  );
}
