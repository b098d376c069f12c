import type { Translation } from '../../translation';
import type { damage as english } from '../en/damage';

export const damage: Translation<typeof english> = {};
