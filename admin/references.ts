import type { ServerContext } from '../functions/src/core/serverContext';
import type { Item } from '../src/domain/schemas/equipment';
import type { Project } from '../src/domain/schemas/project';
import type { User } from '../src/domain/schemas/user';
import { quoteValue, ValueError } from './parsing/problems';
import { toLookupKey } from './parsing/textValues';
import { readDocuments } from './storedDocuments';

/** @throws ValueError, for `column`, unless exactly one document has the value. */
type Finder<Document> = (value: string, column: string) => Document;

export function groupByKey<Value>(
  values: Value[],
  getKey: (value: Value) => string,
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group === undefined) groups.set(key, [value]);
    else group.push(value);
  }
  return groups;
}

function createFinder<Document extends { id: string }>(
  documents: Document[],
  getValue: (document: Document) => string,
  describeMatch: (quotedValue: string) => string,
): Finder<Document> {
  const documentsByKey = groupByKey(documents, (document) => toLookupKey(getValue(document)));
  return (value, column) => {
    const matches = documentsByKey.get(toLookupKey(value)) ?? [];
    const [match] = matches;
    if (match !== undefined && matches.length === 1) return match;

    const description = describeMatch(quoteValue(value));
    const ids = matches.map(({ id }) => id).join(', ');
    throw new ValueError(
      match === undefined ? `no ${description}` : `more than one ${description} (ids ${ids})`,
      column,
    );
  };
}

export async function loadUserFinder(context: ServerContext): Promise<Finder<User>> {
  return createFinder(
    await readDocuments(context, 'users'),
    ({ email }) => email,
    (email) => `account has the email ${email}`,
  );
}

export async function loadItemFinder(context: ServerContext): Promise<Finder<Item>> {
  return createFinder(
    await readDocuments(context, 'items'),
    ({ code }) => code,
    (code) => `item has the code ${code}`,
  );
}

/** Finds a project by its id or its name. */
export async function loadProjectFinder(context: ServerContext): Promise<Finder<Project>> {
  const projects = await readDocuments(context, 'projects');
  const projectById = new Map(projects.map((project) => [project.id, project]));
  const findByName = createFinder(
    projects,
    ({ name }) => name,
    (name) => `project has the name or id ${name}`,
  );
  return (value, column) => projectById.get(value) ?? findByName(value, column);
}
