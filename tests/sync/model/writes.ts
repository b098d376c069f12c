import { addDays } from '@/domain/dates';
import { createEmptyValues } from '@/domain/receipts/receiptDraft';
import { isTimerRunning } from '@/domain/schemas/timeEntry';
import { canApplyAgain, getRejectionCause } from '@/domain/sync/rejection';
import { getPendingMediaPath } from '@/repositories/mediaStore';
import type { UserSession } from '@/sync/userSession';

import {
  createAvailability,
  createDamageReport,
  createLeaveRequest,
  createOdometerLog,
  createReceipt,
  createUniqueId,
} from '../../support/builders';
import {
  clockOut,
  createFinishedEntry,
  createRunningEntry,
  editNote,
  getMutations,
  getVisibleDocuments,
  TODAY,
} from '../support/syncHelpers';
import type { ActionContext } from './actions';
import { chooseItem } from './steps';

type Write = (session: UserSession, context: ActionContext) => Promise<unknown>;

async function writePendingFile({ phone, history }: ActionContext, key: string): Promise<void> {
  const base64 = btoa((key.endsWith('.pdf') ? '%PDF-' : '\xFF\xD8\xFF') + key);
  await phone.device.services.files.writeBase64(getPendingMediaPath(key), base64);
  history.filesByKey.set(key, base64);
}

function chooseRejection(session: UserSession, choice: number) {
  const rejections = getMutations(session).filter(({ state }) => state.status === 'rejected');
  return chooseItem(rejections, choice);
}

/** Each write does what a screen does, to a document that the phone shows. */
export const WRITES = {
  addEntry: ({ queue }, { phone }) =>
    queue.save('timeEntries', createFinishedEntry(phone.user), null),

  toggleTimer(session, { phone }) {
    const entry = getVisibleDocuments(session, 'timeEntries').find(isTimerRunning);
    if (entry) return clockOut(session, entry, '17:00');
    return session.queue.save('timeEntries', createRunningEntry(phone.user), null);
  },

  async editEntry(session, { choice }) {
    const entries = getVisibleDocuments(session, 'timeEntries').filter(({ deleted }) => !deleted);
    const entry = chooseItem(entries, choice);
    return entry && editNote(session, entry, createUniqueId('note'));
  },

  async toggleEntryDeleted(session, { choice }) {
    const entry = chooseItem(getVisibleDocuments(session, 'timeEntries'), choice);
    return entry && session.queue.save('timeEntries', { ...entry, deleted: !entry.deleted }, entry);
  },

  setAvailability(session, { choice }) {
    const date = addDays(TODAY, choice % 2);
    const day = createAvailability({ userId: session.userId, date, reason: createUniqueId('day') });
    const base = getVisibleDocuments(session, 'availability').find(({ id }) => id === day.id);
    return session.queue.save('availability', day, base ?? null);
  },

  requestLeave: ({ queue, userId }, { phoneIndex }) =>
    queue.save('leaveRequests', createLeaveRequest({ userId, hours: phoneIndex + 1 }), null),

  // A request of the other phone is left out: a delete leaves no mutation id, so that phone's
  // retry after a lost response creates the request again. docs/architecture.md states this limit.
  async withdrawLeave(session, { choice, phoneIndex, company }) {
    const requests = getVisibleDocuments(session, 'leaveRequests').filter(
      ({ id, hours, status }) =>
        status === 'pending' && (id === company.leaveRequest.id || hours === phoneIndex + 1),
    );
    const request = chooseItem(requests, choice);
    return request && session.queue.remove('leaveRequests', request);
  },

  async toggleTask(session, { phone }) {
    const tasks = getVisibleDocuments(session, 'tasks');
    const task = tasks.find(({ assigneeId }) => assigneeId === session.userId);
    if (!task) return undefined;
    const doneAt = task.done ? null : phone.device.clock.now();
    return session.queue.save('tasks', { ...task, done: !task.done, doneAt }, task);
  },

  async submitReceipt({ userId, receiptDrafts }, context) {
    const receipt = createReceipt({ userId, date: TODAY });
    const { id, pdfPath, createdAt } = receipt;
    const values = createEmptyValues(receipt.paidWith);
    await writePendingFile(context, pdfPath);
    await receiptDrafts.add({ id, pdfPath, createdAt, values, pageCount: 1, isRecognized: false });
    context.history.unseenDraftIds.add(id);
    await receiptDrafts.submit(receipt);
  },

  async editReceipt(session, { choice }) {
    const receipt = chooseItem(getVisibleDocuments(session, 'receipts'), choice);
    const note = createUniqueId('note');
    return receipt && session.queue.save('receipts', { ...receipt, note }, receipt);
  },

  async reportDamage({ queue, userId }, context) {
    const photoPath = `damageReports/${userId}/${createUniqueId('photo')}.jpg`;
    await writePendingFile(context, photoPath);
    return queue.save('damageReports', createDamageReport({ userId, photoPath }), null);
  },

  logOdometer({ queue, userId }, { company: { vehicle }, stepIndex }) {
    const km = vehicle.lastOdometerKm + stepIndex;
    const log = createOdometerLog({ userId, vehicleId: vehicle.id, date: TODAY, km });
    return queue.save('odometerLogs', log, null);
  },

  async markRead(session, { phone }) {
    const unread = getVisibleDocuments(session, 'notifications').find(({ readAt }) => !readAt);
    const readAt = phone.device.clock.now();
    return unread && session.queue.save('notifications', { ...unread, readAt }, unread);
  },

  async applyAgain(session, { choice, history }) {
    const mutation = chooseRejection(session, choice);
    if (mutation?.state.status !== 'rejected') return;
    const { reason, serverDocument } = mutation.state;
    if (!canApplyAgain(getRejectionCause(mutation.collection, reason, serverDocument))) return;
    await session.queue.applyAgain(mutation);
    history.acknowledgedRejections.push(mutation);
  },

  async discardRejection(session, { choice, history }) {
    const mutation = chooseRejection(session, choice);
    if (!mutation) return;
    history.acknowledgedRejections.push(mutation);
    await session.queue.discard(mutation);
  },
} satisfies Record<string, Write>;
