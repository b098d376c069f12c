import { selectDate } from '../selection';

const TODAY = '2027-01-12';
const createDayRange = (date) => ({ from: date, to: date });

describe('selectDate', () => {
  it('selects a single day without a selection', () => {
    expect(selectDate(null, '2027-01-25', TODAY)).toEqual(createDayRange('2027-01-25'));
  });

  it.each([
    ['2027-01-25', '2027-02-02'],
    ['2027-02-02', '2027-01-25'],
  ])('extends %s to a range with %s', (first, second) => {
    expect(selectDate(createDayRange(first), second, TODAY)).toEqual({
      from: '2027-01-25',
      to: '2027-02-02',
    });
  });

  it('replaces a range with a single day', () => {
    expect(selectDate({ from: '2027-01-25', to: '2027-01-29' }, '2027-01-27', TODAY)).toEqual(
      createDayRange('2027-01-27'),
    );
  });

  it.each([
    ['2027-01-11', TODAY],
    [TODAY, '2027-01-11'],
  ])('does not extend %s with %s, because one is a past date', (first, second) => {
    expect(selectDate(createDayRange(first), second, TODAY)).toEqual(createDayRange(second));
  });
});
