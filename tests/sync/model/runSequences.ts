import { setTimeout as delay } from 'node:timers/promises';

import { sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { limitAsync } from 'es-toolkit/promise';

import type { UserSession } from '@/sync/userSession';

import { waitUntil } from '../../support/waitUntil';
import { getMutations } from '../support/syncHelpers';
import { runAction } from './actions';
import { startBackend } from './backend';
import { fetchStoredDocuments, seedCompany } from './company';
import { restoreDisk } from './faults';
import { createHistory, type History } from './history';
import {
  assertConverged,
  assertDrained,
  assertListenerStatuses,
  assertNoLeak,
  assertServerState,
} from './invariants';
import { createPhone, openSession, type Phone } from './phone';
import type { Sequence, Step } from './steps';

/** Longer than a request's timeout plus the longest retry delay. */
const SYNC_TIMEOUT_MS = 120_000;

/** Signs in again as needed, until the session of `phone.user` passes `assertion`. */
function waitForSession(phone: Phone, assertion: (session: UserSession) => void) {
  return waitUntil(async () => {
    const session = await openSession(phone);
    if (session === null) throw new Error(`User ${phone.user.id} cannot sign in`);
    assertion(session);
    return session;
  }, SYNC_TIMEOUT_MS);
}

function assertLive(session: UserSession): void {
  assertListenerStatuses(session, (status) => status === 'live');
}

/** Ends every fault, and waits until the queue of each of the phone's users has drained. */
async function drainPhone(phone: Phone, history: History): Promise<void> {
  phone.writeCountUntilKill = Infinity;
  restoreDisk(phone);
  phone.device.goOnline();
  for (const user of sortBy([...phone.usersById.values()], [(user) => +(user !== phone.user)])) {
    phone.user = user;
    const session = await waitForSession(phone, (session) => {
      assertLive(session);
      assertDrained(session);
    });
    assertNoLeak(phone, session);
    history.acknowledgedRejections.push(...getMutations(session));
    for (const { id } of session.receiptDrafts.store.getState().drafts) {
      history.unseenDraftIds.delete(id);
    }
  }
}

async function runSequence(steps: Step[], history: History): Promise<void> {
  const backend = await startBackend();
  const company = await seedCompany(backend);
  const [user] = company.users;
  const phones = await Promise.all(
    ['A', 'B'].map((name) => createPhone(name, user, backend, history)),
  );
  try {
    await Promise.all(phones.map((phone) => waitForSession(phone, assertLive)));
    for (const [stepIndex, { action, phoneIndex, choice, delayMs }] of steps.entries()) {
      const phone = phones[phoneIndex];
      await runAction(action, { backend, company, history, phone, phoneIndex, stepIndex, choice });
      await delay(delayMs);
    }
    if (steps.some(({ action }) => action === 'deactivateUser'))
      await backend.setUserActive(user.id, true);
    await Promise.all(phones.map((phone) => drainPhone(phone, history)));

    const stored = await fetchStoredDocuments(backend);
    assertServerState(stored, backend, history);
    for (const phone of phones)
      await waitForSession(phone, (session) => assertConverged(session, stored));
  } finally {
    await Promise.all(phones.map((phone) => phone.kill()));
    await Promise.all(phones.map((phone) => phone.device.network.close()));
    await backend.close();
  }
}

/**
 * Runs seeded sequences of writes and faults, each on two phones with the real runtime. A seed
 * fixes the steps but not the timing of the requests, so a failure is reported without shrinking.
 */
export async function runSequences(sequences: Sequence[], concurrency: number) {
  const failures: string[] = [];
  const runLimited = limitAsync(async ({ index, steps }: Sequence) => {
    const history = createHistory();
    await runSequence(steps, history).catch((error: Error) => {
      const stepNames = steps.map((step) => `${'AB'[step.phoneIndex]}.${step.action}`).join(' ');
      failures.push(`Sequence ${index}: ${stepNames}\n${error.stack}`);
    });
    return history;
  }, concurrency);
  const histories = await Promise.all(sequences.map(runLimited));
  return {
    failures,
    changeCount: sumBy(histories, ({ changesById }) => changesById.size),
    rejectionCount: sumBy(histories, ({ rejectionsByChangeId }) => rejectionsByChangeId.size),
  };
}
