import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { MissingDocumentScreen } from '@/components/MissingDocumentScreen';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLinkActions } from '@/components/useLinkActions';
import type { Callsheet } from '@/domain/schemas/callsheet';
import { formatCallsheetText } from '@/domain/shifts/callsheets';
import { useDocument } from '@/hooks/useDocument';
import { useSession } from '@/hooks/useSession';
import { spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';

import { CallTimesSection } from './components/CallTimesSection';
import { ContactsSection } from './components/ContactsSection';
import { TextSection } from './components/TextSection';
import { useCallsheetDetails } from './hooks/useCallsheetDetails';

export function CallsheetScreen({ route }: ScreenProps<'Callsheet'>) {
  const { t } = useTranslation();
  const { document: callsheet, status } = useDocument('callsheets', route.params.callsheetId);
  if (callsheet !== null) return <LoadedCallsheetScreen callsheet={callsheet} />;

  return (
    <MissingDocumentScreen
      title={t('planning.callsheet.title')}
      status={status}
      notFoundTitle={t('planning.callsheet.notFoundTitle')}
    />
  );
}

function LoadedCallsheetScreen({ callsheet }: { callsheet: Callsheet }) {
  const { t } = useTranslation();
  const { refresh } = useSession();
  const { shareText } = useLinkActions();
  const { title, subtitle, callTimes } = useCallsheetDetails(callsheet);
  const isEmpty =
    callTimes.length === 0 && callsheet.logistics.trim() === '' && callsheet.contacts.length === 0;

  function shareCallsheet(): void {
    shareText(
      formatCallsheetText(callsheet, callTimes, {
        title,
        subtitle,
        callTimes: t('planning.callsheet.callTimes'),
        logistics: t('planning.callsheet.logistics'),
        contacts: t('planning.callsheet.contacts'),
      }),
    );
  }

  return (
    <Screen
      title={t('planning.callsheet.title')}
      onRefresh={refresh}
      action={
        !isEmpty && (
          <IconButton icon={Share} label={t('planning.callsheet.share')} onPress={shareCallsheet} />
        )
      }
    >
      <View style={styles.heading}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <Text color="secondary">{subtitle}</Text>
      </View>
      <CallTimesSection callTimes={callTimes} />
      <TextSection title={t('planning.callsheet.logistics')} text={callsheet.logistics} />
      <ContactsSection contacts={callsheet.contacts} />
      {isEmpty && (
        <EmptyState
          isCompact
          icon={ClipboardList}
          title={t('planning.callsheet.emptyTitle')}
          message={t('planning.callsheet.emptyMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
  title: { fontSize: 24, lineHeight: 30 },
});
