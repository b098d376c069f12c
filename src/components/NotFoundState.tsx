import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NotFoundState({ title, message }: { title?: string; message?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={FileX}
      tone="neutral"
      title={title ?? t('common.notFound.title')}
      message={message ?? t('common.notFound.message')}
      action={{
        label: t('common.notFound.action'),
        variant: 'tinted',
        onPress: () => navigation.goBack(),
      }}
    />
  );
}
