import { useNavigation } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import type { Project } from '@/domain/schemas/project';
import { useFormatters } from '@/i18n/useFormatters';
import { getToneForId } from '@/theme/getToneForId';

export function ProjectRow({
  project: { id, name, client, startDate, endDate },
}: {
  project: Project;
}) {
  const { formatDateRange } = useFormatters();
  const navigation = useNavigation();

  return (
    <ListRow
      title={name}
      subtitle={[client, formatDateRange(startDate, endDate, 'medium')].filter(Boolean).join('\n')}
      leading={<IconSquare icon={Folder} tone={getToneForId(id)} />}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: id })}
    />
  );
}
