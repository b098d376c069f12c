import { lowerFirst } from 'es-toolkit/string';
import { createInstance, type i18n } from 'i18next';

import type { Locale } from '@/domain/schemas/user';

import { dutchMessages } from './locales/dutchMessages';
import { englishMessages } from './locales/englishMessages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishMessages };
  }
}

/**
 * Hermes has no Intl.PluralRules. For a locale without a region, i18next then selects `_one` for a
 * count of 1 and `_other` otherwise, which is correct for English and Dutch.
 */
export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: englishMessages }, nl: { translation: dutchMessages } },
    initAsync: false,
    // Messages are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  // A formatted date starts with a capital, which a Dutch weekday loses inside a sentence.
  instance.services.formatter?.add('lowerFirst', lowerFirst);
  return instance;
}
