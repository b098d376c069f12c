import type { Translation } from '../../translation';
import type { availability as english } from '../en/availability';

export const availability: Translation<typeof english> = {};
