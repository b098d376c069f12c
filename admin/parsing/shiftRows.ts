import { addDays, DAY_MS } from '../../src/domain/dates';
import type { CompanyTime } from '../companyTime';
import { allowColumn, parseCsvTable, requireColumn, type RowOf } from './csvTable';
import { type ClockTime, parseClockTime, parseDate, parseEndClockTime } from './dateValues';
import { type NumberedRow, ValueError } from './problems';
import { checkUniqueRows, joinKey } from './rowKeys';
import { parseEmail, parseId, parseName, parseText } from './textValues';

const SHIFT_COLUMNS = {
  id: allowColumn(parseId),
  project: requireColumn(parseName),
  email: requireColumn(parseEmail),
  role: requireColumn(parseName),
  date: requireColumn(parseDate),
  start: requireColumn(parseClockTime),
  end: requireColumn(parseEndClockTime),
  location: allowColumn(parseName, ''),
  address: allowColumn(parseName, ''),
  notes: allowColumn(parseText, ''),
};

type ShiftCells = RowOf<typeof SHIFT_COLUMNS>;

/** `start` and `end` are ISO 8601 with the company zone's UTC offset. */
export type ShiftRow = Omit<ShiftCells, 'start' | 'end'> & { start: string; end: string };

function resolveClockTime(
  companyTime: CompanyTime,
  column: string,
  date: string,
  { time, utcOffset }: ClockTime,
): string {
  const candidates = companyTime.listDatetimes(date, time).map(companyTime.formatDatetime);
  if (candidates.length === 0) {
    throw new ValueError(`${time} does not exist on ${date}, when the clocks go forward`, column);
  }
  const [match, otherMatch] = candidates.filter((candidate) => candidate.endsWith(utcOffset ?? ''));
  if (match !== undefined && otherMatch === undefined) return match;

  const cause =
    match === undefined
      ? `${utcOffset} is not the company's UTC offset at ${time} on ${date}`
      : `${time} occurs twice on ${date}, when the clocks go back`;
  const spellings = candidates.map((candidate) => candidate.slice('YYYY-MM-DDT'.length));
  throw new ValueError(`${cause}; write ${spellings.join(' or ')}`, column);
}

function resolveShiftTimes(companyTime: CompanyTime, cells: ShiftCells): ShiftRow {
  const endDate = cells.end.time < cells.start.time ? addDays(cells.date, 1) : cells.date;
  const start = resolveClockTime(companyTime, 'start', cells.date, cells.start);
  const end = resolveClockTime(companyTime, 'end', endDate, cells.end);
  const durationMs = Date.parse(end) - Date.parse(start);
  if (durationMs <= 0 || durationMs > DAY_MS) {
    throw new ValueError(`end (${end}) must be after start (${start}), by at most 24 hours`, 'end');
  }
  return { ...cells, start, end };
}

export function parseShiftRows(text: string, companyTime: CompanyTime): NumberedRow<ShiftRow>[] {
  const rows = parseCsvTable(text, SHIFT_COLUMNS, (cells) => resolveShiftTimes(companyTime, cells));
  return checkUniqueRows(rows, {
    keyColumns: ['project', 'email', 'date', 'role'],
    getKey: ({ project, email, date, role }) => joinKey(project, email, date, role),
    getId: ({ id }) => id,
  });
}
