import type { Clock } from '@/services/systemServices';

/** Runs at real speed from the time that it was last set to, unless it is frozen. */
export interface FakeClock extends Clock {
  setTime(datetime: number): void;
  advanceBy(durationMs: number): void;
  /** Stops the clock at `datetime`. Only `setTime` and `advanceBy` move it afterwards. */
  freezeAt(datetime: number): void;
}

export function createFakeClock(): FakeClock {
  let isFrozen = false;
  let offsetMs = 0;
  const getBaseTime = (): number => (isFrozen ? 0 : Date.now());

  const clock: FakeClock = {
    now: () => getBaseTime() + offsetMs,
    setTime(datetime) {
      offsetMs = datetime - getBaseTime();
    },
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
    freezeAt(datetime) {
      isFrozen = true;
      clock.setTime(datetime);
    },
  };
  return clock;
}
