import { renderHook } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { useCardListCells } from '../useCardListCells';

const createItems = (count) => range(count).map((index) => ({ id: `item-${index}` }));

it('keeps the identity of the cells that did not change', () => {
  const [first, second] = createItems(2);
  const { result, rerender } = renderHook(useCardListCells, {
    initialProps: [{ key: 'all', title: 'All', items: [first, second] }],
  });
  const previousCells = result.current;

  rerender([{ key: 'all', title: 'All', items: [first, { ...second, done: true }] }]);

  const isReused = result.current.map((cell, index) => cell === previousCells[index]);
  expect(isReused).toEqual([true, true, false]);
});

it('returns the start of a long list first, and then all of it', () => {
  const sections = [{ key: 'all', items: createItems(100) }];
  const cellCounts = [];

  renderHook(() => cellCounts.push(useCardListCells(sections).length));

  expect(cellCounts).toEqual([40, 100]);
});
