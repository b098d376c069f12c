import { difference, union } from 'es-toolkit/array';
import { useState } from 'react';

import { usePlannerAction } from '@/components/usePlannerAction';
import type { ShiftDraft } from '@/domain/schedule/shiftForm';
import type { Shift } from '@/domain/schemas/shift';
import { useDocument } from '@/hooks/useDocument';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { plannerQueries } from '@/sync/queries';

/** What another planner did to the edited shift after the editor opened. */
export type ShiftConflict = { kind: 'changed'; latest: Shift } | { kind: 'cancelled' };

interface ShiftActions {
  mutationId: string;
  conflict: ShiftConflict | null;
  isRunning: boolean;
  /** Each action returns true on success, and has shown the failure otherwise. */
  saveShifts(draft: ShiftDraft): Promise<boolean>;
  cancelShift(shift: Shift): Promise<boolean>;
}

/**
 * `base` is the edited shift as the editor opened it, or null to create one for each of `userIds`.
 * A save whose response is lost may have been applied, so the ids are the same in every attempt.
 */
export function useShiftActions(base: Shift | null, userIds: readonly string[]): ShiftActions {
  const { system } = useServices();
  const save = usePlannerAction('saveShift');
  const cancel = usePlannerAction('cancelShift');
  const [mutationId] = useState(() => system.createId());
  const [attemptedIds, setAttemptedIds] = useState<string[]>([]);
  const { document: latest, status } = useDocument('shifts', base?.id ?? null);

  const getShiftId = (userId: string): string => base?.id ?? `${mutationId}-${userId}`;
  const isOwnVersion = (shift: Shift): boolean => shift.recentMutationIds.at(-1) === mutationId;
  const removedIds = difference(attemptedIds, userIds.map(getShiftId));
  const removed = useQuery(removedIds.length > 0 ? plannerQueries.shiftsById(...removedIds) : null);

  function findConflict(): ShiftConflict | null {
    if (base === null || status !== 'ready') return null;
    if (latest === null) return cancel.isRunning ? null : { kind: 'cancelled' };
    const isChanged = latest.updatedAt !== base.updatedAt && !isOwnVersion(latest);
    return isChanged ? { kind: 'changed', latest } : null;
  }

  /** Cancels what an earlier attempt created for people who are no longer selected. */
  async function cancelRemovedShifts(): Promise<boolean> {
    for (const id of removedIds) {
      const stored = removed.documents.find((shift) => shift.id === id);
      if (stored && !isOwnVersion(stored)) continue;
      // With a null version, the call fails if the shift exists and succeeds if it does not.
      if (await cancel.run({ id, expectedUpdatedAt: stored?.updatedAt ?? null })) return false;
    }
    return true;
  }

  async function saveShifts(draft: ShiftDraft): Promise<boolean> {
    if (!(await cancelRemovedShifts())) return false;
    const shifts = draft.userIds.map((userId) => ({
      ...draft.fields,
      id: getShiftId(userId),
      userId,
      expectedUpdatedAt: base?.updatedAt ?? null,
    }));
    setAttemptedIds((ids) =>
      union(
        ids,
        shifts.map(({ id }) => id),
      ),
    );
    return (await save.run({ mutationId, shifts })) === null;
  }

  async function cancelShift(shift: Shift): Promise<boolean> {
    const { id, updatedAt } = latest && isOwnVersion(latest) ? latest : shift;
    return (await cancel.run({ id, expectedUpdatedAt: updatedAt })) === null;
  }

  return {
    mutationId,
    conflict: findConflict(),
    // Cancelling a removed shift needs its version, so a save waits until that is known.
    isRunning: save.isRunning || cancel.isRunning || removed.status === 'loading',
    saveShifts,
    cancelShift,
  };
}
