import { createShift } from '../../../../tests/support/builders';
import { toDatetime } from '../../dates';
import { selectShiftsInRange } from '../plannedShifts';

describe('selectShiftsInRange', () => {
  const range = { from: '2027-01-25', to: '2027-01-25' };
  const start = toDatetime('2027-01-24', '18:00');

  it('includes a shift that continues from the previous date', () => {
    const shift = createShift({ start, end: toDatetime('2027-01-25', '02:00') });
    expect(selectShiftsInRange([shift], range)).toEqual([shift]);
  });

  it('excludes a shift that ends at the start of the range', () => {
    expect(
      selectShiftsInRange([createShift({ start, end: toDatetime('2027-01-25') })], range),
    ).toEqual([]);
  });

  it('excludes a shift that starts at the end of the range', () => {
    expect(selectShiftsInRange([createShift({ start: toDatetime('2027-01-26') })], range)).toEqual(
      [],
    );
  });
});
