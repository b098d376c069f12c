import type { TFunction } from 'i18next';

import type { DocumentOf } from '@/domain/collections';
import { MINUTES_PER_HOUR } from '@/domain/hours/totals';
import { convertEurosToCents } from '@/domain/money';
import type { Mutation, WritableCollection, WritableDocument } from '@/domain/sync/mutation';
import type { Formatters } from '@/i18n/createFormatters';

export interface DescriptionContext {
  t: TFunction;
  formatters: Formatters;
  /** Returns undefined for a null id and for a document that is not on the phone. */
  getName(collection: 'projects' | 'vehicles' | 'items', id: string | null): string | undefined;
}

/** The values on one line. Empty ones are omitted. */
type Line = (string | false | null | undefined)[];

const LINE_BUILDERS: {
  [Name in WritableCollection]: (document: DocumentOf<Name>, context: DescriptionContext) => Line[];
} = {
  timeEntries: (entry, { t, formatters, getName }) => [
    [
      formatters.formatDate(entry.date),
      entry.end === null
        ? t('hours.timer.clockedIn', { time: formatters.formatTime(entry.start) })
        : formatters.formatTimeRange(entry.start, entry.end),
      entry.breakMinutes > 0 &&
        t('hours.breakDuration', { duration: formatters.formatDuration(entry.breakMinutes) }),
    ],
    [getName('projects', entry.projectId), entry.note],
    [
      entry.deleted && t('sync.values.deleted'),
      entry.reviewStatus !== 'none' && t(`sync.values.${entry.reviewStatus}`),
      entry.reviewComment,
    ],
  ],
  availability: (day, { t, formatters }) => [
    [
      formatters.formatDate(day.date),
      t(`sync.values.${day.kind}`),
      day.kind === 'partial' && `${day.from} – ${day.to}`,
    ],
    [day.reason],
    [day.status !== 'pending' && t(`sync.values.${day.status}`), day.decisionComment],
  ],
  leaveRequests: (request, { t, formatters }) => [
    [
      formatters.formatDateRange(request.from, request.to, 'short'),
      formatters.formatDuration(request.hours * MINUTES_PER_HOUR),
    ],
    [request.status !== 'pending' && t(`sync.values.${request.status}`), request.decisionComment],
  ],
  tasks: (task, { t, getName }) => [
    [task.title],
    [t(task.done ? 'sync.values.done' : 'sync.values.open'), getName('projects', task.projectId)],
  ],
  receipts: (receipt, { t, formatters, getName }) => [
    [
      receipt.supplier,
      formatters.formatEuros(convertEurosToCents(receipt.total)),
      formatters.formatDate(receipt.date),
    ],
    [
      t(`receipts.paidWith.${receipt.paidWith}`),
      getName('projects', receipt.projectId),
      receipt.note,
    ],
  ],
  damageReports: (report, { t, getName }) => [
    [
      getName('items', report.itemId),
      getName('vehicles', report.vehicleId),
      t(`sync.values.${report.severity}`),
    ],
    [report.description],
  ],
  odometerLogs: (log, { t, formatters, getName }) => [
    [
      getName('vehicles', log.vehicleId),
      t('sync.values.km', { km: formatters.formatNumber(log.km) }),
      formatters.formatDate(log.date),
    ],
  ],
  notifications: () => [],
};

/** Returns the values that the user entered in `document`, as one or more lines. */
export function describeValues<Name extends WritableCollection>(
  collection: Name,
  document: DocumentOf<Name>,
  context: DescriptionContext,
): string {
  return LINE_BUILDERS[collection](document, context)
    .map((line) => line.filter(Boolean).join(' · '))
    .filter(Boolean)
    .join('\n');
}

export function describeMutation(
  mutation: Mutation,
  context: DescriptionContext,
): { title: string; values: string } {
  const { collection, document, expectedVersions } = mutation;
  // A withdrawal has no document, so it is described by the version that it removes.
  const version: WritableDocument | null | undefined = document ?? expectedVersions.at(-1);
  return {
    title: context.t(document === null ? 'sync.withdrawal' : `sync.collections.${collection}`),
    values: version ? describeValues(collection, version, context) : '',
  };
}
