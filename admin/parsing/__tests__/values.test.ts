import { parseDate, parseTime } from '../dateValues';
import { parseCount, parseDecimal } from '../numberValues';
import { parseCode, parseId, parseNameList, parsePhone, UNKNOWN_CONVENTIONS } from '../textValues';

const DUTCH_CONVENTIONS = { hasDecimalComma: true, hasDayFirstDates: true };

describe('parseDecimal', () => {
  it.each([
    ['32.5', 32.5],
    ['32,5', 32.5],
    ['-8,25', -8.25],
    ['0,125', 0.125],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1 234', 1234],
  ])('parses %s as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['1.234', '1,234'])('rejects %s as ambiguous', (text) => {
    expect(() => parseDecimal(text)).toThrow(/can mean (1.234 or 1234|1234 or 1.234)/);
  });

  it.each(['NaN', '32:30', '1.2.3', '8 uur'])('rejects %s', (text) => {
    expect(() => parseDecimal(text)).toThrow('is not a number');
  });
});

describe('parseCount', () => {
  it.each([
    ['199.105', 199_105],
    ['199,105', 199_105],
    ['1.000.000', 1_000_000],
    ['12,00', 12],
  ])('parses %s as %d', (text, expected) => {
    expect(parseCount(text, UNKNOWN_CONVENTIONS)).toBe(expected);
  });

  it('rejects 12.000 when the decimal separator is unknown', () => {
    expect(() => parseCount('12.000', UNKNOWN_CONVENTIONS)).toThrow('can mean 12 or 12000');
  });

  it('parses 12.000 as 12000 in a file with decimal commas', () => {
    expect(parseCount('12.000', DUTCH_CONVENTIONS)).toBe(12_000);
  });

  it('rejects 1,234 in a file with decimal commas', () => {
    expect(() => parseCount('1,234', DUTCH_CONVENTIONS)).toThrow('is not a whole number');
  });

  it.each(['-1', '2,5'])('rejects %s', (text) => {
    expect(() => parseCount(text, UNKNOWN_CONVENTIONS)).toThrow('is not a whole number');
  });
});

describe('parseDate', () => {
  it.each([
    '2027-03-05',
    '2027/3/5',
    '5-3-2027',
    '05-03-27',
    '05.03.2027',
    '5-3-2027 00:00',
    '5-mrt-27',
    '5 Mar 2027',
    'vrijdag 5 maart 2027',
    'March 5, 2027',
  ])('parses %s', (text) => {
    expect(parseDate(text, UNKNOWN_CONVENTIONS)).toBe('2027-03-05');
  });

  it('rejects a date with slashes that can be month-first', () => {
    expect(() => parseDate('05/03/2027', UNKNOWN_CONVENTIONS)).toThrow(
      'can mean 2027-03-05 or 2027-05-03',
    );
  });

  it.each(['30-02-2027', '03/19/2027', '46451', '5-3', '0027-03-05'])('rejects %s', (text) => {
    expect(() => parseDate(text, DUTCH_CONVENTIONS)).toThrow('is not a date');
  });
});

describe('parseTime', () => {
  it.each([
    ['8:30', '08:30'],
    ['08:30:00', '08:30'],
    ['8.30', '08:30'],
    ['8:30 PM', '20:30'],
    ['12:15 AM', '00:15'],
  ])('parses %s as %s', (text, expected) => {
    expect(parseTime(text)).toBe(expected);
  });

  it.each(['8.5', '0,35', '25:00', '8:60', '13:00 PM'])('rejects %s', (text) => {
    expect(() => parseTime(text)).toThrow('is not a time');
  });
});

describe('text values', () => {
  it.each(['612345678', '3,16E+10'])('rejects the phone number %s that Excel altered', (text) => {
    expect(() => parsePhone(text)).toThrow('starts with 0 or +');
  });

  it('rejects a code in scientific notation', () => {
    expect(() => parseCode('8,71E+12')).toThrow('lost digits');
  });

  it('rejects an id with a path separator', () => {
    expect(() => parseId('a/b')).toThrow('is not an id');
  });

  it.each([
    ['Stage, north | Dock', ['Stage, north', 'Dock']],
    ['Stage, Dock; Yard', ['Stage', 'Dock', 'Yard']],
  ])('splits the list %s', (text, expected) => {
    expect(parseNameList(text)).toEqual(expected);
  });
});
