import { createItem } from '../../../../tests/support/builders';
import { calculateAvailableFraction, getStockLevel } from '../stock';

describe('stock', () => {
  it.each([
    [-1, 'none'],
    [0, 'none'],
    [3, 'low'],
    [4, 'available'],
  ])('with %i of 12 available has level %s', (stockAvailable, expected) => {
    expect(getStockLevel(createItem({ stockAvailable, stockTotal: 12 }))).toBe(expected);
  });

  it('has fraction 0 when stockTotal is 0', () => {
    expect(calculateAvailableFraction(createItem({ stockAvailable: 0, stockTotal: 0 }))).toBe(0);
  });
});
