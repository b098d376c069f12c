import { useTranslation } from 'react-i18next';

import { useDocument } from './useDocument';

export function useProjectName(projectId: string | null): string {
  const { t } = useTranslation();
  const { document, status } = useDocument('projects', projectId);
  if (projectId === null) return t('common.noProject');
  return document?.name ?? t(status === 'loading' ? 'common.loading' : 'common.unknownProject');
}
