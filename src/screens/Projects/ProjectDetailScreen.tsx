import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/NotFoundState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useDocument } from '@/hooks/useDocument';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/navigation';

import { ProjectSummary } from './components/ProjectSummary';
import { ProjectTabs } from './components/ProjectTabs';

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>) {
  const { t } = useTranslation();
  const { refresh } = useSession();
  const { document: project, status } = useDocument('projects', route.params.projectId);

  if (project === null) {
    return (
      <Screen title={t('projects.project')}>
        <QueryState status={status} onRetry={refresh}>
          <NotFoundState title={t('projects.notFound')} />
        </QueryState>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('projects.project')}
      body="fixed"
      toolbar={<ProjectSummary project={project} />}
    >
      <ProjectTabs project={project} />
    </Screen>
  );
}
