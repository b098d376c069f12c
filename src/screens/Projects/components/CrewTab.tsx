import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useLinkActions } from '@/components/useLinkActions';
import { createPhoneUrl } from '@/domain/contacts/contactUrls';
import { listCrewMembers, type CrewMember } from '@/domain/projects/projectCrew';
import type { Project } from '@/domain/schemas/project';
import { useSessionQuery } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';
import { indexDocuments } from '@/store/documentSelectors';

import { ProjectTabList } from './ProjectTabList';

export function CrewTab({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { documents: profiles, status } = useSessionQuery('profiles');
  const members = useMemo(
    () =>
      status === 'ready'
        ? listCrewMembers(project.crew, indexDocuments(profiles), t('common.unknownPerson'))
        : [],
    [project.crew, profiles, status, t],
  );

  return (
    <ProjectTabList
      tab="crew"
      emptyIcon={Users}
      items={members}
      renderItem={renderMember}
      status={status}
    />
  );
}

function renderMember(member: CrewMember) {
  return <CrewRow member={member} />;
}

function CrewRow({ member: { id, name, phone, roles } }: { member: CrewMember }) {
  const { t } = useTranslation();
  const { openUrl } = useLinkActions();
  const isOwn = useSession().userId === id;
  const phoneUrl = createPhoneUrl('tel', phone);
  const callButton = phoneUrl !== null && (
    <IconButton
      icon={Phone}
      label={t('projects.call', { name })}
      variant="tinted"
      onPress={() => openUrl(phoneUrl)}
    />
  );

  return (
    <ListRow
      title={name}
      subtitle={roles.join(', ')}
      leading={<Avatar userId={id} name={name} isFilled={isOwn} />}
      trailing={isOwn ? <Badge label={t('common.you')} /> : callButton}
    />
  );
}
