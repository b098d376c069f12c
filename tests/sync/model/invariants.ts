import { difference, sortBy, uniqBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import { isTimerRunning } from '@/domain/schemas/timeEntry';
import { getMediaKey, type Mutation } from '@/domain/sync/mutation';
import { CACHE_KEY_PREFIX, getCacheKeyPrefix } from '@/repositories/storageKeys';
import type { ListenerStatus } from '@/store/cacheStore';
import type { UserSession } from '@/sync/userSession';

import { getMutations, getVisibleDocuments } from '../support/syncHelpers';
import type { Backend } from './backend';
import { PRIVATE_COLLECTIONS, type StoredDocuments } from './company';
import { getChangeId, listLineageIds, type Change, type History } from './history';
import type { Phone } from './phone';

const SERVER_FIELDS = ['updatedAt', 'recentMutationIds', 'reviewStatus', 'doneAt', 'doneBy'];

/** Much cheaper than a failing `expect`, which matters in a polling loop. */
function assertInvariant(isSatisfied: boolean, violation: string, details: unknown): void {
  if (!isSatisfied) throw new Error(`${violation}: ${JSON.stringify(details)}`);
}

export function assertListenerStatuses(
  session: UserSession,
  isAllowed: (status: ListenerStatus) => boolean,
): void {
  const lateQueries = Object.values(session.cacheStore.getState().watchedQueries)
    .filter(({ status }) => !isAllowed(status))
    .map(({ query, status }) => [query.key, status]);
  assertInvariant(lateQueries.length === 0, 'A listener is stalled', lateQueries);
}

export function assertDrained(session: UserSession): void {
  const unconfirmed = getMutations(session).filter(({ state }) => state.status !== 'rejected');
  assertInvariant(unconfirmed.length === 0, 'The queue has not drained', unconfirmed);
}

export function assertNoLeak({ device }: Phone, session: UserSession): void {
  const { userId } = session;
  const ownerIds = [
    ...PRIVATE_COLLECTIONS.flatMap((name) => getVisibleDocuments(session, name)),
    ...getMutations(session).flatMap(({ document }) => document ?? []),
  ].map((document) => document.userId ?? document.assigneeId);
  const { drafts } = session.receiptDrafts.store.getState();
  const leaks = [
    ...ownerIds.filter((ownerId) => ownerId !== userId),
    ...drafts.filter(({ pdfPath }) => !pdfPath.includes(userId)),
    ...[...device.storage.entries.keys()].filter(
      (key) => key.startsWith(CACHE_KEY_PREFIX) && !key.startsWith(getCacheKeyPrefix(userId)),
    ),
  ];
  assertInvariant(leaks.length === 0, `The session of ${userId} has another user's data`, leaks);
}

function isOnServer({ id, mutation }: Change, stored: StoredDocuments, history: History): boolean {
  const document = stored[mutation.collection].find(({ id }) => id === mutation.documentId);
  if (mutation.document === null) return document === undefined;
  if (document === undefined) {
    return [...history.changesById.values()].some(
      (other) => other.mutation.documentId === mutation.documentId && !other.mutation.document,
    );
  }
  // The first read mark wins, and the user is not told about a later one.
  if ('readAt' in document) return document.readAt !== null;
  return document.recentMutationIds.includes(id);
}

/** Tells whether the sequence had a write that `rejection` could not know of. */
function hasCompetingWrite(rejection: Mutation, history: History): boolean {
  const { collection, documentId, document, state } = rejection;
  const changes = [...history.changesById.values()];
  const { writer, userId } = history.changesById.get(getChangeId(rejection));
  const lineageIds = listLineageIds(rejection);
  const unknownChanges = changes.filter(({ id }) => !lineageIds.includes(id));
  const isBaseUnknown = changes.some(
    (change) => lineageIds.includes(change.id) && !change.hasCachedResult,
  );
  const rivals = unknownChanges.filter((change) => isBaseUnknown || change.writer !== writer);

  if (state.reason === 'conflict') {
    const isRivalOnDocument = rivals.some(({ mutation }) => mutation.documentId === documentId);
    return isRivalOnDocument || history.decidedIds.has(documentId);
  }
  if (state.reason === 'timerRunning') {
    return rivals.some(
      (rival) =>
        rival.userId === userId &&
        [...rival.mutation.expectedVersions, rival.mutation.document].some(isTimerRunning),
    );
  }
  return collection === 'odometerLogs' && history.decidedIds.has(document.vehicleId);
}

function assertOutcome(change: Change, stored: StoredDocuments, history: History): void {
  const isStored = isOnServer(change, stored, history);
  const isListed = history.acknowledgedRejections.some((rejection) =>
    listLineageIds(rejection).includes(change.id),
  );
  assertInvariant(isStored || isListed, 'A confirmed change is lost', change);

  const rejection = history.rejectionsByChangeId.get(change.id);
  if (rejection === undefined) return;
  const isApplied = isStored && rejection.document !== null;
  assertInvariant(!isApplied, 'A change is both stored and rejected', rejection);
  assertInvariant(hasCompetingWrite(rejection, history), 'A rejection has no cause', rejection);
}

/** A change that is applied a second time leaves values that are not the latest change's. */
function assertStoredDocument(document, backend: Backend, history: History): void {
  const changes = document.recentMutationIds.map((id) => history.changesById.get(id));
  const isConfirmed = changes.every((change) => change?.mutation.documentId === document.id);
  assertInvariant(isConfirmed, 'A document has a change that was not made to it', document);
  if (changes.length === 0) return;

  const { mutation } = changes.at(-1);
  expect(omit(document, SERVER_FIELDS)).toEqual(omit(mutation.document, SERVER_FIELDS));
  const key = getMediaKey(mutation);
  if (key === null) return;
  expect(backend.filesByKey.get(key)?.toString('base64')).toBe(history.filesByKey.get(key));
}

/** Compares the server's documents and files with what the users were told. */
export function assertServerState(
  stored: StoredDocuments,
  backend: Backend,
  history: History,
): void {
  for (const change of history.changesById.values()) assertOutcome(change, stored, history);
  for (const document of Object.values(stored).flat())
    assertStoredDocument(document, backend, history);

  const runningEntries = stored.timeEntries.filter(isTimerRunning);
  const hasOneTimerPerUser =
    uniqBy(runningEntries, ({ userId }) => userId).length === runningEntries.length;
  assertInvariant(hasOneTimerPerUser, 'Several timers of one user run', runningEntries);

  const lostDraftIds = difference(
    [...history.unseenDraftIds],
    stored.receipts.map(({ id }) => id),
  );
  assertInvariant(lostDraftIds.length === 0, 'A receipt draft is lost', lostDraftIds);
}

export function assertConverged(session: UserSession, stored: StoredDocuments): void {
  for (const name of PRIVATE_COLLECTIONS) {
    const actual = sortBy(getVisibleDocuments(session, name), ['id']);
    const expected = sortBy(
      stored[name].filter(({ userId }) => userId === session.userId),
      ['id'],
    );
    assertInvariant(isEqual(actual, expected), `The phone's ${name} differ`, { actual, expected });
  }
}
