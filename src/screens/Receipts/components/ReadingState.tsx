import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useTheme } from '@/theme/useTheme';

export function ReadingState() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const title = t('receipts.capture.readingTitle');
  useAnnouncement(title);

  return (
    <>
      <EmptyState icon={ScanLine} title={title} message={t('receipts.capture.readingMessage')} />
      <ActivityIndicator size="large" color={tones.primary.color} />
    </>
  );
}
