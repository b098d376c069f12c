type Cleanup = () => void | Promise<void>;

const cleanups: Cleanup[] = [];

/** Runs `cleanup` after the current test or, when called from `beforeAll`, after the file. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

export function countCleanups(): number {
  return cleanups.length;
}

/** Runs the cleanups from `startIndex` on, last registered first. */
export async function runCleanups(startIndex = 0): Promise<void> {
  for (const cleanup of cleanups.splice(startIndex).reverse()) await cleanup();
}
