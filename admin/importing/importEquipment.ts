import { isEqual } from 'es-toolkit/predicate';

import { getDocumentRef } from '../../functions/src/core/documents';
import type { ServerContext } from '../../functions/src/core/serverContext';
import type { Project } from '../../src/domain/schemas/project';
import { convertRows, type NumberedRow, ValueError } from '../parsing/problems';
import type { EquipmentRow } from '../parsing/projectRows';
import { checkUniqueRows } from '../parsing/rowKeys';
import { loadItemFinder, loadProjectFinder } from '../references';
import type { ImportCounts, ImportPlan } from './importPlan';

/** Keeps a project's document below Firestore's limit of 1 MiB. */
const MAX_EQUIPMENT_LINE_COUNT = 2000;

type EquipmentLine = Project['equipment'][number];

interface ProjectEquipment {
  lineByItemId: Map<string, EquipmentLine>;
  outcomes: (keyof ImportCounts)[];
}

/** Sets `line` in `lineByItemId`, or removes it when its quantity is 0. */
function applyLine(
  lineByItemId: Map<string, EquipmentLine>,
  line: EquipmentLine,
): keyof ImportCounts {
  if (line.quantity === 0) return lineByItemId.delete(line.itemId) ? 'updated' : 'unchanged';

  const storedLine = lineByItemId.get(line.itemId);
  lineByItemId.set(line.itemId, line);
  if (storedLine !== undefined) return isEqual(storedLine, line) ? 'unchanged' : 'updated';
  if (lineByItemId.size > MAX_EQUIPMENT_LINE_COUNT) {
    throw new ValueError(`a project has at most ${MAX_EQUIPMENT_LINE_COUNT} items`, 'project');
  }
  return 'created';
}

export async function planEquipmentImport(
  context: ServerContext,
  rows: NumberedRow<EquipmentRow>[],
): Promise<ImportPlan> {
  const findProject = await loadProjectFinder(context);
  const findItem = await loadItemFinder(context);
  const resolvedRows = convertRows(rows, (row) => {
    const { id: itemId, code, name } = findItem(row.code, 'code');
    const line = { itemId, code, name, quantity: row.quantity };
    return { project: findProject(row.project, 'project'), line };
  });
  checkUniqueRows(resolvedRows, {
    keyColumns: ['code', 'project'],
    getKey: ({ project, line }) => `${project.id}/${line.itemId}`,
  });

  const equipmentByProjectId = new Map<string, ProjectEquipment>();
  const rowOutcomes = convertRows(resolvedRows, ({ project, line }) => {
    const equipment = equipmentByProjectId.get(project.id) ?? {
      lineByItemId: new Map(project.equipment.map((stored) => [stored.itemId, stored])),
      outcomes: [],
    };
    equipmentByProjectId.set(project.id, equipment);
    const outcome = applyLine(equipment.lineByItemId, line);
    if (outcome !== 'unchanged') equipment.outcomes.push(outcome);
    return outcome;
  });

  return {
    unchangedCount: rowOutcomes.filter(({ row }) => row === 'unchanged').length,
    batches: [...equipmentByProjectId]
      .filter(([, { outcomes }]) => outcomes.length > 0)
      .map(([projectId, { lineByItemId, outcomes }]) => ({
        rowCount: outcomes.length,
        async write() {
          const equipment = [...lineByItemId.values()];
          await getDocumentRef(context, 'projects', projectId).update({ equipment });
          return outcomes;
        },
      })),
  };
}
