import Building from 'lucide-react-native/icons/building';
import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import type { ShiftLocation } from '@/domain/schedule/shiftForm';
import { findLatestLocation } from '@/domain/schedule/suggestions';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/domain/schemas/fields';
import { useQuery } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';
import { plannerQueries } from '@/sync/queries';

import type { ShiftForm } from '../hooks/useShiftForm';
import type { ScheduleWeekData } from '../hooks/useScheduleWeek';
import { fieldStyles } from './fieldStyles';

interface ShiftLocationFieldsProps {
  form: ShiftForm;
  schedule: ScheduleWeekData;
}

export function ShiftLocationFields({ form, schedule }: ShiftLocationFieldsProps) {
  const { t } = useTranslation();
  const { projectId, locationName, address } = form.values;
  const location = useProjectLocation(projectId, schedule);
  const isOffered =
    location !== null && (location.locationName !== locationName || location.address !== address);

  return (
    <Card style={fieldStyles.card}>
      {isOffered && (
        <Button
          icon={History}
          label={t('schedule.editor.useLocation', {
            location: location.locationName || location.address,
          })}
          variant="tinted"
          size="small"
          onPress={() =>
            form.changeValues({
              locationName: location.locationName,
              address: location.address,
              sourceLocation: location,
            })
          }
        />
      )}
      <FormTextField
        control={form.control}
        name="locationName"
        icon={Building}
        label={t('schedule.editor.location')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        error={form.getErrorText('locationName')}
      />
      <FormTextField
        control={form.control}
        name="address"
        icon={MapPin}
        label={t('schedule.editor.address')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        error={form.getErrorText('address')}
      />
      <FormTextField
        control={form.control}
        name="notes"
        variant="multiline"
        label={t('schedule.editor.notes')}
        maxLength={MAX_TEXT_LENGTH}
        error={form.getErrorText('notes')}
      />
    </Card>
  );
}

/** Reads the project's other shifts only when none in the week has a location. */
function useProjectLocation(
  projectId: string | null,
  { week, shiftsStatus }: ScheduleWeekData,
): ShiftLocation | null {
  const { startDate } = useSession();
  const weekLocation = findLatestLocation(week.shifts, projectId);
  const needsOtherShifts = projectId !== null && shiftsStatus === 'ready' && weekLocation === null;
  const { documents } = useQuery(
    needsOtherShifts ? plannerQueries.shiftsOfProjectSince(projectId, startDate) : null,
  );
  return weekLocation ?? findLatestLocation(documents, projectId);
}
