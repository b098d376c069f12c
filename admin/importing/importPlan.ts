import { sumBy } from 'es-toolkit/math';

import { AdminError } from '../errors';

export interface ImportCounts {
  created: number;
  updated: number;
  unchanged: number;
}

interface ImportBatch {
  rowCount: number;
  /** Resolves to the outcome of each row. */
  write(): Promise<(keyof ImportCounts)[]>;
}

/** The writes for a file that passed every check. */
export interface ImportPlan {
  /** Rows that are in no batch. */
  unchangedCount: number;
  batches: ImportBatch[];
}

export type ProgressListener = (finishedRowCount: number, totalRowCount: number) => void;

export async function executeImportPlan(
  { unchangedCount, batches }: ImportPlan,
  onProgress?: ProgressListener,
): Promise<ImportCounts> {
  const counts: ImportCounts = { created: 0, updated: 0, unchanged: unchangedCount };
  const totalRowCount = unchangedCount + sumBy(batches, ({ rowCount }) => rowCount);
  let finishedRowCount = unchangedCount;
  for (const batch of batches) {
    try {
      for (const outcome of await batch.write()) counts[outcome] += 1;
    } catch (cause) {
      throw new AdminError(
        `The import stopped after ${finishedRowCount} of ${totalRowCount} rows. ${String(cause)}\n` +
          'Import the same file again to continue.',
        { cause },
      );
    }
    finishedRowCount += batch.rowCount;
    onProgress?.(finishedRowCount, totalRowCount);
  }
  return counts;
}
