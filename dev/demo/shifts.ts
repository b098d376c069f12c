import { range } from 'es-toolkit/math';

import { getWeekdayIndex } from '@/domain/dates';
import type { Shift } from '@/domain/schemas/shift';

import type { DemoCalendar } from './calendar';
import { PEOPLE, type DemoUserId } from './people';
import { PROJECT_PLANS, type DemoProjectId } from './projects';

/** An end time before the start time is on the next day. */
type Call = [
  project: DemoProjectId,
  day: number,
  start: string,
  end: string,
  crew: DemoUserId[],
  notes?: string,
];

const PLANNED_CALLS: Call[] = [
  ['gala', -2, '08:00', '15:30', ['sam', 'daan', 'thijs', 'joris'], 'Load-in and rigging.'],
  [
    'gala',
    -1,
    '09:00',
    '18:00',
    ['sam', 'mila', 'lotte', 'fatima', 'noor'],
    'Focus and soundcheck.',
  ],
  ['gala', 0, '14:00', '23:00', ['fatima', 'noor', 'lotte']],
  [
    'gala',
    0,
    '16:00',
    '01:00',
    ['sam', 'mila', 'kwame'],
    'Show night. Wear black. Doors open at 18:30, and dinner is served in the crew room at 17:30.',
  ],
  // Mila and Kwame have only 8 hours of rest before this call.
  ['gala', 1, '09:00', '14:00', ['mila', 'kwame', 'thijs'], 'Load-out of sound and staging.'],
  [
    'gala',
    1,
    '13:00',
    '19:00',
    ['sam', 'daan', 'joris'],
    'Load-out. Bring a helmet and safety shoes.',
  ],
  ['tour', 2, '17:00', '23:30', ['fatima', 'thijs']],
  [
    'summit',
    3,
    '07:00',
    '15:30',
    ['sam', 'daan', 'lotte', 'joris', 'eva'],
    'Report at gate C with your ID.',
  ],
  ['summit', 4, '07:30', '17:30', ['sam', 'mila', 'lotte', 'daan', 'noor']],
  // Daan is booked twice.
  ['tour', 4, '15:00', '23:00', ['daan', 'fatima']],
  ['summit', 5, '08:00', '12:00', ['sam'], 'Morning keynote only.'],
  ['summit', 5, '08:00', '18:00', ['mila', 'lotte', 'kwame']],
  ['tour', 5, '18:00', '22:30', ['sam', 'fatima']],
  ['festival', 8, '10:00', '19:00', ['sam', 'daan', 'joris', 'kwame', 'eva'], 'Build day.'],
  [
    'festival',
    9,
    '21:00',
    '06:00',
    ['sam', 'mila', 'thijs', 'eva'],
    'Hearing protection is mandatory.',
  ],
  ['festival', 10, '21:00', '05:00', ['sam', 'mila', 'kwame']],
  ['tour', 13, '15:00', '23:00', ['sam', 'fatima', 'thijs']],
  [
    'velora',
    16,
    '08:00',
    '17:00',
    ['sam', 'daan', 'lotte', 'ruben'],
    'No photos before the reveal.',
  ],
  ['velora', 17, '12:00', '22:00', ['sam', 'mila', 'lotte', 'noor']],
];

/** Each of these people works the first days of every past week. */
const WORKDAY_COUNTS: [DemoUserId, number][] = [
  ['sam', 5],
  ['daan', 5],
  ['joris', 5],
  ['fatima', 4],
  ['thijs', 4],
  ['lotte', 3],
  ['mila', 2],
  ['noor', 2],
];

function listPastCalls({ getDate }: DemoCalendar): Call[] {
  const { gala, jazz, tour } = PROJECT_PLANS;
  return range(tour.firstDay, gala.firstDay).map((day) => {
    const weekdayIndex = getWeekdayIndex(getDate(day));
    const crew = WORKDAY_COUNTS.filter(([, count]) => weekdayIndex < count).map(([id]) => id);
    const isJazzDay = day >= jazz.firstDay && day <= jazz.lastDay;
    return isJazzDay
      ? ['jazz', day, '15:30', '00:30', crew]
      : ['tour', day, '09:00', '17:30', crew];
  });
}

/** Such as `gala-sam-today`, `summit-sam-in3` and `gala-sam-ago2`. */
export function getShiftId(projectId: DemoProjectId, userId: DemoUserId, day: number): string {
  if (day === 0) return `${projectId}-${userId}-today`;
  return `${projectId}-${userId}-${day > 0 ? 'in' : 'ago'}${Math.abs(day)}`;
}

export function createShifts(calendar: DemoCalendar): Shift[] {
  const calls = [...listPastCalls(calendar), ...PLANNED_CALLS];
  return calls.flatMap(([projectId, day, start, end, crew, notes = '']) =>
    crew.map((userId) => ({
      id: getShiftId(projectId, userId, day),
      projectId,
      userId,
      role: PEOPLE[userId].job,
      start: calendar.getDatetime(day, start),
      end: calendar.getDatetime(end > start ? day : day + 1, end),
      ...PROJECT_PLANS[projectId].venue,
      notes,
      ...calendar.version,
    })),
  );
}
