import { xor } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { PickerOptions, type PickerOption } from './PickerOptions';
import { Sheet } from './Sheet';

/** A longer list gets a search field and is virtualized. */
const MAX_PLAIN_OPTION_COUNT = 7;

interface SharedProps<Id extends string | null> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  options: readonly PickerOption<Id>[];
}

interface PickerSheetProps<Id extends string | null> extends SharedProps<Id> {
  selectedId: Id | undefined;
  onSelect: (id: Id) => void;
}

export function PickerSheet<Id extends string | null>({
  options,
  selectedId,
  onSelect,
  ...sheetProps
}: PickerSheetProps<Id>) {
  const isSearchable = options.length > MAX_PLAIN_OPTION_COUNT;

  return (
    <Sheet {...sheetProps} height={isSearchable ? 'full' : 'content'}>
      <PickerOptions
        role="radio"
        options={options}
        selectedIds={selectedId === undefined ? [] : [selectedId]}
        isSearchable={isSearchable}
        onPress={(id) => {
          onSelect(id);
          sheetProps.onClose();
        }}
      />
    </Sheet>
  );
}

interface MultiPickerSheetProps extends SharedProps<string> {
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

export function MultiPickerSheet({
  options,
  selectedIds,
  onChange,
  ...sheetProps
}: MultiPickerSheetProps) {
  const { t } = useTranslation();
  const isSearchable = options.length > MAX_PLAIN_OPTION_COUNT;
  const count = selectedIds.length;

  return (
    <Sheet {...sheetProps} height={isSearchable ? 'full' : 'content'}>
      <PickerOptions
        role="checkbox"
        options={options}
        selectedIds={selectedIds}
        isSearchable={isSearchable}
        onPress={(id) => onChange(xor(selectedIds, [id]))}
      />
      <Button
        label={count > 0 ? t('common.doneWithCount', { count }) : t('common.done')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
