import type { Translation } from '../../translation';
import type { requests as english } from '../en/requests';

export const requests: Translation<typeof english> = {};
