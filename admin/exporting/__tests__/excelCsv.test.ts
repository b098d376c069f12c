import { type Cell, formatExcelCsv } from '../excelCsv';

function formatRow(...cells: Cell[]) {
  return formatExcelCsv(['heading'], [cells], 'nl').split('\r\n')[1];
}

it('writes a byte order mark, semicolons and decimal commas for nl', () => {
  expect(formatExcelCsv(['a', 'b'], [['Zoë', 7.5]], 'nl')).toBe('\ufeffa;b\r\nZoë;7,5\r\n');
});

it('writes commas and decimal points for en', () => {
  expect(formatExcelCsv(['a', 'b'], [['Zoë', 7.5]], 'en')).toBe('\ufeffa,b\r\nZoë,7.5\r\n');
});

it('writes a negative amount as a number', () => {
  expect(formatRow(-12.5)).toBe('-12,5');
});

it.each(['=1+1', '+1', '-1+1', '@SUM(A1)'])('prefixes the text %s with an apostrophe', (text) => {
  expect(formatRow(text)).toBe(`'${text}`);
});

it('escapes a formula after leading whitespace', () => {
  expect(formatRow('\t=1+1')).toBe("'=1+1");
});

it('starts no formula after a line break or the other delimiter', () => {
  expect(formatRow('a,=1\n=2')).toBe('a, =1 =2');
});
