import { useTranslation } from 'react-i18next';

import { useDocument } from './useDocument';

export function usePersonName(userId: string): string {
  const { t } = useTranslation();
  return useDocument('profiles', userId).document?.name ?? t('common.unknownPerson');
}
