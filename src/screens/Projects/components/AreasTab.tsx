import { uniq } from 'es-toolkit/array';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useCallback, useMemo } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import type { Project } from '@/domain/schemas/project';
import { getToneForId } from '@/theme/getToneForId';

import { ProjectTabList } from './ProjectTabList';

export function AreasTab({ project }: { project: Project }) {
  const tone = getToneForId(project.id);
  const areas = useMemo(
    () => uniq(project.areas).map((name) => ({ id: name, name })),
    [project.areas],
  );
  const renderArea = useCallback(
    ({ name }: { name: string }) => (
      <ListRow title={name} leading={<IconSquare icon={MapPin} tone={tone} />} />
    ),
    [tone],
  );

  return <ProjectTabList tab="areas" emptyIcon={MapPin} items={areas} renderItem={renderArea} />;
}
