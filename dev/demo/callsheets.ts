import { toLocalDate, toLocalTime } from '@/domain/dates';
import type { Callsheet } from '@/domain/schemas/callsheet';
import type { Shift } from '@/domain/schemas/shift';

import type { DemoCalendar } from './calendar';
import { getDemoEmail, getDemoPhone, PEOPLE } from './people';
import type { DemoProjectId } from './projects';

const CALLSHEET_PLANS: [id: string, project: DemoProjectId, day: number, logistics: string[]][] = [
  [
    'gala-show',
    'gala',
    0,
    [
      'Parking: Westergas car park, level -2. Collect an exit ticket at the production office.',
      'Loading: dock on the north side, trucks until 15:00.',
      'Catering: hot meal in the crew room at 17:30, sandwiches after the show.',
    ],
  ],
  [
    'gala-load-out',
    'gala',
    1,
    [
      'Parking: Westergas car park, level -2.',
      'Loading: two trucks at the north dock from 09:00. The hall must be empty by 19:00.',
      'Catering: lunch at 12:30.',
    ],
  ],
  [
    'summit-build',
    'summit',
    3,
    [
      'Parking: P3, with the crew pass from your email.',
      'Loading: gate C, time slot 07:00 to 08:30. High-visibility vests are mandatory.',
      'Catering: vouchers for the hall restaurant.',
    ],
  ],
  [
    'summit-day-1',
    'summit',
    4,
    ['Parking: P3.', 'Catering: breakfast at 07:30 and lunch in two groups from 12:00.'],
  ],
  [
    'festival-night-1',
    'festival',
    9,
    [
      'Parking: on the quay, behind the barrier. Call the crew chief to open it.',
      'Catering: night meal at 02:00. A taxi home is arranged after 05:00.',
    ],
  ],
];

const CONTACTS: Callsheet['contacts'] = [
  {
    label: `${PEOPLE.noor.name}, production`,
    phone: getDemoPhone('noor'),
    email: getDemoEmail('noor'),
  },
  { label: `${PEOPLE.eva.name}, crew chief`, phone: getDemoPhone('eva'), email: null },
  { label: 'Venue duty manager', phone: '+31 6 0123 4599', email: 'duty@venue.example' },
];

export function createCallsheets({ getDate }: DemoCalendar, shifts: Shift[]): Callsheet[] {
  return CALLSHEET_PLANS.map(([id, projectId, day, logistics]) => ({
    id,
    projectId,
    date: getDate(day),
    callTimes: shifts
      .filter((shift) => shift.projectId === projectId && toLocalDate(shift.start) === getDate(day))
      .map(({ userId, start }) => ({ userId, time: toLocalTime(start) })),
    logistics: logistics.join('\n'),
    contacts: CONTACTS,
  }));
}
