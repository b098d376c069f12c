import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array';
import Package from 'lucide-react-native/icons/package';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Project } from '@/domain/schemas/project';
import { useFormatters } from '@/i18n/useFormatters';

import { ProjectTabList } from './ProjectTabList';

type EquipmentLine = Project['equipment'][number];

export function EquipmentTab({ project }: { project: Project }) {
  // An item can be on several lines, so its id is not a key.
  const lines = useMemo(
    () =>
      sortBy(project.equipment, ['code']).map((line, index) => ({ ...line, id: String(index) })),
    [project.equipment],
  );

  return (
    <ProjectTabList tab="equipment" emptyIcon={Package} items={lines} renderItem={renderLine} />
  );
}

function renderLine(line: EquipmentLine) {
  return <EquipmentRow line={line} />;
}

function EquipmentRow({ line: { itemId, code, name, quantity } }: { line: EquipmentLine }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();

  return (
    <ListRow
      title={name}
      subtitle={code}
      trailing={
        <Text variant="rowTitle" isTabular>
          {t('projects.quantity', { quantity: formatNumber(quantity) })}
        </Text>
      }
      onPress={() => navigation.navigate('ItemDetail', { itemId })}
    />
  );
}
