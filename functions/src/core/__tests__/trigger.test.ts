import { error as logError } from 'firebase-functions/logger';

import { parseDocument } from '../../../../src/domain/collections';
import type { ServerContext } from '../serverContext';
import { createTrigger } from '../trigger';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

function runTrigger(handler: () => Promise<void>) {
  const trigger = createTrigger({} as ServerContext, 'vehicles', handler);
  return (trigger as { run(event: object): Promise<void> }).run({ params: { id: 'truck' } });
}

it('rejects after a failure, so that the event is retried', async () => {
  const error = new Error('Firestore is unavailable');
  await expect(runTrigger(() => Promise.reject(error))).rejects.toBe(error);
});

it('logs an invalid document and does not retry', async () => {
  await runTrigger(async () => void parseDocument('vehicles', 'truck', {}));
  expect(logError).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining('vehicles/truck') }),
  );
});
