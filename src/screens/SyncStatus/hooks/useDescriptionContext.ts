import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionQuery } from '@/hooks/useQuery';
import { useFormatters } from '@/i18n/useFormatters';
import { indexDocuments } from '@/store/documentSelectors';

import type { DescriptionContext } from '../describeMutation';

export function useDescriptionContext(): DescriptionContext {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const projects = useSessionQuery('projects').documents;
  const vehicles = useSessionQuery('vehicles').documents;
  const items = useSessionQuery('items').documents;

  return useMemo(
    () => ({
      t,
      formatters,
      getName(collection, id) {
        const documents = { projects, vehicles, items }[collection];
        return id === null
          ? undefined
          : indexDocuments<{ id: string; name: string }>(documents).get(id)?.name;
      },
    }),
    [t, formatters, projects, vehicles, items],
  );
}
