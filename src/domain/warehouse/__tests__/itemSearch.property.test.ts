import fc from 'fast-check';

import { createItem } from '../../../../tests/support/builders';
import { buildItemIndex } from '../itemIndex';
import { searchItems } from '../itemSearch';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };

// A small alphabet makes matches and equal names frequent.
const textArbitrary = (maxLength) =>
  fc.string({ unit: fc.constantFrom(...'aAéeÉ12 -'), maxLength });
const itemArbitrary = fc
  .record({ name: textArbitrary(10), code: textArbitrary(5) })
  .map((fields) => createItem(fields));
const itemsArbitrary = fc.array(itemArbitrary, { minLength: 1, maxLength: 40, size: 'max' });

function createIndex(items, previousIndex = []) {
  return buildItemIndex(items, previousIndex, async () => undefined);
}

function foldText(text) {
  return text.toLowerCase().replaceAll('é', 'e');
}

function compactText(text) {
  return foldText(text).replace(/[ -]/g, '');
}

function isReferenceMatch({ name, code }, query) {
  const fields = [foldText(name).replaceAll('-', ''), compactText(code)];
  const words = foldText(query).split(/[ -]/);
  return words.every((word) => fields.some((field) => field.includes(word)));
}

describe('item search properties', () => {
  it('returns the same items as a reference filter', () =>
    fc.assert(
      fc.asyncProperty(itemsArbitrary, textArbitrary(4), async (items, query) => {
        const actualIds = searchItems(await createIndex(items), query).map(({ id }) => id);
        const expectedIds = items
          .filter((item) => isReferenceMatch(item, query))
          .map(({ id }) => id);
        expect(actualIds.sort()).toEqual(expectedIds.sort());
      }),
      PROPERTY_OPTIONS,
    ));

  it('ranks an exact code first, with separators at any position', () =>
    fc.assert(
      fc.asyncProperty(itemsArbitrary, fc.constantFrom('', ' ', '-'), async (items, separator) => {
        const code = compactText(items[0].code);
        fc.pre(code !== '');
        const [firstMatch] = searchItems(await createIndex(items), [...code].join(separator));
        expect(compactText(firstMatch.code)).toBe(code);
      }),
      PROPERTY_OPTIONS,
    ));

  it('gives an updated index the entries and order of a new one', () =>
    fc.assert(
      fc.asyncProperty(
        itemsArbitrary,
        itemsArbitrary,
        itemsArbitrary,
        async (kept, removed, added) => {
          const previousIndex = await createIndex([...removed, ...kept]);
          const items = [...added, ...kept];
          expect(await createIndex(items, previousIndex)).toEqual(await createIndex(items));
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 50 },
    ));
});
