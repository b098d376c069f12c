import type { Clock } from '../systemServices';

export const clock: Clock = { now: () => Date.now() };
