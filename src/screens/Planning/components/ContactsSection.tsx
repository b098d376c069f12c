import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { RowCard } from '@/components/RowCard';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLinkActions } from '@/components/useLinkActions';
import { createEmailUrl, createPhoneUrl } from '@/domain/contacts/contactUrls';
import type { Callsheet } from '@/domain/schemas/callsheet';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

type Contact = Callsheet['contacts'][number];

export function ContactsSection({ contacts }: { contacts: readonly Contact[] }) {
  const { t } = useTranslation();
  if (contacts.length === 0) return null;

  return (
    <Section title={t('planning.callsheet.contacts')}>
      <RowCard>
        {contacts.map((contact, index) => (
          <ContactRow key={index} contact={contact} />
        ))}
      </RowCard>
    </Section>
  );
}

function ContactRow({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const { openUrl } = useLinkActions();
  const isNarrow = useIsNarrowWindow();
  const textsStyle = [styles.texts, isNarrow && styles.fullWidth];
  const name = contact.label;
  const actions = [
    {
      icon: Mail,
      label: t('planning.callsheet.email', { name }),
      url: createEmailUrl(contact.email),
    },
    {
      icon: MessageCircle,
      label: t('planning.callsheet.message', { name }),
      url: createPhoneUrl('sms', contact.phone),
    },
    {
      icon: Phone,
      label: t('planning.callsheet.call', { name }),
      url: createPhoneUrl('tel', contact.phone),
    },
  ].flatMap(({ url, ...action }) =>
    url === null ? [] : [{ ...action, onPress: () => openUrl(url) }],
  );
  const mainAction = actions.at(-1);

  const texts = (
    <>
      <Text variant="rowTitle">{name}</Text>
      {[contact.phone, contact.email].filter(Boolean).map((text) => (
        <Text
          key={text}
          variant="caption"
          color="secondary"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {text}
        </Text>
      ))}
    </>
  );

  return (
    <View style={styles.row}>
      {mainAction ? (
        <Touchable
          accessibilityHint={mainAction.label}
          onPress={mainAction.onPress}
          style={textsStyle}
        >
          {texts}
        </Touchable>
      ) : (
        <View style={textsStyle}>{texts}</View>
      )}
      <View style={styles.actions}>
        {actions.map((action) => (
          <IconButton key={action.label} variant="tinted" {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons wrap below the texts on a narrow screen or with large text.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flexGrow: 1, flexBasis: 0, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  fullWidth: { flexBasis: '100%' },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
