import { useState, type ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import type { PickerOption } from '@/components/PickerOptions';
import { PickerSheet } from '@/components/PickerSheet';

interface ChoiceRowProps<Id extends string | null> {
  title: string;
  leading: ReactNode;
  options: readonly PickerOption<Id>[];
  selectedId: Id;
  onSelect: (id: Id) => void;
  isDisabled?: boolean;
}

/** Shows the selected option, and opens a sheet with all of them. */
export function ChoiceRow<Id extends string | null>({
  title,
  leading,
  isDisabled,
  ...pickerProps
}: ChoiceRowProps<Id>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = pickerProps.options.find(({ id }) => id === pickerProps.selectedId);

  return (
    <>
      <ListRow
        title={title}
        subtitle={selectedOption?.label}
        leading={leading}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        {...pickerProps}
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
