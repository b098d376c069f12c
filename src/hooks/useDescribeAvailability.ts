import { useTranslation } from 'react-i18next';

import type { Availability } from '@/domain/schemas/request';

/** Returns a function that gives a day's kind and times, with its reason on a second line. */
export function useDescribeAvailability(): (day: Availability) => string {
  const { t } = useTranslation();

  return ({ kind, from, to, reason }) => {
    const kindText =
      from !== null && to !== null
        ? t('availability.availableBetween', { from, to })
        : t(`availability.kinds.${kind}`);
    return [kindText, reason].filter(Boolean).join('\n');
  };
}
