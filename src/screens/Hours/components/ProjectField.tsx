import { sortBy } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/PickerSheet';
import { SelectField } from '@/components/SelectField';
import { countDaysBetween } from '@/domain/dates';
import type { Project } from '@/domain/schemas/project';
import { useSessionQuery } from '@/hooks/useQuery';
import { useFormatters } from '@/i18n/useFormatters';

import { useProjectName } from '../hooks/useProjectName';

interface ProjectFieldProps {
  projectId: string | null;
  /** Projects nearest to this date come first. */
  date: string;
  onChange: (projectId: string | null) => void;
}

export function ProjectField({ projectId, date, onChange }: ProjectFieldProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const projectName = useProjectName(projectId);
  const countDaysAway = ({ startDate, endDate }: Project): number =>
    Math.max(0, countDaysBetween(date, startDate), countDaysBetween(endDate, date));
  const projects = sortBy(useSessionQuery('projects').documents, [countDaysAway, 'name']);

  return (
    <>
      <SelectField
        label={t('hours.form.project')}
        valueText={projectName}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('hours.form.project')}
        options={[
          { id: null, label: t('hours.noProject') },
          ...projects.map(({ id, name, startDate, endDate }) => ({
            id,
            label: name,
            description: formatDateRange(startDate, endDate),
          })),
        ]}
        selectedId={projectId}
        onSelect={onChange}
      />
    </>
  );
}
