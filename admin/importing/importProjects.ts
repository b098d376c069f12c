import { chunk, uniq } from 'es-toolkit/array';

import type { ServerContext } from '../../functions/src/core/serverContext';
import type { DocumentOf } from '../../src/domain/collections';
import type { CallsheetRow } from '../parsing/callsheetRows';
import { convertRows, type NumberedRow } from '../parsing/problems';
import type { ProjectRow, TaskRow } from '../parsing/projectRows';
import { joinKey } from '../parsing/rowKeys';
import { loadProjectFinder, loadUserFinder } from '../references';
import { readDocuments, readDocumentsById } from '../storedDocuments';
import { matchDocuments } from './documentChanges';
import { planDocumentWrites } from './documentWrites';
import type { ImportPlan } from './importPlan';

const MAX_IN_FILTER_LENGTH = 30;

/** Reads the documents that `rows` can match: those with their ids, and those of their projects. */
async function readProjectDocuments<Name extends 'tasks' | 'callsheets'>(
  context: ServerContext,
  collection: Name,
  rows: NumberedRow<{ id?: string; projectId: string }>[],
): Promise<DocumentOf<Name>[]> {
  const ids = rows.flatMap(({ row }) => row.id ?? []);
  const pages = [await readDocumentsById(context, collection, ids)];
  for (const projectIds of chunk(
    uniq(rows.map(({ row }) => row.projectId)),
    MAX_IN_FILTER_LENGTH,
  )) {
    pages.push(
      await readDocuments(context, collection, (query) =>
        query.where('projectId', 'in', projectIds),
      ),
    );
  }
  return pages.flat();
}

export async function planProjectImport(
  context: ServerContext,
  rows: NumberedRow<ProjectRow>[],
): Promise<ImportPlan> {
  const matches = matchDocuments(rows, await readDocuments(context, 'projects'), {
    keyColumns: ['name'],
    getKey: ({ name }: { name: string }) => joinKey(name),
  });
  const initialFields = { client: '', status: 'planned', areas: [], crew: [], equipment: [] };
  return planDocumentWrites(context, 'projects', matches, initialFields);
}

export async function planTaskImport(
  context: ServerContext,
  rows: NumberedRow<TaskRow>[],
): Promise<ImportPlan> {
  const findProject = await loadProjectFinder(context);
  const findUser = await loadUserFinder(context);
  const tasks = convertRows(rows, ({ id, project, title, email }) => ({
    id,
    projectId: findProject(project, 'project').id,
    title,
    assigneeId: email && findUser(email, 'email').id,
  }));
  const matches = matchDocuments(tasks, await readProjectDocuments(context, 'tasks', tasks), {
    keyColumns: ['project', 'title'],
    getKey: (task: { projectId: string; title: string }) =>
      `${task.projectId}/${joinKey(task.title)}`,
  });
  const initialFields = { assigneeId: null, done: false, doneAt: null, doneBy: null };
  return planDocumentWrites(context, 'tasks', matches, initialFields);
}

export async function planCallsheetImport(
  context: ServerContext,
  rows: NumberedRow<CallsheetRow>[],
): Promise<ImportPlan> {
  const findProject = await loadProjectFinder(context);
  const findUser = await loadUserFinder(context);
  const callsheets = convertRows(rows, ({ project, callTimes, ...fields }) => ({
    ...fields,
    projectId: findProject(project, 'project').id,
    callTimes: callTimes?.map(({ email, time }, index) => ({
      userId: findUser(email, `callTimes.${index}.email`).id,
      time,
    })),
  }));
  const storedCallsheets = await readProjectDocuments(context, 'callsheets', callsheets);
  const matches = matchDocuments(callsheets, storedCallsheets, {
    keyColumns: ['project', 'date'],
    getKey: ({ projectId, date }: { projectId: string; date: string }) => `${projectId}/${date}`,
  });
  const initialFields = { callTimes: [], logistics: '', contacts: [] };
  return planDocumentWrites(context, 'callsheets', matches, initialFields);
}
