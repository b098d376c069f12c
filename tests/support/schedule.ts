import { fireEvent, screen } from '@testing-library/react-native';

import type { Project } from '@/domain/schemas/project';
import type { User } from '@/domain/schemas/user';

import { seedUser } from './admin';
import { renderAppAtLink } from './app';
import type { Device } from './device';
import { findAndPress, pressButton } from './gestures';
import { waitUntil } from './waitUntil';

/** A Wednesday in a week that only the planner's tests use, since a planner sees every shift and entry. */
export const SCHEDULE_DATE = '2031-03-12';

export function setScheduleDate({ clock }: Device): void {
  clock.setTime(Date.parse(`${SCHEDULE_DATE}T06:00`));
}

/** Signs a new planner in on a phone whose date is `SCHEDULE_DATE`, and opens `url`. */
export async function renderPlannerAtLink(url: string): Promise<Device> {
  return renderAppAtLink(await seedUser({ role: 'planner' }), url, setScheduleDate);
}

export async function renderCompanySchedule(): Promise<Device> {
  const device = await renderPlannerAtLink('showday://planner/schedule');
  await screen.findByRole('button', { name: 'Add shift' });
  return device;
}

/** Presses an option of the open picker. */
export async function pressOption({ name }: { name: string }): Promise<void> {
  const searchField = screen.queryByLabelText('Search');
  if (searchField) fireEvent.changeText(searchField, name);
  fireEvent.press(await screen.findByText(name));
}

export async function togglePeople(...people: User[]): Promise<void> {
  pressButton('Choose people');
  for (const person of people) await pressOption(person);
  fireEvent.press(screen.getByText(/^Done/));
}

/** Opens the editor from the schedule and fills in its required fields. */
export async function fillNewShift(project: Project, ...people: User[]): Promise<void> {
  pressButton('Add shift');
  await findAndPress('Project');
  await pressOption(project);
  fireEvent.changeText(screen.getByLabelText('Role'), 'Rigger');
  await togglePeople(...people);
}

export async function saveAndClose(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: /^Save/, busy: false }));
  await waitUntil(() => expect(screen.queryByLabelText('Add shift')).toBeOnTheScreen());
}
