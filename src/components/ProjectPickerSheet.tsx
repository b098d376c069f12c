import { sortBy } from 'es-toolkit/array';
import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@/domain/dates';
import type { Project } from '@/domain/schemas/project';
import { useSessionQuery } from '@/hooks/useQuery';
import { useFormatters } from '@/i18n/useFormatters';
import { getToneForId } from '@/theme/getToneForId';

import { IconSquare } from './IconSquare';
import { PickerSheet } from './PickerSheet';
import type { SheetProps } from './Sheet';

interface ProjectPickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** The projects nearest to this date come first. */
  date: string;
  /** Omits the option to choose no project. */
  isRequired?: boolean;
  selectedId: string | null;
  onSelect: (projectId: string | null) => void;
}

/** Offers the current projects, and no project. */
export function ProjectPickerSheet({ date, isRequired, ...pickerProps }: ProjectPickerSheetProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { documents: projects } = useSessionQuery('projects');
  if (!pickerProps.isOpen) return null;

  const countDaysAway = ({ startDate, endDate }: Project): number =>
    Math.max(0, countDaysBetween(date, startDate), countDaysBetween(endDate, date));
  const options = [
    {
      id: null,
      label: t('common.noProject'),
      leading: <IconSquare icon={Folder} tone="neutral" />,
    },
    ...sortBy(projects, [countDaysAway, 'name']).map(({ id, name, startDate, endDate }) => ({
      id,
      label: name,
      description: formatDateRange(startDate, endDate),
      leading: <IconSquare icon={Folder} tone={getToneForId(id)} />,
    })),
  ].filter(({ id }) => id !== null || !isRequired);

  return <PickerSheet {...pickerProps} title={t('common.project')} options={options} />;
}
