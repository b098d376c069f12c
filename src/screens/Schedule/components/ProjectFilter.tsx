import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '@/components/FilterChip';
import { IconSquare } from '@/components/IconSquare';
import { PickerSheet } from '@/components/PickerSheet';
import type { Shift } from '@/domain/schemas/shift';
import { useProjectsById } from '@/hooks/useProjectsById';
import { getToneForId } from '@/theme/getToneForId';

interface ProjectFilterProps {
  /** Only their projects are offered. */
  shifts: readonly Shift[];
  /** Null matches every project. */
  projectId: string | null;
  onChange: (projectId: string | null) => void;
}

export function ProjectFilter({ shifts, projectId, onChange }: ProjectFilterProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const references = [{ projectId }, ...shifts];
  const { projectsById } = useProjectsById(references);
  const projectIds = new Set(references.map((reference) => reference.projectId));

  const options = [
    {
      id: null,
      label: t('schedule.allProjects'),
      leading: <IconSquare icon={Folder} tone="neutral" />,
    },
    ...[...projectsById.values()]
      .filter(({ id }) => projectIds.has(id))
      .sort((first, second) => first.name.localeCompare(second.name))
      .map(({ id, name }) => ({
        id,
        label: name,
        leading: <IconSquare icon={Folder} tone={getToneForId(id)} />,
      })),
  ];

  return (
    <>
      <FilterChip
        hasMenu
        label={options.find(({ id }) => id === projectId)?.label ?? t('common.unknownProject')}
        isSelected={projectId !== null}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('schedule.editor.project')}
        options={options}
        selectedId={projectId}
        onSelect={onChange}
      />
    </>
  );
}
