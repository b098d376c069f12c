import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createRunningEntry,
  endBreak,
  getTimerProblem,
  startBreak,
  stopTimer,
} from '@/domain/hours/timer';
import { calculateWorkedMinutes } from '@/domain/hours/totals';
import type { Shift } from '@/domain/schemas/shift';
import { isTimerRunning, type TimeEntry } from '@/domain/schemas/timeEntry';
import { useSessionQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { useSession, useUser } from '@/hooks/useSession';
import { useFormatters } from '@/i18n/useFormatters';

import { showErrorToast, showSuccessToast } from './toasts';
import { useLocalWrite } from './useLocalWrite';

/** A button shows the opposite action within milliseconds, so a double tap would undo itself. */
const DOUBLE_TAP_MS = 600;

interface Timer {
  runningEntry: TimeEntry | null;
  /** Clocks out while an entry runs, and otherwise clocks in for `shift`. */
  toggleClock: (shift: Shift | null) => Promise<void>;
  toggleBreak: () => Promise<void>;
}

export function useTimer(): Timer {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const navigation = useNavigation();
  const { clock, system } = useServices();
  const { queue } = useSession();
  const userId = useUser().id;
  const runWrite = useLocalWrite();
  const runningEntry = useSessionQuery('timeEntries').documents.find(isTimerRunning) ?? null;
  const lastActionRef = useRef({ startedAt: -Infinity, isFinished: true });

  async function runSingleAction(action: (now: number) => Promise<unknown>): Promise<void> {
    const now = clock.now();
    const { startedAt, isFinished } = lastActionRef.current;
    if (!isFinished || Math.abs(now - startedAt) < DOUBLE_TAP_MS) return;
    lastActionRef.current = { startedAt: now, isFinished: false };
    await action(now);
    lastActionRef.current = { startedAt: now, isFinished: true };
  }

  async function saveEntry(entry: TimeEntry): Promise<boolean> {
    const isSaved = await runWrite(() => queue.save('timeEntries', entry, runningEntry));
    if (isSaved) system.playHaptic('success');
    return isSaved;
  }

  async function clockIn(shift: Shift | null, now: number): Promise<void> {
    const entry = createRunningEntry({ id: system.createId(), userId, start: now, shift });
    if (await saveEntry(entry)) {
      showSuccessToast(t('hours.timer.clockedIn', { time: formatTime(now) }));
    }
  }

  async function clockOut(entry: TimeEntry, now: number): Promise<void> {
    const problem = getTimerProblem(entry, now);
    const finishedEntry = stopTimer(entry, now);
    if (problem !== 'tooLong' && !(await saveEntry(finishedEntry))) return;
    if (problem === null) {
      const duration = formatDuration(calculateWorkedMinutes(finishedEntry));
      showSuccessToast(t('hours.timer.clockedOut', { duration }));
    } else {
      showErrorToast(t(`hours.timer.problems.${problem}`));
      navigation.navigate('TimeEntryForm', { entryId: entry.id });
    }
  }

  return {
    runningEntry,
    toggleClock: (shift) =>
      runSingleAction((now) => (runningEntry ? clockOut(runningEntry, now) : clockIn(shift, now))),
    toggleBreak: () =>
      runSingleAction(async (now) => {
        if (runningEntry === null) return;
        const changeBreak = runningEntry.breakStartedAt === null ? startBreak : endBreak;
        await saveEntry(changeBreak(runningEntry, now));
      }),
  };
}
