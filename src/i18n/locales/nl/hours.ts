import type { Translation } from '../../translation';
import type { hours as english } from '../en/hours';

export const hours: Translation<typeof english> = {};
