/** Unlike Promise.all, rejects only after every operation has finished, so none is interrupted. */
export async function waitForAll<Result>(operations: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(operations);
  return Promise.all(operations);
}
