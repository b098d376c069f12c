import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  containsSearchWords,
  normalizeSearchText,
  parseSearchWords,
} from '@/domain/search/searchText';
import { spacing } from '@/theme/tokens';

import { CheckMark } from './CheckMark';
import { ListCell } from './ListCell';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Text } from './Text';

export interface PickerOption<Id extends string | null = string> {
  id: Id;
  label: string;
  description?: string;
  leading?: ReactNode;
  /** Content below the description, such as warning badges. */
  footer?: ReactNode;
}

interface PickerOptionsProps<Id extends string | null> {
  options: readonly PickerOption<Id>[];
  selectedIds: readonly Id[];
  role: 'radio' | 'checkbox';
  isSearchable: boolean;
  onPress: (id: Id) => void;
}

export function PickerOptions<Id extends string | null>({
  options,
  selectedIds,
  role,
  isSearchable,
  onPress,
}: PickerOptionsProps<Id>) {
  function renderOption({
    id,
    label,
    description,
    leading,
    footer,
  }: PickerOption<Id>): ReactElement {
    const isSelected = selectedIds.includes(id);
    return (
      <ListRow
        role={role}
        aria-checked={isSelected}
        title={label}
        subtitle={description}
        leading={leading}
        trailing={(role === 'checkbox' || isSelected) && <CheckMark isChecked={isSelected} />}
        hasChevron={false}
        onPress={() => onPress(id)}
      >
        {footer}
      </ListRow>
    );
  }

  if (isSearchable) return <SearchableOptions options={options} renderOption={renderOption} />;
  return (
    <View style={styles.rows}>
      {options.map((option) => (
        <View key={String(option.id)}>{renderOption(option)}</View>
      ))}
    </View>
  );
}

interface SearchableOptionsProps<Id extends string | null> {
  options: readonly PickerOption<Id>[];
  renderOption: (option: PickerOption<Id>) => ReactElement;
}

function SearchableOptions<Id extends string | null>({
  options,
  renderOption,
}: SearchableOptionsProps<Id>) {
  const { t } = useTranslation();
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const [query, setQuery] = useState('');
  const queryWords = parseSearchWords(query);
  const matchingOptions = options.filter(({ label, description = '' }) =>
    containsSearchWords(normalizeSearchText(`${label} ${description}`), queryWords),
  );

  return (
    <>
      <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      <View style={[styles.rows, styles.list]}>
        <FlashList
          data={matchingOptions}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item }) => renderOption(item)}
          CellRendererComponent={ListCell}
          renderScrollComponent={renderScrollComponent}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListEmptyComponent={
            <Text color="secondary" align="center" style={styles.empty}>
              {t('common.noResults.title')}
            </Text>
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels ListRow's padding, to align the rows with the sheet's title.
  rows: { marginHorizontal: -spacing.lg },
  list: { flex: 1 },
  empty: { padding: spacing.xxl },
});
