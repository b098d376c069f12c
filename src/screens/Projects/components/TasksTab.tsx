import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { TaskRow } from '@/components/TaskRow';
import { Text } from '@/components/Text';
import type { Project } from '@/domain/schemas/project';
import type { Task } from '@/domain/schemas/task';
import { groupTasksByProject } from '@/domain/tasks/taskGroups';
import { useSession } from '@/hooks/useSession';
import { crewQueries } from '@/sync/queries';

import { useProjectDocuments } from '../hooks/useProjectDocuments';
import { ProjectTabList } from './ProjectTabList';

export function TasksTab({ project }: { project: Project }) {
  const { queries } = useSession();
  const { documents, status } = useProjectDocuments(
    project.id,
    crewQueries.projectTasks(project.id),
    queries.tasks,
  );
  const tasks = useMemo(
    () => groupTasksByProject(documents, new Map())[0]?.tasks ?? [],
    [documents],
  );

  return (
    <ProjectTabList
      tab="tasks"
      emptyIcon={ListChecks}
      items={tasks}
      renderItem={renderTask}
      status={status}
      header={tasks.length > 0 && <TaskProgress tasks={tasks} />}
    />
  );
}

function renderTask(task: Task) {
  return <TaskRow task={task} />;
}

function TaskProgress({ tasks }: { tasks: readonly Task[] }) {
  const { t } = useTranslation();
  const doneCount = tasks.filter(({ done }) => done).length;
  const label = t('projects.taskProgress', { doneCount, totalCount: tasks.length });

  return (
    <Card>
      <Text variant="label">{label}</Text>
      <ProgressBar
        label={t('projects.tabs.tasks')}
        progress={doneCount / tasks.length}
        tone="success"
      />
    </Card>
  );
}
