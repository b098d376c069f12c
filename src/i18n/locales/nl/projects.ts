import type { Translation } from '../../translation';
import type { projects as english } from '../en/projects';

export const projects: Translation<typeof english> = {};
