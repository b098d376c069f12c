import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';

import type { Shift } from '@/domain/schemas/shift';

import { Button, type ButtonProps } from './Button';
import { useTimer } from './useTimer';

interface ClockButtonProps extends Pick<ButtonProps, 'style' | 'variant'> {
  /** Gives a new entry its project. */
  shift: Shift | null;
}

/** Clocks in with one tap, and clocks out while any entry of the user runs. */
export function ClockButton({ shift, ...buttonProps }: ClockButtonProps) {
  const { t } = useTranslation();
  const { runningEntry, toggleClock } = useTimer();

  return (
    <Button
      {...buttonProps}
      label={t(runningEntry ? 'hours.timer.clockOut' : 'hours.timer.clockIn')}
      icon={runningEntry ? Square : Play}
      onPress={() => toggleClock(shift)}
    />
  );
}
