import { useTranslation } from 'react-i18next';

import { listAvailabilityPeriods } from '@/domain/availability/periods';
import { getMonth } from '@/domain/dates';
import { useMonthShifts } from '@/hooks/useMonthShifts';
import { useSessionQuery } from '@/hooks/useQuery';
import { useToday } from '@/hooks/useToday';

type MenuScreen = 'Calendar' | 'Availability' | 'Warehouse' | 'Vehicles' | 'Projects';

/** A subtitle is a count, or a description while there is nothing to count. */
export function useMenuSubtitles(): Record<MenuScreen, string> {
  const { t } = useTranslation();
  const shiftCount = useMonthShifts(getMonth(useToday())).documents.length;
  const availabilityPeriods = listAvailabilityPeriods(useSessionQuery('availability').documents);
  const requests = [
    ...availabilityPeriods.map(({ days }) => days[0]),
    ...useSessionQuery('leaveRequests').documents,
  ];
  const pendingCount = requests.filter(({ status }) => status === 'pending').length;
  const openReports = useSessionQuery('damageReports').documents;
  const defectCount = openReports.filter(({ vehicleId }) => vehicleId !== null).length;
  const damageCount = openReports.length - defectCount;
  const projectCount = useSessionQuery('projects').documents.filter(
    ({ status }) => status === 'active',
  ).length;

  return {
    Calendar: shiftCount > 0 ? t('more.shiftCount', { count: shiftCount }) : t('more.calendarHint'),
    Availability:
      pendingCount > 0
        ? t('more.pendingCount', { count: pendingCount })
        : t('more.availabilityHint'),
    Warehouse:
      damageCount > 0 ? t('more.damageCount', { count: damageCount }) : t('more.warehouseHint'),
    Vehicles:
      defectCount > 0 ? t('more.defectCount', { count: defectCount }) : t('more.vehiclesHint'),
    Projects:
      projectCount > 0 ? t('more.projectCount', { count: projectCount }) : t('more.projectsHint'),
  };
}
