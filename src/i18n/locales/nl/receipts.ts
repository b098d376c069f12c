import type { Translation } from '../../translation';
import type { receipts as english } from '../en/receipts';

export const receipts: Translation<typeof english> = {};
