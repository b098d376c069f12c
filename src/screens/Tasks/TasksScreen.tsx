import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { PendingChangesBanner } from '@/components/PendingChangesBanner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SyncStatusLine } from '@/components/SyncStatusLine';
import { TaskRow } from '@/components/TaskRow';
import type { Task } from '@/domain/schemas/task';
import { useSession } from '@/hooks/useSession';

import { useTaskSections, type TaskFilter } from './hooks/useTaskSections';

export function TasksScreen() {
  const { t } = useTranslation();
  const { refresh } = useSession();
  const [filter, setFilter] = useState<TaskFilter>('open');
  const { sections, openCount, doneCount, status } = useTaskSections(filter);

  return (
    <Screen
      variant="tab"
      title={t('common.tabs.tasks')}
      subtitle={<SyncStatusLine />}
      body="fixed"
      toolbar={
        <>
          <PendingChangesBanner />
          <SegmentedControl
            label={t('tasks.filter')}
            options={[
              { value: 'open', label: t('tasks.openFilter', { count: openCount }) },
              { value: 'done', label: t('tasks.doneFilter', { count: doneCount }) },
            ]}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <CardList
        key={filter}
        sections={sections}
        renderItem={renderTask}
        onRefresh={refresh}
        empty={
          <QueryState status={status} onRetry={refresh}>
            <NoTasksState filter={filter} />
          </QueryState>
        }
      />
    </Screen>
  );
}

function NoTasksState({ filter }: { filter: TaskFilter }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={ListChecks}
      title={t('tasks.emptyTitle')}
      message={t(filter === 'open' ? 'tasks.emptyOpenMessage' : 'tasks.emptyDoneMessage')}
    />
  );
}

function renderTask(task: Task): ReactNode {
  return <TaskRow task={task} />;
}
