import type { CallableInput } from '../../../src/domain/api/callables';
import { applyDecision } from '../core/applyDecision';
import type { ServerContext } from '../core/serverContext';

export function markReceiptProcessed(
  context: ServerContext,
  version: CallableInput<'markReceiptProcessed'>,
): Promise<void> {
  return applyDecision(context, {
    collection: 'receipts',
    versions: [version],
    fields: { status: 'processed' },
    getRefusalReason: (receipt) => (receipt.status === 'draft' ? 'is not submitted' : null),
  });
}
