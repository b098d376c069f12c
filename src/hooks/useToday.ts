import { toLocalDate } from '@/domain/dates';

import { useNow } from './useNow';

export function useToday(): string {
  return toLocalDate(useNow());
}
