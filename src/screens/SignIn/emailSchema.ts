import type { TFunction } from 'i18next';
import { z } from 'zod';

export function createEmailSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, t('signIn.emailRequired'))
    .regex(z.regexes.unicodeEmail, t('signIn.emailInvalid'));
}
