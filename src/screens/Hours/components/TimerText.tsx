import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { HOUR_MS } from '@/domain/dates';
import { calculateTimerMs, SECOND_MS } from '@/domain/hours/timer';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useNow } from '@/hooks/useNow';

/** The only component that renders each second. */
export function TimerText({ entry }: { entry: TimeEntry }) {
  const isNarrow = useIsNarrowWindow();
  const timerMs = calculateTimerMs(entry, useNow(SECOND_MS));
  const minutesAndSeconds = new Date(timerMs).toISOString().slice(14, 19);

  return (
    <Text
      role="timer"
      variant="figure"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={isNarrow && styles.narrow}
    >
      {`${Math.floor(timerMs / HOUR_MS)}:${minutesAndSeconds}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  // At this size, a duration with 2-digit hours fits beside the clock button at 320 pt.
  narrow: { fontSize: 24 },
});
