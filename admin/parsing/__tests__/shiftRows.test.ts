import { createCompanyTime } from '../../companyTime';
import { parseShiftRows } from '../shiftRows';

const companyTime = createCompanyTime('Europe/Amsterdam');

/** Each line holds `date,start,end,id`. */
function parseShifts(...lines: string[]) {
  const rows = lines.map((line) => `Gala,zoe@example.com,Rigger,${line}`);
  const text = ['project,email,role,date,start,end,id', ...rows].join('\n');
  return parseShiftRows(text, companyTime).map(({ row }) => row);
}

it.each([
  ['winter time', '2027-01-15,08:00,17:00', '2027-01-15T08:00+01:00', '2027-01-15T17:00+01:00'],
  ['summer time', '2027-07-15,08:00,17:00', '2027-07-15T08:00+02:00', '2027-07-15T17:00+02:00'],
  ['a night', '2026-12-31,18:00,02:00', '2026-12-31T18:00+01:00', '2027-01-01T02:00+01:00'],
  ['an end at 24:00', '2027-01-15,18:00,24:00', '2027-01-15T18:00+01:00', '2027-01-16T00:00+01:00'],
  ['a transition', '2027-03-27,22:00,06:00', '2027-03-27T22:00+01:00', '2027-03-28T06:00+02:00'],
  ['an offset', '2027-10-30,22:00,02:30+01:00', '2027-10-30T22:00+02:00', '2027-10-31T02:30+01:00'],
])('resolves %s in the company zone', (_, line, start, end) => {
  expect(parseShifts(line)).toMatchObject([{ start, end }]);
});

it('rejects a time that the clocks skip', () => {
  expect(() => parseShifts('2027-03-27,18:00,02:30')).toThrow(
    'Row 2, column end: 02:30 does not exist on 2027-03-28',
  );
});

it('rejects a time that occurs twice, and lists both spellings', () => {
  expect(() => parseShifts('2027-10-31,02:30,08:00')).toThrow('write 02:30+02:00 or 02:30+01:00');
});

it('rejects an offset that the company zone does not have at that time', () => {
  expect(() => parseShifts('2027-01-15,08:00+02:00,17:00')).toThrow('write 08:00+01:00');
});

it('rejects an end that equals the start', () => {
  expect(() => parseShifts('2027-01-15,08:00,08:00')).toThrow('must be after start');
});

it('rejects a shift that a transition makes longer than 24 hours', () => {
  expect(() => parseShifts('2027-10-30,08:00,07:30')).toThrow('by at most 24 hours');
});

it('asks for ids when two rows have the same key', () => {
  expect(() => parseShifts('2027-01-15,08:00,12:00', '2027-01-15,18:00,23:00')).toThrow(
    'Row 3, column id: row 2 has the same project, email, date, role; give both rows an id',
  );
});

it('accepts two rows with the same key and different ids', () => {
  expect(parseShifts('2027-01-15,08:00,12:00,a', '2027-01-15,18:00,23:00,b')).toHaveLength(2);
});

it('rejects two rows with the same id', () => {
  expect(() => parseShifts('2027-01-15,08:00,12:00,a', '2027-01-16,08:00,12:00,a')).toThrow(
    'row 2 has the same id',
  );
});
