import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { doc, serverTimestamp, type Firestore, type Transaction } from 'firebase/firestore/lite';

import { decodeFields, encodeFields, parseDocument, type Fields } from '@/domain/collections';
import { isTimerRunning, type TimeEntry } from '@/domain/schemas/timeEntry';
import type { Mutation, RejectionReason, WritableDocument } from '@/domain/sync/mutation';
import { containsMutation, isExpectedVersion } from '@/domain/sync/mutationVersions';
import type { FirebaseClients } from '@/services/appServices';

import { callFunction, REQUEST_TIMEOUT_MS } from './callables';
import { readDocument, runSingleTransaction } from './transactions';

export interface Rejection {
  reason: RejectionReason;
  serverDocument: WritableDocument | null;
}

/**
 * Commits one result of `createBatches`. Returns null for each mutation that the server has, from
 * this attempt or from an earlier one.
 */
export async function commitBatch(
  { firestoreLite: firestore, functions }: FirebaseClients,
  batch: Mutation[],
): Promise<(Rejection | null)[]> {
  const [first] = batch;
  // The company owns a task, so only the server writes it.
  if (first?.collection === 'tasks' && first.document !== null) {
    const { id, done, recentMutationIds } = first.document;
    await callFunction(functions, 'setTaskDone', {
      taskId: id,
      done,
      mutationIds: recentMutationIds,
    });
    return [null];
  }
  const deadline = performance.now() + REQUEST_TIMEOUT_MS;
  return runSingleTransaction(firestore, async (transaction) => {
    const rejections = await Promise.all(
      batch.map((mutation) => writeOwnDocument(firestore, transaction, mutation)),
    );
    // A commit after the timeout could create a request that the user has since withdrawn. For any
    // other document it is harmless, and lets the write through on a very slow connection.
    const leave = batch.find(({ collection }) => collection === 'leaveRequests');
    if (leave !== undefined && performance.now() > deadline) {
      throw new Error(`Reading ${leave.documentId} took over ${REQUEST_TIMEOUT_MS} ms`);
    }
    return rejections;
  });
}

async function writeOwnDocument(
  firestore: Firestore,
  transaction: Transaction,
  mutation: Mutation,
): Promise<Rejection | null> {
  const reference = doc(firestore, mutation.collection, mutation.documentId);
  const storedFields = (await transaction.get(reference)).data();
  const stored = storedFields
    ? parseDocument(mutation.collection, mutation.documentId, storedFields)
    : null;

  if (containsMutation(stored, mutation)) return null;
  if (!isExpectedVersion(stored, mutation)) return { reason: 'conflict', serverDocument: stored };

  if (mutation.collection === 'timeEntries' && mutation.document !== null) {
    const entry = mutation.document;
    const isTimerToggled = isTimerRunning(entry) !== isTimerRunning(stored as TimeEntry | null);
    if (isTimerToggled && !(await updateRunningEntryId(firestore, transaction, entry))) {
      return { reason: 'timerRunning', serverDocument: stored };
    }
  }

  if (mutation.document === null) {
    transaction.delete(reference);
  } else {
    const fields = encodeFields(getChangedFields(mutation.document, storedFields ?? {}));
    // Merging keeps the fields that only the company's platform knows.
    transaction.set(reference, { ...fields, updatedAt: serverTimestamp() }, { merge: true });
  }
  return null;
}

function getChangedFields(fields: Fields, storedFields: Fields): Fields {
  const decodedFields = decodeFields(storedFields);
  return pickBy(fields, (value, field) => !isEqual(value, decodedFields[field]));
}

/** Points the user's document at `entry` while it runs. Returns false when another entry runs. */
async function updateRunningEntryId(
  firestore: Firestore,
  transaction: Transaction,
  entry: TimeEntry,
): Promise<boolean> {
  const userReference = doc(firestore, 'users', entry.userId);
  const user = await readDocument(firestore, transaction, 'users', entry.userId);
  const currentId = user?.runningTimeEntryId ?? null;

  if (!isTimerRunning(entry)) {
    if (currentId === entry.id) transaction.update(userReference, { runningTimeEntryId: null });
    return true;
  }
  if (currentId !== null && currentId !== entry.id) {
    const currentEntry = await readDocument(firestore, transaction, 'timeEntries', currentId);
    if (isTimerRunning(currentEntry)) return false;
  }
  transaction.update(userReference, { runningTimeEntryId: entry.id });
  return true;
}
