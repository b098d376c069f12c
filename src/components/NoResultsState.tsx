import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoResultsState({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      isCompact
      icon={SearchX}
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
      action={{ label: t('common.clearSearch'), variant: 'tinted', onPress: onClear }}
    />
  );
}
