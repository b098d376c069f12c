import { HOUR_MS } from '@/domain/dates';

import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { createNotification, createTask, createTimeEntry } from '../../../tests/support/builders';
import { createSessionQueries } from '../queries';
import { createQueryCache } from '../queryCache';
import { openWriteQueue } from '../writeQueue';

const USER_ID = 'user-1';
const CONFLICT = { status: 'rejected', reason: 'conflict', serverDocument: null };

/** Opens the queue and the cache of one process on the disk of `services`. */
async function openProcess(services = createFakeServices()) {
  const queries = createSessionQueries(USER_ID, services.clock.now());
  const cache = createQueryCache(services, USER_ID);
  const queue = await openWriteQueue(services, USER_ID, cache, queries);
  const listMutations = () => queue.store.getState().mutations;
  return {
    services,
    cache,
    queue,
    listMutations,
    recordSent: (sentAt) => queue.recordOutcome(listMutations()[0], { status: 'sent', sentAt }),
    async receiveSnapshot(queryKey, changedDocuments, listenedAt) {
      cache.applySnapshot(queryKey, {
        changedDocuments,
        removedIds: [],
        isComplete: true,
        listenedAt,
      });
      await cache.flushOrEvict([]);
    },
  };
}

describe('a sent mutation', () => {
  it('stays while the cached result is from a listener of an earlier process', async () => {
    const entry = createTimeEntry();
    const first = await openProcess();
    await first.receiveSnapshot('timeEntries', [entry], HOUR_MS);
    const second = await openProcess(first.services);
    await second.cache.load('timeEntries');
    await second.queue.save('timeEntries', { ...entry, note: 'edited' }, entry);
    await second.recordSent(1);

    await second.queue.removeReflected();

    expect(second.listMutations()).toHaveLength(1);
  });

  it('is removed by the first snapshot of a later process', async () => {
    const first = await openProcess();
    await first.queue.save('timeEntries', createTimeEntry(), null);
    await first.recordSent(HOUR_MS);
    const second = await openProcess(first.services);
    await second.receiveSnapshot('timeEntries', [], 1);

    await second.queue.removeReflected();

    expect(second.listMutations()).toEqual([]);
  });

  it('is removed when the server’s doneAt is inside the query and the device’s is not', async () => {
    const task = createTask();
    const { queue, recordSent, receiveSnapshot, listMutations } = await openProcess();
    const doneTask = await queue.save('tasks', { ...task, done: true, doneAt: 0 }, task);
    await recordSent(2);
    await receiveSnapshot('tasks', [{ ...doneTask, doneAt: Date.now() }], 1);

    await queue.removeReflected();

    expect(listMutations()).toEqual([]);
  });

  it('is removed when it is a read mark that another device set first', async () => {
    const notification = createNotification({ createdAt: Date.now() });
    const { queue, recordSent, receiveSnapshot, listMutations } = await openProcess();
    await queue.save('notifications', { ...notification, readAt: 2 }, notification);
    await recordSent(2);
    await receiveSnapshot('notifications', [{ ...notification, readAt: 1 }], 1);

    await queue.removeReflected();

    expect(listMutations()).toEqual([]);
  });

  it('leaves no earlier version on disk when the cache cannot be written', async () => {
    const entry = createTimeEntry();
    const { services, queue, recordSent, receiveSnapshot } = await openProcess();
    await receiveSnapshot('timeEntries', [entry], 1);
    const edited = await queue.save('timeEntries', { ...entry, note: 'edited' }, entry);
    await recordSent(2);
    services.storage.writeError = new Error('disk I/O error');
    await receiveSnapshot('timeEntries', [edited], 1);

    await queue.removeReflected();

    const { cache } = await openProcess(services);
    await cache.load('timeEntries');
    expect(cache.store.getState().results).toEqual({});
  });
});

describe('a rejection', () => {
  it('is stored on a full disk by evicting the cache', async () => {
    const entry = createTimeEntry();
    const { services, queue, receiveSnapshot, listMutations } = await openProcess();
    await receiveSnapshot('timeEntries', [entry], 1);
    await queue.save('timeEntries', { ...entry, note: 'edited' }, entry);
    services.storage.capacity = [...services.storage.entries.values()].join('').length;

    await queue.recordOutcome(listMutations()[0], CONFLICT);

    expect((await openProcess(services)).listMutations()).toMatchObject([{ state: CONFLICT }]);
  });

  it('leaves the mutation pending when it cannot be stored', async () => {
    const { services, queue, listMutations } = await openProcess();
    await queue.save('timeEntries', createTimeEntry(), null);
    services.storage.writeError = new Error('disk I/O error');

    await expect(queue.recordOutcome(listMutations()[0], CONFLICT)).rejects.toThrow('I/O');

    expect(listMutations()).toMatchObject([{ state: { status: 'pending' } }]);
  });
});
