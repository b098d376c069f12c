import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/domain/dates';

import { useServices } from './useServices';

/** Returns the current time, and re-renders at each multiple of `intervalMs` and on foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { clock, connectivity } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      timer = setTimeout(
        () => {
          setNow(clock.now());
          scheduleTick();
        },
        intervalMs - (clock.now() % intervalMs),
      );
    }
    scheduleTick();
    return () => clearTimeout(timer);
  }, [clock, intervalMs]);

  useEffect(
    () => connectivity.onForegroundChange(() => setNow(clock.now())),
    [clock, connectivity],
  );

  return now;
}
