import { without } from 'es-toolkit/array';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import { Text } from '@/components/Text';
import type { ShiftWarning, WarningsById } from '@/domain/schedule/warnings';
import { useDocument } from '@/hooks/useDocument';
import type { QueryStatus } from '@/hooks/useQuery';
import { useIsOnline } from '@/hooks/useSession';
import { spacing } from '@/theme/tokens';

import type { ShiftForm } from '../hooks/useShiftForm';
import { PeoplePickerSheet } from './PeoplePickerSheet';
import { WarningBadges } from './WarningBadges';

interface ShiftPeopleFieldProps {
  form: ShiftForm;
  /** An existing shift has exactly one person. */
  isSingle: boolean;
  warnings: WarningsById;
  warningsStatus: QueryStatus;
}

export function ShiftPeopleField({
  form,
  isSingle,
  warnings,
  warningsStatus,
}: ShiftPeopleFieldProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { userIds } = form.values;

  function getWarningsNotice(): string | undefined {
    if (warningsStatus === 'loading') return t('schedule.warnings.loading');
    if (warningsStatus !== 'ready') return t('schedule.warnings.missing');
    return isOnline ? undefined : t('schedule.warnings.outdated');
  }

  const notice = getWarningsNotice();
  return (
    <>
      <RowCard>
        {userIds.map((userId) => (
          <PersonRow
            key={userId}
            userId={userId}
            warnings={warnings.get(userId)}
            onRemove={
              isSingle ? undefined : () => form.changeValues({ userIds: without(userIds, userId) })
            }
          />
        ))}
        <View style={styles.footer}>
          <Button
            icon={isSingle ? ArrowLeftRight : UserPlus}
            label={t(isSingle ? 'schedule.editor.reassign' : 'schedule.editor.choosePeople')}
            variant="tinted"
            size="small"
            onPress={() => setIsPickerOpen(true)}
          />
          <FieldError message={form.getErrorText('userIds')} />
          {notice && userIds.length > 0 ? (
            <Text variant="caption" color="secondary" align="center">
              {notice}
            </Text>
          ) : null}
        </View>
      </RowCard>
      {isPickerOpen && (
        <PeoplePickerSheet
          form={form}
          isSingle={isSingle}
          warnings={warnings}
          notice={notice}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

interface PersonRowProps {
  userId: string;
  warnings?: ShiftWarning[];
  onRemove?: () => void;
}

function PersonRow({ userId, warnings, onRemove }: PersonRowProps) {
  const { t } = useTranslation();
  const { document: profile } = useDocument('profiles', userId);
  const name = profile?.name ?? t('common.unknownPerson');

  return (
    <ListRow
      title={name}
      leading={<Avatar userId={userId} name={name} />}
      trailing={
        onRemove && (
          <IconButton
            icon={X}
            label={t('schedule.editor.removePerson', { name })}
            variant="plain"
            tone="neutral"
            onPress={onRemove}
          />
        )
      }
    >
      {profile?.active === false && (
        <Badge tone="neutral" label={t('schedule.editor.deactivated')} />
      )}
      <WarningBadges warnings={warnings} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, padding: spacing.md },
});
