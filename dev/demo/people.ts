import { getWeekStartDate } from '@/domain/dates';
import type { Role, User } from '@/domain/schemas/user';

import type { DemoCalendar } from './calendar';

export const DEMO_PASSWORD = 'showday-demo';
export const RUNNING_ENTRY_ID = 'joris-running';

interface Person {
  name: string;
  role: Role;
  /** The role that this person has in a shift. */
  job: string;
  /** 0 for a freelancer. */
  hoursPerWeek: number;
}

export const PEOPLE = {
  sam: { name: 'Sam de Vries', role: 'crew', job: 'Lighting technician', hoursPerWeek: 40 },
  mila: { name: 'Mila Visser', role: 'crew', job: 'Sound engineer', hoursPerWeek: 0 },
  daan: { name: 'Daan Smit', role: 'crew', job: 'Rigger', hoursPerWeek: 40 },
  fatima: { name: 'Fatima El Amrani', role: 'crew', job: 'Stage manager', hoursPerWeek: 32 },
  joris: { name: 'Joris van den Berg', role: 'crew', job: 'Driver', hoursPerWeek: 40 },
  lotte: { name: 'Lotte Meijer', role: 'crew', job: 'Video technician', hoursPerWeek: 24 },
  kwame: { name: 'Kwame Boateng', role: 'crew', job: 'Stagehand', hoursPerWeek: 0 },
  thijs: {
    name: 'Thijs Vermeulen-van Oosterhout',
    role: 'crew',
    job: 'Stagehand',
    hoursPerWeek: 32,
  },
  yara: { name: 'Yara Hendriks', role: 'crew', job: 'Stagehand', hoursPerWeek: 32 },
  bram: { name: 'Bram Dekker', role: 'crew', job: 'Stagehand', hoursPerWeek: 24 },
  noor: { name: 'Noor Bakker', role: 'planner', job: 'Production manager', hoursPerWeek: 40 },
  eva: { name: 'Eva Mulder', role: 'planner', job: 'Crew chief', hoursPerWeek: 32 },
  ruben: { name: 'Ruben Jansen', role: 'admin', job: 'Technical producer', hoursPerWeek: 40 },
} satisfies Record<string, Person>;

export type DemoUserId = keyof typeof PEOPLE;

const DEMO_USER_IDS = Object.keys(PEOPLE) as DemoUserId[];

/** The accounts that `npm run dev` prints, with what each one shows. */
export const FEATURED_LOGINS: [DemoUserId, string][] = [
  ['sam', 'crew, with data on every screen'],
  ['mila', 'freelancer with 0 contract hours'],
  ['joris', 'crew, clocked in'],
  ['yara', 'new crew member without any data'],
  ['noor', 'planner'],
  ['ruben', 'administrator'],
  ['bram', 'deactivated'],
];

export function getDemoEmail(userId: DemoUserId): string {
  return `${userId}@showday.example`;
}

/** No subscriber number starts with 06 0, so a call from the demo reaches nobody. */
export function getDemoPhone(userId: DemoUserId): string {
  return `+31 6 0123 45${10 + DEMO_USER_IDS.indexOf(userId)}`;
}

export function createUsers({ getDate }: DemoCalendar): User[] {
  return DEMO_USER_IDS.map((id) => {
    const { name, role, hoursPerWeek } = PEOPLE[id];
    return {
      id,
      email: getDemoEmail(id),
      name,
      role,
      employment: hoursPerWeek === 0 ? 'freelancer' : 'employee',
      contractHoursPerWeek: hoursPerWeek,
      leaveBalanceHours: hoursPerWeek * 5,
      active: id !== 'bram',
      pushTokens: [],
      contracts: [{ startDate: getWeekStartDate(getDate(id === 'yara' ? 0 : -400)), hoursPerWeek }],
      phone: getDemoPhone(id),
      locale: 'en',
      runningTimeEntryId: id === 'joris' ? RUNNING_ENTRY_ID : null,
    };
  });
}
