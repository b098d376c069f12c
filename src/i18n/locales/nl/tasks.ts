import type { Translation } from '../../translation';
import type { tasks as english } from '../en/tasks';

export const tasks: Translation<typeof english> = {};
