import type { Translation } from '../../translation';
import type { vehicles as english } from '../en/vehicles';

export const vehicles: Translation<typeof english> = {};
