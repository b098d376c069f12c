import { useState } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'canSwipeDown'> {
  isDirty: boolean;
}

/** A Sheet that asks for confirmation before it closes while `isDirty` is true. */
export function FormSheet({ isDirty, onClose, ...sheetProps }: FormSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Sheet
        {...sheetProps}
        canSwipeDown={!isDirty}
        onClose={isDirty ? () => setIsConfirming(true) : onClose}
      />
      <DiscardSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onDiscard={onClose}
      />
    </>
  );
}
