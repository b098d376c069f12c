import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

import type { TimeZoneConverter } from '../../../src/domain/notifications/shiftChanges';

export function createTimeZoneConverter(timeZone: string): TimeZoneConverter {
  const options = { in: tz(timeZone) };
  return {
    toLocalDate: (datetime) => format(datetime, 'yyyy-MM-dd', options),
    toLocalTime: (datetime) => format(datetime, 'HH:mm', options),
  };
}
