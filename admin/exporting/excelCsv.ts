import Papa from 'papaparse';

import type { Locale } from '../../src/domain/schemas/user';

/** Excel takes both separators from the computer's regional settings, not from the file. */
const SEPARATORS: Record<Locale, { delimiter: string; decimalSeparator: string }> = {
  nl: { delimiter: ';', decimalSeparator: ',' },
  en: { delimiter: ',', decimalSeparator: '.' },
};

export type Cell = string | number | null;

function escapeText(text: string): string {
  return (
    text
      // An Excel that expects the other delimiter starts a cell at each line break and delimiter.
      .replace(/\s+/g, ' ')
      .replace(/([,;])(?=["=+\-@])/g, '$1 ')
      .trim()
      .replace(/^(?=[=+\-@＝＋－＠])/, "'")
  );
}

/** Formats a table. A number stays a number, and a string never becomes a formula. */
export function formatExcelCsv(headings: string[], rows: Cell[][], locale: Locale): string {
  const { delimiter, decimalSeparator } = SEPARATORS[locale];
  const formatCell = (cell: Cell): string =>
    typeof cell === 'number' ? String(cell).replace('.', decimalSeparator) : escapeText(cell ?? '');
  const cells = [headings, ...rows.map((row) => row.map(formatCell))];
  // Without the byte order mark Excel decodes the file as Windows-1252.
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(cells, { delimiter, newline: '\r\n' })}\r\n`;
}
