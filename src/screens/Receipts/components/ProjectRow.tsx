import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { useProjectName } from '@/hooks/useProjectName';
import { getToneForId } from '@/theme/getToneForId';

interface ProjectRowProps {
  projectId: string | null;
  subtitle?: string;
  onPress?: () => void;
}

export function ProjectRow({ projectId, subtitle, onPress }: ProjectRowProps) {
  const { t } = useTranslation();
  const projectName = useProjectName(projectId);

  return (
    <ListRow
      title={projectName}
      subtitle={subtitle ?? t('common.project')}
      leading={<IconSquare icon={Folder} tone={projectId ? getToneForId(projectId) : 'neutral'} />}
      onPress={onPress}
    />
  );
}
