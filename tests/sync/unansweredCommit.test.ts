import { seedUser, updateDocument } from '../support/admin';
import { waitUntil } from '../support/waitUntil';
import { createFinishedEntry, getMutations, startSyncedDevice } from './support/syncHelpers';

async function startWithUnansweredCommit() {
  const user = await seedUser();
  const { device, session } = await startSyncedDevice(user);
  const responseWithheld = device.network.withholdNextResponse();
  await session.queue.save('timeEntries', createFinishedEntry(user), null);
  await responseWithheld;
  return { user, session };
}

it('sends a later change while a commit is unanswered', async () => {
  const { user, session } = await startWithUnansweredCommit();

  const { id } = await session.queue.save('timeEntries', createFinishedEntry(user), null);

  await waitUntil(() =>
    expect(getMutations(session).map(({ documentId }) => documentId)).not.toContain(id),
  );
});

it('receives a server change while a commit is unanswered', async () => {
  const { user, session } = await startWithUnansweredCommit();

  await updateDocument('users', user.id, { name: 'Renamed' });

  await waitUntil(() => expect(session.store.getState().user.name).toBe('Renamed'));
});
