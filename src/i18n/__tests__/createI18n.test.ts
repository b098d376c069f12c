import { flattenObject, mapValues } from 'es-toolkit/object';

import { createI18n } from '../createI18n';
import { dutchMessages } from '../locales/dutchMessages';
import { englishMessages } from '../locales/englishMessages';

function listPlaceholders(messages) {
  return mapValues(flattenObject(messages), (text) =>
    [...new Set(String(text).match(/{{\w+/g))].sort(),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('createI18n', () => {
  it('keeps instances independent', () => {
    const instances = [createI18n('en'), createI18n('nl')];
    expect(instances.map(({ t }) => t('common.cancel'))).toEqual(['Cancel', 'Annuleren']);
  });

  it('does not escape interpolated text', () => {
    expect(createI18n('en').t('planning.callsheet.call', { name: "O'Neil & <Co>" })).toBe(
      "Call O'Neil & <Co>",
    );
  });

  it('writes a Dutch weekday in lower case inside a sentence', () => {
    expect(createI18n('nl').t('schedule.editor.saved', { count: 1, date: 'Di 12 jan' })).toBe(
      'Dienst opgeslagen voor di 12 jan',
    );
  });

  it('pluralizes without Intl.PluralRules, as on Hermes', () => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });
    const { t } = createI18n('nl');
    expect([0, 1, 2].map((count) => t('common.pendingChanges.rejected', { count }))).toEqual([
      '0 wijzigingen zijn niet opgeslagen',
      '1 wijziging is niet opgeslagen',
      '2 wijzigingen zijn niet opgeslagen',
    ]);
  });

  it('has the same keys and placeholders in Dutch as in English', () => {
    expect(listPlaceholders(dutchMessages)).toEqual(listPlaceholders(englishMessages));
  });
});
