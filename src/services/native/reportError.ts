/** Writes `error` to the device log. */
export function reportError(error: unknown): void {
  console.error(error);
}
