import type { Translation } from '../../translation';
import type { more as english } from '../en/more';

export const more: Translation<typeof english> = {};
