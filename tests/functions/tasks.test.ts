import type { TestUserId } from '../support/server/testDatabase';
import { expectErrorCode, NOW, setUpServerTest } from './serverHarness';

const { callFunction, readDocument, seedDocument } = setUpServerTest('tasks');

const PATH = 'tasks/task';

function setTaskDone(userId: TestUserId, done: boolean, mutationIds = ['tick-1']) {
  return callFunction(userId, 'setTaskDone', { taskId: 'task', done, mutationIds });
}

beforeEach(async () => {
  await seedDocument('projects/gala', { crew: [{ userId: 'colleague', role: 'Rigger' }] });
  await seedDocument(PATH, { assigneeId: 'crew' });
});

it.each(['crew', 'planner'] as const)('records %s as the one who completed it', async (userId) => {
  await setTaskDone(userId, true);
  expect(await readDocument(PATH)).toMatchObject({
    done: true,
    doneAt: NOW,
    doneBy: userId,
    recentMutationIds: ['tick-1'],
  });
});

it('clears doneAt and doneBy when the task is reopened', async () => {
  await setTaskDone('crew', true);
  await setTaskDone('crew', false, ['tick-2']);
  expect(await readDocument(PATH)).toMatchObject({ done: false, doneAt: null, doneBy: null });
});

it("rejects the project's crew when the task has another assignee", async () => {
  await expectErrorCode(setTaskDone('colleague', true), 'permission-denied');
});

it("accepts the project's crew when the task has no assignee", async () => {
  await seedDocument(PATH, { assigneeId: null });
  await setTaskDone('colleague', true);
  expect((await readDocument(PATH))?.done).toBe(true);
});

it("rejects a user outside the project's crew when the task has no assignee", async () => {
  await seedDocument(PATH, { assigneeId: null });
  await expectErrorCode(setTaskDone('crew', true), 'permission-denied');
});

it('keeps the first doneBy and confirms the second mutation', async () => {
  await setTaskDone('crew', true);
  await setTaskDone('planner', true, ['tick-2']);
  expect(await readDocument(PATH)).toMatchObject({
    doneBy: 'crew',
    recentMutationIds: ['tick-1', 'tick-2'],
  });
});

it("does not undo another user's later change on a retry", async () => {
  await setTaskDone('crew', true);
  await setTaskDone('planner', false, ['tick-2']);
  await setTaskDone('crew', true);
  expect((await readDocument(PATH))?.done).toBe(false);
});

it('ignores a delayed call that a later call replaced', async () => {
  await setTaskDone('crew', false, ['tick-1', 'tick-2']);
  await setTaskDone('crew', true, ['tick-1']);
  expect((await readDocument(PATH))?.done).toBe(false);
});

it('rejects a missing task', async () => {
  const input = { taskId: 'missing', done: true, mutationIds: ['tick-1'] };
  await expectErrorCode(callFunction('crew', 'setTaskDone', input), 'not-found');
});
