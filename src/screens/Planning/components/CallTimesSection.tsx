import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatCallTimesOfUser, type CallTime } from '@/domain/shifts/callsheets';
import { useSession } from '@/hooks/useSession';

export function CallTimesSection({ callTimes }: { callTimes: readonly CallTime[] }) {
  const { t } = useTranslation();
  const ownUserId = useSession().userId;
  if (callTimes.length === 0) return null;

  // In a long list the user's own row can be far down.
  const ownTime = formatCallTimesOfUser(callTimes, ownUserId);

  return (
    <Section
      title={t('planning.callsheet.callTimes')}
      detail={ownTime && t('planning.yourCallTime', { time: ownTime })}
    >
      <RowCard>
        {callTimes.map(({ userId, time, name, role }, index) => {
          const isOwn = userId === ownUserId;
          return (
            <ListRow
              key={index}
              accessible
              title={name}
              subtitle={role}
              leading={<Avatar userId={userId} name={name} isFilled={isOwn} />}
              detail={
                <>
                  {isOwn && <Badge label={t('common.you')} />}
                  <Text variant="rowTitle" color={isOwn ? 'primary' : 'text'} isTabular>
                    {time}
                  </Text>
                </>
              }
            />
          );
        })}
      </RowCard>
    </Section>
  );
}
