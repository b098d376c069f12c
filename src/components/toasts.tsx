import { once } from 'es-toolkit/function';
import { toast } from 'sonner-native';

import { Toast } from './Toast';

export const ERROR_TOASTER_ID = 'errors';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;
const UNDO_DURATION_MS = 5000;

export function showSuccessToast(message: string): void {
  toast.custom(<Toast message={message} tone="success" />, { duration: SUCCESS_DURATION_MS });
}

export function showErrorToast(message: string): void {
  toast.custom(<Toast message={message} tone="danger" />, {
    duration: ERROR_DURATION_MS,
    toasterId: ERROR_TOASTER_ID,
  });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  const undoOnce = once(() => {
    toast.dismiss(toastId);
    onUndo();
  });
  const toastId = toast.custom(<Toast message={message} tone="success" onUndo={undoOnce} />, {
    duration: UNDO_DURATION_MS,
  });
}
