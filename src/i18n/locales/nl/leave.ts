import type { Translation } from '../../translation';
import type { leave as english } from '../en/leave';

export const leave: Translation<typeof english> = {};
