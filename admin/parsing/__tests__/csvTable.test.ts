import { MAX_ROW_COUNT } from '../inputFile';
import { parseProjectRows } from '../projectRows';
import { parseUserRows } from '../userRows';
import { parseItemRows, parseVehicleRows } from '../warehouseRows';

const HEADER = 'code,name,stockTotal,stockAvailable,location';
const CABLE = { code: 'CB-1', name: 'Cable', stockTotal: 1250, stockAvailable: 9, location: 'A' };

function parseItems(text: string) {
  return parseItemRows(text).map(({ row }) => row);
}

describe('file layout', () => {
  it.each([
    ['semicolons', 'code;name;stockTotal;stockAvailable;location\r\nCB-1;Cable;1.250;9;A\r\n'],
    ['tabs', 'code\tname\tstockTotal\tstockAvailable\tlocation\nCB-1\tCable\t1250\t9\tA'],
    [
      'header case and spaces',
      ' Code ,NAME,Stock total,stock_available,Location\nCB-1,Cable,1250,9,A',
    ],
    ['a title above the header', `Stock; code; 2027\n\n${HEADER}\nCB-1,Cable,1250,9,A`],
    ['empty rows', `\n${HEADER}\n,,,,\n\nCB-1,Cable,1250,9,A\n,,,,\n`],
    ['a repeated header', `${HEADER}\nCB-1,Cable,1250,9,A\n${HEADER}`],
    ['reordered columns', 'name,location,code,stockAvailable,stockTotal\nCable,A,CB-1,9,1250'],
    ['an extra column', `${HEADER},weight\nCB-1,Cable,1250,9,A,2`],
    ['control characters', `${HEADER}\nCB-1,Cable\0,1250,9,A`],
    ['padded cells', `${HEADER}\n CB-1 ,Cable\u00a0, 1250,9,A`],
  ])('gives the clean rows for %s', (_, text) => {
    expect(parseItems(text)).toEqual([CABLE]);
  });

  it('leaves the field of an absent column undefined', () => {
    const [row] = parseItems('code,name,stockTotal,stockAvailable\nCB-1,Cable,1,1');
    expect(row).not.toHaveProperty('location');
  });

  it('parses decimal commas and day-first dates in a file with semicolons', () => {
    const [user] = parseUserRows(
      'E-mail;Name;Role;Employment;Contract hours per week;Contract start date\n' +
        'Zoe@Example.com;Zoë;Crew;Employee;32,5;1/2/2027',
    );
    expect(user?.row).toMatchObject({
      email: 'zoe@example.com',
      role: 'crew',
      contractHoursPerWeek: 32.5,
      contractStartDate: '2027-02-01',
    });
  });

  it('parses dates with slashes as day-first when another date in the file must be', () => {
    const [project] = parseProjectRows('name,startDate,endDate\nGala,05/03/2027,19/03/2027');
    expect(project?.row.startDate).toBe('2027-03-05');
  });
});

describe('problems', () => {
  it('reports each invalid cell with its spreadsheet row and column', () => {
    expect(() => parseItems(`Title\n${HEADER}\n\nCB-1,,many,1,A\nCB-2,Cable,1,2,A`)).toThrow(
      [
        'Row 4, column name: a value is required',
        'Row 4, column stockTotal: "many" is not a whole number from 0 to 999999999',
        'Row 5, column stockAvailable: 2 is more than stockTotal (1)',
      ].join('\n'),
    );
  });

  it.each([
    ['a missing column', 'code,name,stockTotal\nA,B,1', 'column stockAvailable: the header lacks'],
    ['a duplicate column', `${HEADER},name\nA,B,1,1,C,D`, 'column name: the header has this'],
    ['a misspelled column', `${HEADER}s\nA,B,1,1,C`, 'column "locations": unknown column'],
    ['an unquoted delimiter', `${HEADER}\nA,B,1,1,Hall, north`, 'column 6: "north" has no heading'],
    ['an unclosed quote', `${HEADER}\nA,"B,1,1,C\nD,E,1,1,F`, 'Row 2, column name: a quoted value'],
    ['an Excel error value', `${HEADER}\nA,#N/B,1,1,C`, 'column name: #N/B is an Excel error'],
    [
      'a duplicate key',
      `${HEADER}\nA,B,1,1,C\na,B,1,1,C`,
      'Row 3, column code: row 2 has the same',
    ],
    ['an empty file', '', 'no header row'],
  ])('rejects %s', (_, text, expectedMessage) => {
    expect(() => parseItems(text)).toThrow(expectedMessage);
  });

  it('treats plates that differ only in hyphens as duplicates', () => {
    expect(() => parseVehicleRows('plate,name\nVX-482-K,A\nvx482k,B')).toThrow('the same plate');
  });

  it('stops after 50 problems', () => {
    expect(() => parseItems(HEADER + '\nA,,1,1,C'.repeat(200))).toThrow('after 50 problems');
  });

  it('refuses more than MAX_ROW_COUNT rows before it checks their values', () => {
    expect(() => parseItems(HEADER + '\nA'.repeat(MAX_ROW_COUNT + 1))).toThrow('than 100000 rows');
  });
});

it('rejects an odometer reading above the limit of the rules', () => {
  expect(() => parseVehicleRows('plate;name;lastOdometerKm\nVX-482-K;Van;84.210.500')).toThrow(
    'Row 2, column lastOdometerKm: 84210500 is more than the highest reading (9999999)',
  );
});
