import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingDocumentScreen } from '@/components/MissingDocumentScreen';
import {
  getCopyFormValues,
  getEmptyFormValues,
  getShiftFormValues,
  type ShiftFormValues,
} from '@/domain/schedule/shiftForm';
import type { Shift } from '@/domain/schemas/shift';
import { useDocument } from '@/hooks/useDocument';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/types/navigation';

import { ShiftEditor } from './components/ShiftEditor';

export function ShiftEditorScreen({ route, navigation }: ScreenProps<'ShiftEditor'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { shiftId, sourceShiftId, date = today } = route.params ?? {};
  const storedId = shiftId ?? sourceShiftId ?? null;
  const { document: stored, status } = useDocument('shifts', storedId);

  // The editor keeps the version that it opened with, so a later change on the server is a conflict.
  const [shift, setShift] = useState<Shift | null>(null);
  if (shift === null && stored !== null) setShift(stored);
  const { document: profile } = useDocument('profiles', shift?.userId ?? null);

  const newTitle = t(sourceShiftId ? 'schedule.editor.copyTitle' : 'schedule.editor.createTitle');
  const title = shiftId ? t('schedule.editor.editTitle') : newTitle;

  function getInitialValues(): ShiftFormValues {
    if (shift === null) return getEmptyFormValues(date);
    return shiftId ? getShiftFormValues(shift) : getCopyFormValues(shift, profile?.active ?? false);
  }

  if (storedId !== null && shift === null) {
    return (
      <MissingDocumentScreen
        title={title}
        status={status}
        notFoundTitle={t('planning.shift.notFoundTitle')}
      />
    );
  }

  return (
    <ShiftEditor
      key={shift?.updatedAt}
      title={title}
      base={shiftId ? shift : null}
      initialValues={getInitialValues()}
      onLoad={setShift}
      onDuplicate={({ id }) => navigation.replace('ShiftEditor', { sourceShiftId: id })}
    />
  );
}
