import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import type { Callsheet } from '@/domain/schemas/callsheet';
import type { Project } from '@/domain/schemas/project';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/useFormatters';
import { crewQueries } from '@/sync/queries';
import { getToneForId } from '@/theme/getToneForId';

import { useProjectDocuments } from '../hooks/useProjectDocuments';
import { ProjectTabList } from './ProjectTabList';

export function CallsheetsTab({ project }: { project: Project }) {
  const { queries } = useSession();
  const { documents, status } = useProjectDocuments(
    project.id,
    crewQueries.projectCallsheets(project.id),
    queries.callsheets,
  );
  const callsheets = useMemo(() => sortBy(documents, ['date']), [documents]);

  return (
    <ProjectTabList
      tab="callsheets"
      emptyIcon={ClipboardList}
      items={callsheets}
      renderItem={renderCallsheet}
      status={status}
    />
  );
}

function renderCallsheet(callsheet: Callsheet) {
  return <CallsheetRow callsheet={callsheet} />;
}

function CallsheetRow({ callsheet: { id, projectId, date, callTimes } }: { callsheet: Callsheet }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const isNarrow = useIsNarrowWindow();

  return (
    <ListRow
      title={formatDate(date, 'long')}
      subtitle={t('projects.callTimeCount', { count: callTimes.length })}
      leading={
        !isNarrow && (
          <IconSquare
            icon={ClipboardList}
            tone={date < today ? 'neutral' : getToneForId(projectId)}
          />
        )
      }
      detail={date === today && <Badge label={t('common.today')} />}
      onPress={() => navigation.navigate('Callsheet', { callsheetId: id })}
    />
  );
}
