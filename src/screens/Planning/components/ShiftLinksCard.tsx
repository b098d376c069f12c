import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ProjectIcon from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import { Section } from '@/components/Section';
import type { Shift } from '@/domain/schemas/shift';
import { formatCallTimesOfUser } from '@/domain/shifts/callsheets';
import { getToneForId } from '@/theme/getToneForId';

import { useShiftCallsheet } from '../hooks/useShiftCallsheet';

const MISSING_CALLSHEET_KEYS = {
  ready: 'planning.shift.noCallsheet',
  loading: 'common.loading',
  offline: 'common.offline.title',
  error: 'common.loadFailed.title',
} as const;

export function ShiftLinksCard({ shift, isOwn }: { shift: Shift; isOwn: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callsheet, status } = useShiftCallsheet(shift);

  function describeCallsheet(): string {
    if (callsheet === null) return t(MISSING_CALLSHEET_KEYS[status]);
    const time = isOwn && formatCallTimesOfUser(callsheet.callTimes, shift.userId);
    return time ? t('planning.yourCallTime', { time }) : t('planning.shift.callsheetContents');
  }

  return (
    <Section title={t('common.project')}>
      <RowCard>
        <ListRow
          title={t('planning.callsheet.title')}
          subtitle={describeCallsheet()}
          leading={<IconSquare icon={ClipboardList} tone={callsheet ? 'primary' : 'neutral'} />}
          onPress={
            callsheet
              ? () => navigation.navigate('Callsheet', { callsheetId: callsheet.id })
              : undefined
          }
        />
        <ListRow
          title={t('planning.shift.projectDetails')}
          subtitle={t('planning.shift.projectContents')}
          leading={<IconSquare icon={ProjectIcon} tone={getToneForId(shift.projectId)} />}
          onPress={() => navigation.navigate('ProjectDetail', { projectId: shift.projectId })}
        />
      </RowCard>
    </Section>
  );
}
