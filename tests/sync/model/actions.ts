import { TimerRunningError } from '@/sync/writeQueue';

import { waitUntil } from '../../support/waitUntil';
import type { Backend } from './backend';
import type { Company } from './company';
import { FAULTS, isDiskFailing } from './faults';
import type { History } from './history';
import { assertListenerStatuses, assertNoLeak } from './invariants';
import { openSession, type Phone } from './phone';
import { WRITES } from './writes';

export type ActionName = keyof typeof WRITES | keyof typeof FAULTS;

export interface ActionContext {
  backend: Backend;
  company: Company;
  history: History;
  phone: Phone;
  phoneIndex: number;
  stepIndex: number;
  choice: number;
}

/** Does nothing when the user cannot sign in. */
async function runWrite(name: keyof typeof WRITES, context: ActionContext): Promise<void> {
  const { phone } = context;
  const session = await openSession(phone);
  if (session === null) return;
  await phone.runInProcess(async (runtime) => {
    // A screen offers no control until its cached result is read.
    await waitUntil(() => assertListenerStatuses(session, (status) => status !== 'reading'));
    if (runtime.store.getState().session !== session) return;
    assertNoLeak(phone, session);
    await WRITES[name](session, context).catch((error: unknown) => {
      if (!(error instanceof TimerRunningError) && !isDiskFailing(phone)) throw error;
    });
  });
}

export async function runAction(name: ActionName, context: ActionContext): Promise<void> {
  await (name in WRITES ? runWrite(name, context) : FAULTS[name](context));
}
