import { fireEvent, screen } from '@testing-library/react-native';

import type { Project } from '@/domain/schemas/project';
import type { User } from '@/domain/schemas/user';

import { seedDocument, seedUser } from './admin';
import { openLink, renderApp, signIn } from './app';
import { createProject, createUniqueId } from './builders';
import { createDevice, type Device } from './device';
import { pressButton } from './hours';
import { waitUntil } from './waitUntil';

/** A Wednesday in a week that only the schedule's tests use, since a planner sees every shift. */
export const SCHEDULE_DATE = '2031-03-12';

export function seedNamedUser(overrides: Partial<User> = {}): Promise<User> {
  return seedUser({ name: createUniqueId('Crew'), ...overrides });
}

export function seedNamedProject(overrides: Partial<Project> = {}): Promise<Project> {
  return seedDocument('projects', createProject({ name: createUniqueId('Gala'), ...overrides }));
}

export async function renderOnScheduleDate(user: User): Promise<Device> {
  const device = await createDevice();
  device.clock.setTime(Date.parse(`${SCHEDULE_DATE}T06:00`));
  await renderApp(device);
  await signIn(user);
  return device;
}

export async function renderCompanySchedule(): Promise<Device> {
  const device = await renderOnScheduleDate(await seedUser({ role: 'planner' }));
  await openLink(device, 'showday://planner/schedule');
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
  fireEvent.press(await screen.findByRole('button', { name: 'Project' }));
  await pressOption(project);
  fireEvent.changeText(screen.getByLabelText('Role'), 'Rigger');
  await togglePeople(...people);
}

export async function saveAndClose(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: /^Save/, busy: false }));
  // A function's first call on a new emulator can exceed the timeout of findBy.
  await waitUntil(() => expect(screen.queryByLabelText('Add shift')).toBeOnTheScreen());
}
