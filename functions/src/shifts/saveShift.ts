import { uniqBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { CallableInput } from '../../../src/domain/api/callables';
import type { Fields } from '../../../src/domain/collections';
import { appendMutationIds } from '../../../src/domain/schemas/fields';
import type { Shift } from '../../../src/domain/schemas/shift';
import {
  assertVersion,
  encodeNewVersion,
  getDocumentRef,
  getSnapshots,
  hasFieldValues,
  parseSnapshot,
} from '../core/documents';
import type { ServerContext } from '../core/serverContext';

type ShiftInput = CallableInput<'saveShift'>['shifts'][number];

interface ShiftChange {
  input: ShiftInput;
  stored: Shift | null;
}

function getShiftFields(input: ShiftInput): Fields {
  return omit(input, ['id', 'expectedUpdatedAt']);
}

async function readChanges(
  context: ServerContext,
  transaction: Transaction,
  inputs: ShiftInput[],
): Promise<ShiftChange[]> {
  const ids = inputs.map(({ id }) => id);
  const snapshots = await getSnapshots(context, transaction, 'shifts', ids);
  const storedShifts = new Map(
    snapshots.map((snapshot) => [snapshot.id, parseSnapshot('shifts', snapshot)]),
  );
  return inputs
    .map((input) => ({ input, stored: storedShifts.get(input.id) ?? null }))
    .filter(({ input, stored }) => !stored || !hasFieldValues(stored, getShiftFields(input)));
}

function assertNoConflict({ input, stored }: ShiftChange, mutationId: string): void {
  if (stored === null && input.expectedUpdatedAt !== null) {
    throw new HttpsError('aborted', `Document shifts/${input.id} was cancelled`);
  }
  // Only the last id counts: with a later one, another planner has saved since this editor did.
  if (stored !== null && stored.recentMutationIds.at(-1) !== mutationId) {
    assertVersion(stored, input.expectedUpdatedAt);
  }
}

/** Reads outside the transaction, so that an import does not lock projects against the crew trigger. */
async function assertReferences(context: ServerContext, changes: ShiftChange[]): Promise<void> {
  const projectIds = new Set(changes.map(({ input }) => input.projectId));
  const assignedUserIds = new Set(
    changes
      .filter(({ input, stored }) => input.userId !== stored?.userId)
      .map(({ input }) => input.userId),
  );
  const refs = [
    ...[...projectIds].map((id) => getDocumentRef(context, 'projects', id)),
    ...[...assignedUserIds].map((id) => getDocumentRef(context, 'users', id)),
  ];
  for (const snapshot of await context.firestore.getAll(...refs)) {
    const { path, parent } = snapshot.ref;
    if (!snapshot.exists) throw new HttpsError('not-found', `Document ${path} does not exist`);
    if (parent.id === 'users' && snapshot.get('active') !== true) {
      throw new HttpsError('failed-precondition', `userId (${snapshot.id}) is not active`);
    }
  }
}

/** Creates or updates every shift, or none. A shift that equals the stored one is not written. */
export async function saveShift(
  context: ServerContext,
  { mutationId, shifts }: CallableInput<'saveShift'>,
): Promise<void> {
  if (uniqBy(shifts, ({ id }) => id).length < shifts.length) {
    throw new HttpsError('invalid-argument', 'shifts must not contain the same id twice');
  }

  await context.firestore.runTransaction(async (transaction) => {
    const changes = await readChanges(context, transaction, shifts);
    if (changes.length === 0) return;
    for (const change of changes) assertNoConflict(change, mutationId);
    await assertReferences(context, changes);

    for (const { input, stored } of changes) {
      const otherIds = stored?.recentMutationIds.filter((id) => id !== mutationId) ?? [];
      const recentMutationIds = appendMutationIds(otherIds, [mutationId]);
      transaction.set(
        getDocumentRef(context, 'shifts', input.id),
        encodeNewVersion({ ...getShiftFields(input), recentMutationIds }),
        { merge: true },
      );
    }
  });
}
