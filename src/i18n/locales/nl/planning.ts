import type { Translation } from '../../translation';
import type { planning as english } from '../en/planning';

export const planning: Translation<typeof english> = {};
