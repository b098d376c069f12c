import type { CallableInput } from '../../../src/domain/api/callables';
import { applyDecision } from '../core/applyDecision';
import type { ServerContext } from '../core/serverContext';

/** A planner who saw the current version may also reverse an earlier decision. */
export function decideRequest(
  context: ServerContext,
  { collection, requests, decision, comment }: CallableInput<'decideRequest'>,
): Promise<void> {
  return applyDecision(context, {
    collection,
    versions: requests,
    fields: { status: decision, decisionComment: comment || null },
  });
}
