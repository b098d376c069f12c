import type { Translation } from '../../translation';
import type { signIn as english } from '../en/signIn';

export const signIn: Translation<typeof english> = {};
