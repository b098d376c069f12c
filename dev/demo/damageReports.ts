import { formatMediaKey } from '@/domain/media';
import type { DamageReport } from '@/domain/schemas/equipment';

import type { DemoCalendar } from './calendar';
import { getItemId } from './items';
import type { DemoUserId } from './people';

interface ReportPlan extends Pick<DamageReport, 'id' | 'description' | 'severity'> {
  userId: DemoUserId;
  subject: { itemId: string } | { vehicleId: string };
  day: number;
  time: string;
  resolvedDay?: number;
  /** The photo is `photos/<id>.jpg`. */
  hasPhoto?: boolean;
}

const REPORT_PLANS: ReportPlan[] = [
  {
    id: 'cracked-lens',
    userId: 'sam',
    subject: { itemId: getItemId('LX-1001') },
    day: -1,
    time: '16:10',
    severity: 'high',
    hasPhoto: true,
    description:
      'The front lens is cracked. I marked the fixture with red tape and took it out of the rig.',
  },
  {
    id: 'dented-case',
    userId: 'thijs',
    subject: { itemId: getItemId('AU-2010') },
    day: -4,
    time: '11:35',
    severity: 'low',
    hasPhoto: true,
    description: 'The flight case is dented and one latch is loose. The console works.',
  },
  {
    id: 'tail-lift',
    userId: 'joris',
    subject: { vehicleId: 'box-truck' },
    day: -2,
    time: '08:20',
    severity: 'medium',
    description: 'The tail lift stops halfway when it carries more than about 500 kg.',
  },
  {
    id: 'flat-tyre',
    userId: 'daan',
    subject: { vehicleId: 'van-1' },
    day: -14,
    time: '18:55',
    resolvedDay: -12,
    severity: 'high',
    hasPhoto: true,
    description: 'The rear left tyre is flat.',
  },
];

export function createDamageReports({ getDatetime, version }: DemoCalendar): DamageReport[] {
  return REPORT_PLANS.map(({ subject, day, time, resolvedDay, hasPhoto, ...report }) => ({
    ...report,
    itemId: null,
    vehicleId: null,
    ...subject,
    photoPath: hasPhoto
      ? formatMediaKey({
          collection: 'damageReports',
          ownerId: report.userId,
          fileId: report.id,
          extension: 'jpg',
        })
      : null,
    createdAt: getDatetime(day, time),
    resolvedAt: resolvedDay === undefined ? null : getDatetime(resolvedDay, '10:00'),
    ...version,
  }));
}
