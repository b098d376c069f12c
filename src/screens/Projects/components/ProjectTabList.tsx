import type { LucideIcon } from 'lucide-react-native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import type { QueryStatus } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';

export type ProjectTabName = 'crew' | 'equipment' | 'areas' | 'tasks' | 'callsheets';

interface ProjectTabListProps<Item> {
  tab: ProjectTabName;
  emptyIcon: LucideIcon;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  status?: QueryStatus;
  header?: ReactNode;
}

export function ProjectTabList<Item extends { id: string }>({
  tab,
  emptyIcon,
  items,
  renderItem,
  status = 'ready',
  header,
}: ProjectTabListProps<Item>) {
  const { t } = useTranslation();
  const { refresh } = useSession();
  const sections = useMemo(() => [{ key: tab, items }], [tab, items]);

  return (
    <CardList
      sections={sections}
      renderItem={renderItem}
      header={header}
      onRefresh={refresh}
      empty={
        <QueryState isCompact status={status} onRetry={refresh}>
          <EmptyState
            isCompact
            icon={emptyIcon}
            title={t(`projects.empty.${tab}.title`)}
            message={t(`projects.empty.${tab}.message`)}
          />
        </QueryState>
      }
    />
  );
}
