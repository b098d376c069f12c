import { toDatetime } from '@/domain/dates';
import { TimerRunningError } from '@/sync/writeQueue';

import { queryDocuments, readDocument, seedUser } from '../support/admin';
import {
  clockOut,
  createRunningEntry,
  getMutations,
  startSyncedDevice,
  TODAY,
  waitForEmptyQueue,
  waitForRejection,
} from './support/syncHelpers';

it('queues one entry when two clock-ins start at once', async () => {
  const user = await seedUser();
  const { device, session } = await startSyncedDevice(user);
  device.goOffline();

  const firstClockIn = session.queue.save('timeEntries', createRunningEntry(user), null);
  const secondClockIn = session.queue.save('timeEntries', createRunningEntry(user), null);

  await expect(secondClockIn).rejects.toThrow(TimerRunningError);
  expect(getMutations(session)).toMatchObject([{ documentId: (await firstClockIn).id }]);
});

it('keeps the first clock-in and rejects the later one of an offline device', async () => {
  const user = await seedUser();
  const first = await startSyncedDevice(user);
  const second = await startSyncedDevice(user);
  second.device.goOffline();
  await first.session.queue.save('timeEntries', createRunningEntry(user, '08:00'), null);
  await waitForEmptyQueue(first.session);
  await second.session.queue.save('timeEntries', createRunningEntry(user, '08:05'), null);

  second.device.goOnline();

  expect((await waitForRejection(second.session)).state).toMatchObject({ reason: 'timerRunning' });
  expect(await queryDocuments('timeEntries', { userId: user.id })).toMatchObject([
    { start: toDatetime(TODAY, '08:00'), running: true },
  ]);
});

it('keeps the first clock-out and rejects the later one of an offline device', async () => {
  const user = await seedUser();
  const first = await startSyncedDevice(user);
  const entry = await first.session.queue.save('timeEntries', createRunningEntry(user), null);
  await waitForEmptyQueue(first.session);
  const second = await startSyncedDevice(user);
  second.device.goOffline();
  await clockOut(first.session, entry, '14:00');
  await waitForEmptyQueue(first.session);
  await clockOut(second.session, entry, '22:00');

  second.device.goOnline();

  expect((await waitForRejection(second.session)).document).toMatchObject({
    end: toDatetime(TODAY, '22:00'),
  });
  expect(await readDocument('timeEntries', entry.id)).toMatchObject({
    end: toDatetime(TODAY, '14:00'),
  });
});

it('sends an offline clock-in and clock-out as a finished entry while another timer runs', async () => {
  const user = await seedUser();
  const first = await startSyncedDevice(user);
  const second = await startSyncedDevice(user);
  second.device.goOffline();
  await first.session.queue.save('timeEntries', createRunningEntry(user, '15:00'), null);
  await waitForEmptyQueue(first.session);
  const entry = await second.session.queue.save('timeEntries', createRunningEntry(user), null);
  await clockOut(second.session, entry, '12:00');

  second.device.goOnline();
  await waitForEmptyQueue(second.session);

  expect(await readDocument('timeEntries', entry.id)).toMatchObject({ running: false });
});

it('sends an offline clock-out before the clock-in that follows it', async () => {
  const user = await seedUser();
  const { device, session } = await startSyncedDevice(user);
  const morning = await session.queue.save('timeEntries', createRunningEntry(user), null);
  await waitForEmptyQueue(session);
  device.goOffline();
  await clockOut(session, morning, '12:00');
  const afternoon = await session.queue.save(
    'timeEntries',
    createRunningEntry(user, '13:00'),
    null,
  );

  device.goOnline();
  await waitForEmptyQueue(session);

  expect(await readDocument('users', user.id)).toMatchObject({ runningTimeEntryId: afternoon.id });
});
