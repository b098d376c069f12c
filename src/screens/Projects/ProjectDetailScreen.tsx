import { useTranslation } from 'react-i18next';

import { MissingDocumentScreen } from '@/components/MissingDocumentScreen';
import { Screen } from '@/components/Screen';
import { useDocument } from '@/hooks/useDocument';
import type { ScreenProps } from '@/types/navigation';

import { ProjectSummary } from './components/ProjectSummary';
import { ProjectTabs } from './components/ProjectTabs';

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>) {
  const { t } = useTranslation();
  const { document: project, status } = useDocument('projects', route.params.projectId);

  if (project === null) {
    return (
      <MissingDocumentScreen
        title={t('projects.project')}
        status={status}
        notFoundTitle={t('projects.notFound')}
      />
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
