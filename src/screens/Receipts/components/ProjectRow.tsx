import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { useDocument } from '@/hooks/useDocument';
import { getToneForId } from '@/theme/getToneForId';

interface ProjectRowProps {
  projectId: string | null;
  subtitle?: string;
  onPress?: () => void;
}

export function ProjectRow({ projectId, subtitle, onPress }: ProjectRowProps) {
  const { t } = useTranslation();
  const { document: project } = useDocument('projects', projectId);

  return (
    <ListRow
      title={project?.name ?? t(projectId ? 'common.unknownProject' : 'receipts.noProject')}
      subtitle={subtitle ?? t('receipts.fields.project')}
      leading={<IconSquare icon={Folder} tone={projectId ? getToneForId(projectId) : 'neutral'} />}
      onPress={onPress}
    />
  );
}
