import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingDocumentScreen } from '@/components/MissingDocumentScreen';
import { toLocalDate } from '@/domain/dates';
import type { EntryFormSource } from '@/domain/hours/entryForm';
import { useDocument } from '@/hooks/useDocument';
import { combineStatuses } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/navigation';

import { EntryEditor } from './components/EntryEditor';

export function TimeEntryFormScreen({ route }: ScreenProps<'TimeEntryForm'>) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { userId } = useSession();
  const { entryId = null, shiftId = null, date } = route.params ?? {};
  const { document: entry, status: entryStatus } = useDocument('timeEntries', entryId);
  const { document: shift, status: shiftStatus } = useDocument('shifts', shiftId);
  const status = combineStatuses(entryStatus, shiftStatus);
  const title = t(entryId === null ? 'hours.form.addTitle' : 'hours.form.editTitle');

  // The form keeps the version that it opened with, so a later change on the server is a conflict.
  const [source, setSource] = useState<EntryFormSource | null>(null);
  const isEditable = entryId === null || (entry?.userId === userId && !entry.deleted);
  if (source === null && status === 'ready' && isEditable) {
    setSource({ entry, shift, date: date ?? toLocalDate(clock.now()) });
  }

  if (source !== null) return <EntryEditor title={title} source={source} />;
  return <MissingDocumentScreen title={title} status={status} />;
}
