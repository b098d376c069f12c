import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { QueryData } from '@/hooks/useQuery';

interface OlderProjectsFooterProps {
  /** Null until the older projects are requested. */
  older: QueryData<'projects'> | null;
  onRequest: () => void;
}

export function OlderProjectsFooter({ older, onRequest }: OlderProjectsFooterProps) {
  const { t } = useTranslation();

  if (older === null || older.status === 'loading') {
    return (
      <Button
        label={t('projects.showOlder')}
        variant="surface"
        size="small"
        isLoading={older !== null}
        onPress={onRequest}
      />
    );
  }
  if (older.documents.length > 0) return null;

  return (
    <Text variant="caption" color="secondary" align="center">
      {t(older.status === 'ready' ? 'projects.noOlder' : 'projects.olderUnavailable')}
    </Text>
  );
}
