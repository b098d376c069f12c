import type { Translation } from '../../translation';
import type { schedule as english } from '../en/schedule';

export const schedule: Translation<typeof english> = {};
