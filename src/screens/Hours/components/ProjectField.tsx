import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectPickerSheet } from '@/components/ProjectPickerSheet';
import { SelectField } from '@/components/SelectField';
import { useProjectName } from '@/hooks/useProjectName';

interface ProjectFieldProps {
  projectId: string | null;
  date: string;
  onChange: (projectId: string | null) => void;
}

export function ProjectField({ projectId, date, onChange }: ProjectFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const projectName = useProjectName(projectId);

  return (
    <>
      <SelectField
        label={t('common.project')}
        valueText={projectName}
        onPress={() => setIsOpen(true)}
      />
      <ProjectPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        date={date}
        selectedId={projectId}
        onSelect={onChange}
      />
    </>
  );
}
