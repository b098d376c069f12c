import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { MultiPickerSheet, PickerSheet } from '@/components/PickerSheet';
import type { WarningsById } from '@/domain/schedule/warnings';
import { useSessionQuery } from '@/hooks/useQuery';
import { useFormatters } from '@/i18n/useFormatters';

import type { ShiftForm } from '../hooks/useShiftForm';
import { WarningBadges } from './WarningBadges';

interface PeoplePickerSheetProps {
  form: ShiftForm;
  isSingle: boolean;
  warnings: WarningsById;
  /** Says that `warnings` is incomplete or out of date. */
  notice?: string;
  onClose: () => void;
}

export function PeoplePickerSheet({
  form,
  isSingle,
  warnings,
  notice,
  onClose,
}: PeoplePickerSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { documents: profiles } = useSessionQuery('profiles');
  const { date, startTime, endTime, userIds } = form.values;
  const options = useMemo(() => {
    const { compare } = new Intl.Collator();
    return profiles
      .filter(({ active }) => active)
      .sort((first, second) => compare(first.name, second.name))
      .map(({ id, name }) => ({
        id,
        label: name,
        leading: <Avatar userId={id} name={name} />,
        footer: <WarningBadges warnings={warnings.get(id)} />,
      }));
  }, [profiles, warnings]);
  const subtitle = notice ?? `${formatDate(date)} · ${startTime} – ${endTime}`;
  const sheetProps = { isOpen: true, onClose, subtitle, options };

  return isSingle ? (
    <PickerSheet
      {...sheetProps}
      title={t('schedule.editor.reassign')}
      selectedId={userIds[0]}
      onSelect={(userId) => form.changeValues({ userIds: [userId] })}
    />
  ) : (
    <MultiPickerSheet
      {...sheetProps}
      title={t('schedule.editor.people')}
      selectedIds={userIds}
      onChange={(ids) => form.changeValues({ userIds: ids })}
    />
  );
}
