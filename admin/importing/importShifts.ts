import { randomUUID } from 'node:crypto';

import { parseInput } from '../../functions/src/core/callable';
import type { ServerContext } from '../../functions/src/core/serverContext';
import { saveShift } from '../../functions/src/shifts/saveShift';
import { CALLABLE_INPUT_SCHEMAS } from '../../src/domain/api/callables';
import { DAY_MS } from '../../src/domain/dates';
import type { Shift } from '../../src/domain/schemas/shift';
import { createCompanyTime } from '../companyTime';
import { convertRows, type NumberedRow, ValueError } from '../parsing/problems';
import { joinKey } from '../parsing/rowKeys';
import type { ShiftRow } from '../parsing/shiftRows';
import { loadProjectFinder, loadUserFinder } from '../references';
import { readDocuments, readDocumentsById } from '../storedDocuments';
import { type DocumentChange, matchDocuments, omitUndefined } from './documentChanges';
import { getChangeRef, planChanges } from './documentWrites';
import type { ImportPlan } from './importPlan';

type ShiftKeyFields = Pick<Shift, 'projectId' | 'userId' | 'role' | 'start'>;
type ResolvedShift = ShiftKeyFields & Pick<Shift, 'end'> & Partial<Shift>;

const INITIAL_FIELDS = { locationName: '', address: '', lat: null, lng: null, notes: '' };

/** Reads the shifts that `rows` can match: those in their period, and those with their ids. */
async function readShifts(
  context: ServerContext,
  rows: NumberedRow<ResolvedShift>[],
): Promise<Shift[]> {
  const starts = rows.map(({ row }) => row.start).sort((left, right) => left - right);
  // A stored shift with a row's date can start up to 25 hours from the row's start.
  const marginMs = 2 * DAY_MS;
  const shiftsInPeriod = await readDocuments(context, 'shifts', (query) =>
    query
      .where('start', '>', new Date((starts[0] ?? 0) - marginMs))
      .where('start', '<', new Date((starts.at(-1) ?? 0) + marginMs)),
  );
  const loadedIds = new Set(shiftsInPeriod.map(({ id }) => id));
  const otherIds = rows.flatMap(({ row }) => row.id ?? []).filter((id) => !loadedIds.has(id));
  return shiftsInPeriod.concat(await readDocumentsById(context, 'shifts', otherIds));
}

function writeShifts(
  context: ServerContext,
  changes: DocumentChange<ResolvedShift, Shift>[],
): Promise<void> {
  const shifts = changes.map(({ row, stored }) => ({
    ...INITIAL_FIELDS,
    ...stored,
    // The coordinates of the previous address would send the crew to the wrong location.
    ...(row.address !== undefined && row.address !== stored?.address && { lat: null, lng: null }),
    ...omitUndefined(row),
    id: getChangeRef(context, 'shifts', { row, stored }).id,
    expectedUpdatedAt: stored?.updatedAt ?? null,
  }));
  const input = { mutationId: randomUUID(), shifts };
  return saveShift(context, parseInput(CALLABLE_INPUT_SCHEMAS.saveShift, input));
}

export async function planShiftImport(
  context: ServerContext,
  rows: NumberedRow<ShiftRow>[],
): Promise<ImportPlan> {
  const companyTime = createCompanyTime(context.timeZone);
  const findProject = await loadProjectFinder(context);
  const findUser = await loadUserFinder(context);
  const inactiveUserIds = new Set<string>();

  const shifts = convertRows(rows, (row): ResolvedShift => {
    const user = findUser(row.email, 'email');
    if (!user.active) inactiveUserIds.add(user.id);
    return {
      id: row.id,
      projectId: findProject(row.project, 'project').id,
      userId: user.id,
      role: row.role,
      start: Date.parse(row.start),
      end: Date.parse(row.end),
      locationName: row.location,
      address: row.address,
      notes: row.notes,
    };
  });
  const matches = matchDocuments(shifts, await readShifts(context, shifts), {
    keyColumns: ['project', 'email', 'date', 'role'],
    getKey: ({ projectId, userId, role, start }: ShiftKeyFields) =>
      `${projectId}/${userId}/${companyTime.getDate(start)}/${joinKey(role)}`,
  });
  // saveShift refuses this too, but only after the earlier batches are written.
  convertRows(matches, ({ row, stored }) => {
    if (inactiveUserIds.has(row.userId) && stored?.userId !== row.userId) {
      throw new ValueError('the account is deactivated', 'email');
    }
  });
  return planChanges(matches, (changes) => writeShifts(context, changes));
}
