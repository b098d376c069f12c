import { Mutex } from 'es-toolkit/promise';

export type SerialExecutor = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs each task after the previous one has settled. */
export function createSerialExecutor(): SerialExecutor {
  const mutex = new Mutex();
  return async (task) => {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}
