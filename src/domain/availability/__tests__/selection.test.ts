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

  it('replaces a past date instead of extending it', () => {
    expect(selectDate(createDayRange('2027-01-11'), TODAY, TODAY)).toEqual(createDayRange(TODAY));
  });

  it('keeps an editable selection after a tap on a past date', () => {
    expect(selectDate(createDayRange(TODAY), '2027-01-11', TODAY)).toEqual(createDayRange(TODAY));
  });
});
