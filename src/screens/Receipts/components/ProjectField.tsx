import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProjectPickerSheet } from '@/components/ProjectPickerSheet';

import type { ReceiptControl } from '../receiptControl';
import { ProjectRow } from './ProjectRow';

interface ProjectFieldProps {
  control: ReceiptControl;
  projectId: string | null;
  date: string;
}

export function ProjectField({ control, projectId, date }: ProjectFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'projectChoice' });
  const [isOpen, setIsOpen] = useState(false);
  const isFromShift = field.value === null && projectId !== null;

  return (
    <>
      <ProjectRow
        projectId={projectId}
        subtitle={isFromShift ? t('receipts.form.projectFromShift') : undefined}
        onPress={() => setIsOpen(true)}
      />
      <ProjectPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        date={date}
        selectedId={projectId}
        onSelect={(selectedId) => field.onChange({ projectId: selectedId })}
      />
    </>
  );
}
