import { act, screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, toDatetime } from '@/domain/dates';
import { getQueueKeyPrefix } from '@/repositories/storageKeys';

import { readDocument, seedDocument, seedUser, updateDocument } from '../support/admin';
import { openLink, renderAppAtLink, restartApp } from '../support/app';
import { createReceipt, createShift, createTask, createTimeEntry } from '../support/builders';
import { FIXED_DATE, setFixedDate } from '../support/fixedDate';
import { findAndPress } from '../support/gestures';
import { waitForDocument } from '../support/serverAssertions';
import { waitUntil } from '../support/waitUntil';

function openSettings(user) {
  return renderAppAtLink(user, 'showday://settings');
}

async function tickTaskOffline() {
  const user = await seedUser();
  const task = await seedDocument('tasks', createTask({ assigneeId: user.id }));
  const device = await renderAppAtLink(user, 'showday://tasks');
  await screen.findByText(task.title);
  await act(async () => device.goOffline());
  await findAndPress(task.title, 'checkbox');
  return { device, task };
}

describe('Settings', () => {
  it('shows the account and its contract', async () => {
    const user = await seedUser({ contractHoursPerWeek: 32 });
    await openSettings(user);
    expect(await screen.findByText(user.email)).toBeOnTheScreen();
    expect(screen.getByText('Contract of 32 hours a week')).toBeOnTheScreen();
  });

  it('keeps the chosen language after a restart', async () => {
    const device = await openSettings(await seedUser());
    await findAndPress(/Language/);
    await findAndPress('Nederlands', 'radio');
    await restartApp(device);
    await openLink(device, 'showday://settings');
    expect(await screen.findByText('Deze telefoon')).toBeOnTheScreen();
  });

  it('applies the chosen appearance to native controls', async () => {
    const device = await openSettings(await seedUser());
    await findAndPress(/Appearance/);
    await findAndPress('Dark', 'radio');
    expect(device.system.colorScheme).toBe('dark');
  });

  it('schedules a reminder with the chosen lead time', async () => {
    const user = await seedUser();
    const shift = await seedDocument(
      'shifts',
      createShift({ userId: user.id, start: Date.now() + DAY_MS }),
    );
    const device = await openSettings(user);
    await findAndPress(/Shift reminder/);
    await findAndPress('2h before the start', 'radio');
    await waitUntil(() =>
      expect(device.reminders.scheduled).toMatchObject([{ triggerAt: shift.start - 2 * HOUR_MS }]),
    );
  });
});

describe('sign-out', () => {
  it('returns to the sign-in screen after a confirmation', async () => {
    await openSettings(await seedUser());
    await findAndPress('Sign out');
    await screen.findByText('Sign out of Showday?');
    await findAndPress('Sign out');
    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  it('says first that changes are pending', async () => {
    const { device } = await tickTaskOffline();
    await openLink(device, 'showday://settings');
    await findAndPress('Sign out');
    expect(await screen.findByText('1 change has not synced')).toBeOnTheScreen();
  });
});

describe('Sync status', () => {
  /** Signs in with a queued edit of a document that has since changed on the server. */
  async function sendStaleEdit(collection, base, edit, serverChanges) {
    await seedDocument(collection, base);
    await updateDocument(collection, base.id, serverChanges);
    const mutation = {
      id: 'edit',
      sequence: 1,
      createdAt: toDatetime(FIXED_DATE),
      collection,
      documentId: base.id,
      document: { ...base, ...edit, recentMutationIds: ['edit'] },
      expectedVersions: [base],
      state: { status: 'pending' },
    };
    const user = await readDocument('users', base.userId);
    await renderAppAtLink(user, 'showday://sync', (device) => {
      setFixedDate(device);
      device.storage.entries.set(
        getQueueKeyPrefix(user.id) + mutation.id,
        JSON.stringify(mutation),
      );
    });
    await screen.findByText('Not saved');
  }

  async function sendStaleEntry() {
    const entry = createTimeEntry({ userId: (await seedUser()).id });
    await sendStaleEdit('timeEntries', entry, { note: 'Load-out' }, { note: 'Rigging' });
    return entry;
  }

  it('lists a pending change until it has synced', async () => {
    const { device, task } = await tickTaskOffline();
    await openLink(device, 'showday://sync');
    await screen.findByText('Waiting to sync');
    expect(screen.getByText(new RegExp(task.title))).toBeOnTheScreen();
    await act(async () => device.goOnline());
    await waitUntil(() => expect(screen.queryByText('Everything is synced')).toBeOnTheScreen());
  });

  it('shows a toast for a new rejection', async () => {
    await sendStaleEntry();
    expect(screen.getByText(/^One of your changes was not saved/)).toBeOnTheScreen();
  });

  it('shows the rejected values, the reason and the server version', async () => {
    await sendStaleEntry();
    expect(screen.getByText(/09:00 – 17:00\s+Load-out/)).toBeOnTheScreen();
    expect(screen.getByText(/^This was changed by your planner/)).toBeOnTheScreen();
    expect(screen.getByText(/09:00 – 17:00\s+Rigging/)).toBeOnTheScreen();
  });

  it('applies a rejected change again', async () => {
    const { id } = await sendStaleEntry();
    await findAndPress('Apply again');
    await waitForDocument('timeEntries', id, { note: 'Load-out' });
  });

  it('discards a rejected change after a confirmation', async () => {
    await sendStaleEntry();
    await findAndPress('Discard');
    await findAndPress('Discard change');
    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('does not offer "Apply again" for a processed receipt', async () => {
    const receipt = createReceipt({ userId: (await seedUser()).id });
    await sendStaleEdit('receipts', receipt, { note: 'Tape' }, { status: 'processed' });
    expect(screen.getByText(/^This receipt has been processed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Apply again' })).not.toBeOnTheScreen();
  });
});
