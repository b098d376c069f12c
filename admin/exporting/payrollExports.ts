import { round } from 'es-toolkit/math';

import type { ServerContext } from '../../functions/src/core/serverContext';
import type { DocumentOf } from '../../src/domain/collections';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { calculateWorkedMinutes } from '../../src/domain/hours/totals';
import { isTimerRunning } from '../../src/domain/schemas/timeEntry';
import type { Locale } from '../../src/domain/schemas/user';
import { createCompanyTime } from '../companyTime';
import { loadUserFinder } from '../references';
import { readDocuments, readDocumentsById } from '../storedDocuments';
import { type Cell, formatExcelCsv } from './excelCsv';

export interface ExportOptions {
  /** The first and the last date, both included. */
  from: string;
  to: string;
  email?: string;
  locale: Locale;
}

interface ExportResult {
  csv: string;
  rowCount: number;
  /** The running time entries or draft receipts that were left out. */
  unfinishedCount: number;
}

interface ExportedDocument {
  id: string;
  userId: string;
  projectId: string | null;
  date: string;
}

type ExportColumns<Document> = Record<string, (document: Document) => Cell>;

async function readPeriod<Name extends 'timeEntries' | 'receipts'>(
  context: ServerContext,
  collection: Name,
  { from, to, email }: ExportOptions,
): Promise<DocumentOf<Name>[]> {
  const user = email === undefined ? null : (await loadUserFinder(context))(email, 'email');
  const documents = await readDocuments(context, collection, (query) =>
    query.where('date', '>=', from).where('date', '<=', to),
  );
  return documents.filter(({ userId }) => user === null || userId === user.id);
}

/** Adds the columns that both exports have, and groups the rows by person in their given order. */
async function formatDocuments<Document extends ExportedDocument>(
  context: ServerContext,
  documents: Document[],
  ownColumns: ExportColumns<Document>,
  locale: Locale,
): Promise<string> {
  const userIds = documents.map(({ userId }) => userId);
  const projectIds = documents.flatMap(({ projectId }) => projectId ?? []);
  const users = await readDocumentsById(context, 'users', userIds);
  const projects = await readDocumentsById(context, 'projects', projectIds);
  users.sort((left, right) => left.name.localeCompare(right.name, locale));
  const userById = new Map(users.map((user, sortIndex) => [user.id, { ...user, sortIndex }]));
  const projectNameById = new Map(projects.map(({ id, name }) => [id, name]));
  const getSortIndex = ({ userId }: Document): number => userById.get(userId)?.sortIndex ?? -1;

  // A user or project that the platform deleted shows as its id.
  const columns: ExportColumns<Document> = {
    date: ({ date }) => date,
    name: ({ userId }) => userById.get(userId)?.name ?? userId,
    email: ({ userId }) => userById.get(userId)?.email ?? null,
    employment: ({ userId }) => userById.get(userId)?.employment ?? null,
    project: ({ projectId }) => projectId && (projectNameById.get(projectId) ?? projectId),
    ...ownColumns,
    id: ({ id }) => id,
  };
  const cellGetters = Object.values(columns);
  const rows = [...documents]
    .sort((left, right) => getSortIndex(left) - getSortIndex(right))
    .map((document) => cellGetters.map((getCell) => getCell(document)));
  return formatExcelCsv(Object.keys(columns), rows, locale);
}

export async function exportHours(
  context: ServerContext,
  options: ExportOptions,
): Promise<ExportResult> {
  const companyTime = createCompanyTime(context.timeZone);
  const formatDatetime = (datetime: number | null): Cell =>
    datetime === null ? null : companyTime.formatDatetime(datetime).slice(0, 16).replace('T', ' ');
  const allEntries = await readPeriod(context, 'timeEntries', options);
  const entries = allEntries
    .filter(({ running, deleted }) => !running && !deleted)
    .sort((left, right) => left.start - right.start);

  const columns: ExportColumns<DocumentOf<'timeEntries'>> = {
    start: ({ start }) => formatDatetime(start),
    end: ({ end }) => formatDatetime(end),
    breakMinutes: ({ breakMinutes }) => breakMinutes,
    workedMinutes: calculateWorkedMinutes,
    workedHours: (entry) => round((calculateWorkedMinutes(entry) * MINUTE_MS) / HOUR_MS, 2),
    note: ({ note }) => note,
    reviewStatus: ({ reviewStatus }) => reviewStatus,
    reviewComment: ({ reviewComment }) => reviewComment,
  };
  return {
    csv: await formatDocuments(context, entries, columns, options.locale),
    rowCount: entries.length,
    unfinishedCount: allEntries.filter(isTimerRunning).length,
  };
}

const RECEIPT_FIELDS = [
  'supplier',
  'total',
  'net9',
  'vat9',
  'net21',
  'vat21',
  'nonVatAmount',
  'paidWith',
  'status',
  'note',
  'pdfPath',
] as const;

export async function exportReceipts(
  context: ServerContext,
  options: ExportOptions,
): Promise<ExportResult> {
  const allReceipts = await readPeriod(context, 'receipts', options);
  const receipts = allReceipts.filter(({ status }) => status !== 'draft');
  const columns = Object.fromEntries(
    RECEIPT_FIELDS.map((field) => [field, (receipt: DocumentOf<'receipts'>) => receipt[field]]),
  );
  return {
    csv: await formatDocuments(context, receipts, columns, options.locale),
    rowCount: receipts.length,
    unfinishedCount: allReceipts.length - receipts.length,
  };
}
