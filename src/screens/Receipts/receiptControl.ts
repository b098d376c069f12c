import type { Control } from 'react-hook-form';

import type { ReceiptValues } from '@/domain/receipts/receiptDraft';
import type { ReceiptFormOutput } from '@/domain/receipts/receiptForm';

export type ReceiptControl = Control<ReceiptValues, unknown, ReceiptFormOutput>;
