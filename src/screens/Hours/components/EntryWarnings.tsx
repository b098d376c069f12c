import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { findOverlappingEntry } from '@/domain/hours/overlap';
import { LONG_ENTRY_MS } from '@/domain/hours/timer';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useNow } from '@/hooks/useNow';
import { useSessionQuery } from '@/hooks/useQuery';

import { useEntrySummary } from '../hooks/useEntrySummary';

/** Shows at most one warning, which leaves room for the keyboard. It does not block saving. */
export function EntryWarnings({ draft }: { draft: TimeEntry }) {
  const { t } = useTranslation();
  const entries = useSessionQuery('timeEntries').documents;
  const overlappingEntry = findOverlappingEntry(entries, draft, useNow());
  const isLong = draft.end !== null && draft.end - draft.start > LONG_ENTRY_MS;

  if (overlappingEntry) return <OverlapBanner entry={overlappingEntry} />;
  return isLong ? <Banner tone="warning" message={t('hours.form.longWarning')} /> : null;
}

function OverlapBanner({ entry }: { entry: TimeEntry }) {
  const { t } = useTranslation();
  const summary = useEntrySummary(entry);
  return <Banner tone="warning" title={t('hours.form.overlapTitle')} message={summary} />;
}
