import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSessionQuery } from '@/hooks/useQuery';

import { Avatar } from './Avatar';
import { FilterChip } from './FilterChip';
import { PickerSheet } from './PickerSheet';

interface PersonFilterProps {
  /** Null stands for everyone. */
  userId: string | null;
  onChange: (userId: string | null) => void;
}

export function PersonFilter({ userId, onChange }: PersonFilterProps) {
  const { t } = useTranslation();
  const { documents: profiles } = useSessionQuery('profiles');
  const [isOpen, setIsOpen] = useState(false);

  const options = useMemo(() => {
    const people = [...profiles]
      .sort((first, second) => first.name.localeCompare(second.name))
      .map(({ id, name }) => ({ id, label: name, leading: <Avatar userId={id} name={name} /> }));
    return [{ id: null, label: t('review.everyone') }, ...people];
  }, [t, profiles]);

  return (
    <View style={styles.filter}>
      <FilterChip
        label={options.find(({ id }) => id === userId)?.label ?? t('common.unknownPerson')}
        isSelected={userId !== null}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('review.person')}
        options={options}
        selectedId={userId}
        onSelect={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ filter: { flexDirection: 'row', flexShrink: 1 } });
