import type { Translation } from '../../translation';
import type { calendar as english } from '../en/calendar';

export const calendar: Translation<typeof english> = {};
