import { sortBy } from 'es-toolkit/array';
import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconSquare } from '@/components/IconSquare';
import { PickerSheet } from '@/components/PickerSheet';
import { countDaysBetween } from '@/domain/dates';
import { useSessionQuery } from '@/hooks/useQuery';
import { useFormatters } from '@/i18n/useFormatters';
import { getToneForId } from '@/theme/getToneForId';

import type { ReceiptControl } from '../receiptControl';
import { ProjectRow } from './ProjectRow';

interface ProjectFieldProps {
  control: ReceiptControl;
  projectId: string | null;
  /** The projects nearest to this date come first. */
  date: string;
}

export function ProjectField({ control, projectId, date }: ProjectFieldProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { field } = useController({ control, name: 'projectChoice' });
  const { documents: projects } = useSessionQuery('projects');
  const [isOpen, setIsOpen] = useState(false);
  const isFromShift = field.value === null && projectId !== null;

  const options = sortBy(isOpen ? projects : [], [
    ({ startDate, endDate }) =>
      Math.max(0, countDaysBetween(date, startDate), countDaysBetween(endDate, date)),
  ]).map(({ id, name, startDate, endDate }) => ({
    id,
    label: name,
    description: formatDateRange(startDate, endDate),
    leading: <IconSquare icon={Folder} tone={getToneForId(id)} />,
  }));
  const noProjectIcon = <IconSquare icon={Folder} tone="neutral" />;

  return (
    <>
      <ProjectRow
        projectId={projectId}
        subtitle={isFromShift ? t('receipts.form.projectFromShift') : undefined}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('receipts.fields.project')}
        options={[{ id: null, label: t('receipts.noProject'), leading: noProjectIcon }, ...options]}
        selectedId={projectId}
        onSelect={(selectedId) => field.onChange({ projectId: selectedId })}
      />
    </>
  );
}
