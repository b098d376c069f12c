import type { Translation } from '../../translation';
import type { warehouse as english } from '../en/warehouse';

export const warehouse: Translation<typeof english> = {};
