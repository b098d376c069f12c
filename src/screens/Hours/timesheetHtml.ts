import { groupBy } from 'es-toolkit/array';
import { escape } from 'es-toolkit/string';
import type { TFunction } from 'i18next';

import {
  calculateTotalMinutes,
  calculateWorkedMinutes,
  MINUTES_PER_HOUR,
} from '@/domain/hours/totals';
import type { Project } from '@/domain/schemas/project';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import type { User } from '@/domain/schemas/user';
import type { Formatters } from '@/i18n/createFormatters';
import { themes } from '@/theme/themes';

export interface Timesheet {
  user: Pick<User, 'name' | 'email'>;
  month: string;
  /** The month's finished entries, in the order to print. */
  entries: readonly TimeEntry[];
  projectsById: ReadonlyMap<string, Project>;
  createdDate: string;
}

const { colors, tones } = themes.light;

const STYLE = `
  body { margin: 0; font: 10pt/1.4 system-ui, sans-serif; color: ${colors.text} }
  h1 { margin: 0 0 4pt; font-size: 20pt; color: ${tones.primary.color} }
  h2 { margin: 24pt 0 0; font-size: 12pt; page-break-after: avoid }
  p { margin: 0 }
  table { width: 100%; margin-top: 12pt; border-collapse: collapse }
  tr { page-break-inside: avoid }
  td { padding: 5pt 6pt; border-bottom: 1px solid ${colors.border}; vertical-align: top; white-space: nowrap }
  thead td { font-weight: 600; color: ${colors.textSecondary} }
  td:nth-last-child(-n + 2) { text-align: right; font-variant-numeric: tabular-nums }
  td:nth-last-child(3) { width: 100%; white-space: pre-line; overflow-wrap: anywhere }
  tbody tr:last-child td { border: 0; border-top: 2px solid ${colors.text}; font-weight: 700 }
  footer { margin-top: 24pt; font-size: 8pt; color: ${colors.textSecondary} }
`;

function renderRow(cells: string[]): string {
  return `<tr>${cells.map((cell) => `<td>${escape(cell)}</td>`).join('')}</tr>`;
}

/** The last row is the total, and the third column from the right is the one that wraps. */
function renderTable(headings: string[], rows: string[][]): string {
  const body = rows.map(renderRow).join('');
  return `<table><thead>${renderRow(headings)}</thead><tbody>${body}</tbody></table>`;
}

export function renderTimesheetHtml(
  { user, month, entries, projectsById, createdDate }: Timesheet,
  t: TFunction,
  formatters: Formatters,
): string {
  const { formatDate, formatDuration, formatMonth, formatTimeRange } = formatters;
  const totalMinutes = calculateTotalMinutes(entries);
  const totalLabel = t('hours.timesheet.total');

  function getProjectName(projectId: string | null): string {
    if (projectId === null) return t('common.noProject');
    return projectsById.get(projectId)?.name ?? t('common.unknownProject');
  }

  function listEntryCells(entry: TimeEntry): string[] {
    return [
      formatDate(entry.date),
      entry.end === null ? '' : formatTimeRange(entry.start, entry.end),
      `${getProjectName(entry.projectId)}\n${entry.note}`.trim(),
      entry.breakMinutes > 0 ? formatDuration(entry.breakMinutes) : '',
      formatDuration(calculateWorkedMinutes(entry)),
    ];
  }

  function listTotalCells(label: string, minutes: number): string[] {
    const decimalHours = (minutes / MINUTES_PER_HOUR).toLocaleString(formatters.languageTag, {
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    });
    return [label, formatDuration(minutes), decimalHours];
  }

  const entryTable = renderTable(
    [
      t('hours.form.date'),
      t('hours.timesheet.time'),
      t('common.project'),
      t('hours.timesheet.break'),
      t('hours.form.worked'),
    ],
    [...entries.map(listEntryCells), [totalLabel, '', '', '', formatDuration(totalMinutes)]],
  );
  const entriesByProject = groupBy(entries, ({ projectId }) => projectId ?? '');
  const projectTable = renderTable(
    [t('common.project'), t('hours.form.worked'), t('hours.timesheet.decimalHours')],
    [
      ...Object.entries(entriesByProject).map(([projectId, projectEntries]) =>
        listTotalCells(getProjectName(projectId || null), calculateTotalMinutes(projectEntries)),
      ),
      listTotalCells(totalLabel, totalMinutes),
    ],
  );
  const footer = t('hours.timesheet.createdOn', { date: formatDate(createdDate, 'medium') });

  return `<!DOCTYPE html>
    <html lang="${formatters.languageTag}">
    <meta charset="utf-8">
    <style>${STYLE}</style>
    <h1>${t('hours.timesheet.title')} · ${formatMonth(month)}</h1>
    <p><strong>${escape(user.name)}</strong></p>
    <p>${escape(user.email)}</p>
    ${entryTable}
    <h2>${t('hours.timesheet.byProject')}</h2>
    ${projectTable}
    <footer>${footer}</footer>`;
}
