import { once } from 'es-toolkit/function';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { Toast } from './Toast';

const ERROR_TOASTER_ID = 'errors';
const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;
const UNDO_DURATION_MS = 5000;
/** Clears the tab bar with a pinned footer above it. */
const BOTTOM_OFFSET = 136;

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

/**
 * Errors appear at the top, where the keyboard cannot cover them; Undo is near the thumb. On iOS,
 * the default `fullWindowOverlay` is modal: VoiceOver could reach nothing else while a toast shows.
 */
export function Toasters() {
  const insets = useSafeAreaInsets();

  return (
    <>
      <Toaster
        position="bottom-center"
        offset={insets.bottom + BOTTOM_OFFSET}
        swipeToDismissDirection="left"
        fullWindowOverlay={false}
      />
      <Toaster id={ERROR_TOASTER_ID} position="top-center" fullWindowOverlay={false} />
    </>
  );
}
