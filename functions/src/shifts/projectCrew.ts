import { isEqual } from 'es-toolkit/predicate';
import { FieldValue, type Query, type Transaction } from 'firebase-admin/firestore';

import type { Fields } from '../../../src/domain/collections';
import { type Project, projectSchema } from '../../../src/domain/schemas/project';
import { shiftSchema } from '../../../src/domain/schemas/shift';
import { getDocumentRef } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import type { DocumentWrite } from '../core/trigger';

// No transaction here reads the project. arrayUnion and arrayRemove need no read lock, so the
// events of a bulk import do not abort each other.

type CrewMember = Project['crew'][number];

interface Assignment {
  projectId: string;
  member: CrewMember;
}

const assignmentSchema = shiftSchema
  .pick({ projectId: true, userId: true, role: true })
  .transform(({ projectId, ...member }) => ({ projectId, member }));

/** Returns null for a missing shift, and for one without a project or a user. */
function parseAssignment(storedShift: Fields | undefined): Assignment | null {
  return assignmentSchema.safeParse(storedShift).data ?? null;
}

function queryProjectShifts(context: ServerContext, projectId: string): Query {
  return context.firestore.collection('shifts').where('projectId', '==', projectId);
}

async function readMembers(transaction: Transaction, shiftQuery: Query): Promise<CrewMember[]> {
  const shifts = await transaction.get(shiftQuery);
  return shifts.docs.flatMap((shift) => parseAssignment(shift.data())?.member ?? []);
}

function includesMember(members: CrewMember[], member: CrewMember): boolean {
  return members.some((candidate) => isEqual(candidate, member));
}

/** Returns null when the project does not exist. */
async function readStoredCrew(
  context: ServerContext,
  projectId: string,
): Promise<CrewMember[] | null> {
  const project = await getDocumentRef(context, 'projects', projectId).get();
  return project.exists ? projectSchema.shape.crew.catch([]).parse(project.get('crew')) : null;
}

async function syncMember(
  context: ServerContext,
  { projectId, member }: Assignment,
): Promise<void> {
  const shiftQuery = queryProjectShifts(context, projectId).where('userId', '==', member.userId);
  await context.firestore.runTransaction(async (transaction) => {
    const hasShift = includesMember(await readMembers(transaction, shiftQuery), member);
    transaction.update(getDocumentRef(context, 'projects', projectId), {
      crew: hasShift ? FieldValue.arrayUnion(member) : FieldValue.arrayRemove(member),
    });
  });
}

/** Updates the crew of the projects that a shift left and joined. */
export async function syncProjectCrew(context: ServerContext, write: DocumentWrite): Promise<void> {
  const removed = parseAssignment(write.before);
  const added = parseAssignment(write.after);
  if (isEqual(removed, added)) return;

  if (removed !== null && (await readStoredCrew(context, removed.projectId)) !== null) {
    await syncMember(context, removed);
  }
  if (added !== null) {
    const crew = await readStoredCrew(context, added.projectId);
    if (crew !== null && !includesMember(crew, added.member)) await syncMember(context, added);
  }
}

/** Derives the crew of a project that the platform created or replaced without that field. */
export async function initializeProjectCrew(
  context: ServerContext,
  { id, after }: DocumentWrite,
): Promise<void> {
  if (after === undefined || 'crew' in after) return;
  if ((await readStoredCrew(context, id)) === null) return;

  await context.firestore.runTransaction(async (transaction) => {
    const members = await readMembers(transaction, queryProjectShifts(context, id));
    if (members.length === 0) return;
    transaction.update(getDocumentRef(context, 'projects', id), {
      crew: FieldValue.arrayUnion(...members),
    });
  });
}
