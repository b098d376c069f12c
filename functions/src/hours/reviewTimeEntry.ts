import type { CallableInput } from '../../../src/domain/api/callables';
import type { TimeEntry } from '../../../src/domain/schemas/timeEntry';
import { applyDecision } from '../core/applyDecision';
import type { ServerContext } from '../core/serverContext';

function getRefusalReason(entry: TimeEntry): string | null {
  if (entry.deleted) return 'is deleted';
  return entry.running ? 'is still running' : null;
}

export function reviewTimeEntry(
  context: ServerContext,
  { entries, reviewStatus, comment }: CallableInput<'reviewTimeEntry'>,
): Promise<void> {
  return applyDecision(context, {
    collection: 'timeEntries',
    versions: entries,
    fields: { reviewStatus, reviewComment: reviewStatus === 'none' ? null : comment || null },
    getRefusalReason,
  });
}
