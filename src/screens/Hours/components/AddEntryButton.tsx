import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

/** On a narrow window it has no text, which leaves the header's width to the sync status. */
export function AddEntryButton({ date }: { date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const buttonProps = {
    label: t('hours.addEntry'),
    icon: Plus,
    onPress: () => navigation.navigate('TimeEntryForm', { date }),
  };

  return isNarrow ? (
    <IconButton {...buttonProps} tone="primary" />
  ) : (
    <Button {...buttonProps} variant="surface" size="small" />
  );
}
