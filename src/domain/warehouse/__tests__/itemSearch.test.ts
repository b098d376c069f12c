import { createItem } from '../../../../tests/support/builders';
import { buildItemIndex, INDEX_BATCH_SIZE } from '../itemIndex';
import { findItemsByBarcode, searchItems } from '../itemSearch';

const ITEMS = [
  ['LX-100', 'Moving head spot'],
  ['LX-1001', 'Fresnel'],
  ['PW 20', 'Adapter for LX-100'],
  ['AU-30', 'In-ear monitor'],
  ['ST-40', 'Café table'],
].map(([code, name]) => createItem({ code, name }));

function createIndex(items, previousIndex = []) {
  return buildItemIndex(items, previousIndex, async () => undefined);
}

async function searchCodes(query) {
  return searchItems(await createIndex(ITEMS), query).map(({ code }) => code);
}

describe('searchItems', () => {
  it('orders all items by name for a blank query', async () => {
    expect(await searchCodes(' ')).toEqual(['PW 20', 'ST-40', 'LX-1001', 'AU-30', 'LX-100']);
  });

  it.each([
    ['case', 'FRESNEL', 'LX-1001'],
    ['an accent in the name', 'cafe', 'ST-40'],
    ['an accent in the query', 'frésnel', 'LX-1001'],
    ['word order', 'spot moving', 'LX-100'],
    ['a dash in the code', 'au30', 'AU-30'],
    ['a space in the code', 'pw20', 'PW 20'],
    ['a typographic dash in the query', 'pw–20', 'PW 20'],
    ['a dash in the name', 'inear', 'AU-30'],
  ])('ignores %s', async (_difference, query, expectedCode) => {
    expect(await searchCodes(query)).toEqual([expectedCode]);
  });

  it('requires each word', async () => {
    expect(await searchCodes('moving table')).toEqual([]);
  });

  it('treats regular expression syntax as text', async () => {
    expect(await searchCodes('.*')).toEqual([]);
  });

  it('ranks an exact code, then a code prefix, then a name', async () => {
    expect(await searchCodes('lx 100')).toEqual(['LX-100', 'LX-1001', 'PW 20']);
  });
});

describe('findItemsByBarcode', () => {
  const items = ['A-11', 'A1-1', 'B-22', ''].map((code) => createItem({ code, name: code }));

  it.each([
    ['ignores case and separators', 'b22\n', ['B-22']],
    ['does not match a prefix', 'B-2', []],
    ['prefers a literal match', 'A1-1', ['A1-1']],
    ['returns each match of an ambiguous code', 'A11', ['A-11', 'A1-1']],
    ['does not match an item without a code', '-', []],
  ])('%s', async (_title, barcode, expectedCodes) => {
    const matches = findItemsByBarcode(await createIndex(items), barcode);
    expect(matches.map(({ code }) => code).sort()).toEqual(expectedCodes);
  });
});

describe('buildItemIndex', () => {
  const longList = Array.from({ length: 2.5 * INDEX_BATCH_SIZE }, (_, index) =>
    createItem({ name: `cable ${String((index * 7919) % 10_000).padStart(4, '0')}` }),
  );

  it('orders a list of several batches by name', async () => {
    const names = (await createIndex(longList)).map(({ item }) => item.name);
    expect(names).toEqual(longList.map(({ name }) => name).sort());
  });

  it('yields to the event loop for a list of several batches', async () => {
    const yieldToEventLoop = jest.fn();
    await buildItemIndex(longList, [], yieldToEventLoop);
    expect(yieldToEventLoop).toHaveBeenCalled();
  });

  it('creates only the entry of a changed item', async () => {
    const previousIndex = await createIndex(longList);
    const changedItem = { ...longList[0], stockAvailable: 0 };
    const index = await createIndex([changedItem, ...longList.slice(1)], previousIndex);
    const previousEntries = new Set(previousIndex);
    const newEntries = index.filter((entry) => !previousEntries.has(entry));
    expect(newEntries.map(({ item }) => item)).toEqual([changedItem]);
  });
});
