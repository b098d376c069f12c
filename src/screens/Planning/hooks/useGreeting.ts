import { useTranslation } from 'react-i18next';

import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

export function useGreeting(fullName: string, now: number): string {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const [name = ''] = fullName.trim().split(/\s+/);
  const hour = new Date(now).getHours();

  if (isNarrow) return t('planning.greeting.short', { name });
  if (hour >= 5 && hour < 12) return t('planning.greeting.morning', { name });
  if (hour >= 12 && hour < 18) return t('planning.greeting.afternoon', { name });
  return t('planning.greeting.evening', { name });
}
