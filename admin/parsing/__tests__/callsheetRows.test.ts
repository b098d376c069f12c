import { parseCallsheetRows } from '../callsheetRows';

const CALLSHEET = { project: 'Gala', date: '2027-03-05' };
const CALL_TIME = { email: 'zoe@example.com', time: '07:45' };

function parseCallsheets(value: unknown) {
  return parseCallsheetRows(JSON.stringify(value)).map(({ row }) => row);
}

it('accepts a single object and leaves absent fields undefined', () => {
  expect(parseCallsheets(CALLSHEET)).toEqual([CALLSHEET]);
});

it("stores a contact's absent or empty values as null", () => {
  expect(parseCallsheets([{ ...CALLSHEET, contacts: [{ label: 'Dock', phone: '' }] }])).toEqual([
    { ...CALLSHEET, contacts: [{ label: 'Dock', phone: null, email: null }] },
  ]);
});

it('reports the index and the path of an invalid value', () => {
  const callTimes = [{ ...CALL_TIME, time: 'noon' }];
  expect(() => parseCallsheets([CALLSHEET, { ...CALLSHEET, callTimes }])).toThrow(
    'Row 2, column callTimes.0.time: "noon" is not a time',
  );
});

it('rejects an unknown key', () => {
  expect(() => parseCallsheets({ ...CALLSHEET, logistic: 'P2' })).toThrow('"logistic"');
});

it('rejects two call times for one person', () => {
  expect(() => parseCallsheets({ ...CALLSHEET, callTimes: [CALL_TIME, CALL_TIME] })).toThrow(
    'an email occurs twice',
  );
});

it('rejects malformed JSON', () => {
  expect(() => parseCallsheetRows('[{')).toThrow('not valid JSON');
});
