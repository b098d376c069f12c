import { act, fireEvent, screen } from '@testing-library/react-native';

import { toDatetime } from '@/domain/dates';

import { readDocument, seedDocument, seedUser } from '../support/admin';
import { createProject, createShift, createTask, createUniqueId } from '../support/builders';
import { openLinkOnFixedDate } from '../support/fixedDateApp';
import { waitUntil } from '../support/waitUntil';

const PLANNER_ITEMS = /^(Planner|Requests|Company schedule|Hours review|Damage reports)$/;

async function seedShift(user, date) {
  const project = await seedDocument('projects', createProject({ name: createUniqueId('Gala') }));
  await seedDocument(
    'shifts',
    createShift({ userId: user.id, projectId: project.id, start: toDatetime(date, '10:00') }),
  );
  return project;
}

describe('More', () => {
  it('shows no planner item to crew', async () => {
    await openLinkOnFixedDate(await seedUser(), 'showday://more');

    expect(await screen.findByText('Availability')).toBeOnTheScreen();
    expect(screen.queryAllByText(PLANNER_ITEMS)).toEqual([]);
  });

  it('shows the planner section to a planner', async () => {
    await openLinkOnFixedDate(await seedUser({ role: 'planner' }), 'showday://more');

    expect(await screen.findAllByText(PLANNER_ITEMS)).toHaveLength(5);
  });
});

describe('Calendar', () => {
  it('shows the shifts of the selected day offline', async () => {
    const user = await seedUser();
    const project = await seedShift(user, '2027-01-21');
    const device = await openLinkOnFixedDate(user, 'showday://calendar');
    const day = await screen.findByRole('button', { name: 'Thursday 21 January, 1 shift' });
    await screen.findAllByText(project.name, { includeHiddenElements: true });
    await act(async () => device.goOffline());

    fireEvent.press(day);

    expect(await screen.findByText(project.name)).toBeOnTheScreen();
  });

  it('loads a month before the session range on demand', async () => {
    const user = await seedUser();
    const project = await seedShift(user, '2026-11-01');
    await openLinkOnFixedDate(user, 'showday://calendar');

    fireEvent.press(await screen.findByRole('button', { name: 'Previous month' }));
    fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));

    expect(await screen.findByText(project.name)).toBeOnTheScreen();
  });
});

describe('Projects', () => {
  it('finds an older project by client, ignoring case, accents and word order', async () => {
    const id = createUniqueId('client');
    const project = await seedDocument(
      'projects',
      createProject({
        name: createUniqueId('Gala'),
        client: `Café ${id}`,
        status: 'done',
        startDate: '2025-06-01',
        endDate: '2025-06-02',
      }),
    );
    await openLinkOnFixedDate(await seedUser(), 'showday://projects');

    fireEvent.changeText(await screen.findByLabelText('Search by name or client'), `${id} CAFE`);

    expect(await screen.findByText(project.name)).toBeOnTheScreen();
  });

  it('saves a tick on the tasks tab', async () => {
    const user = await seedUser();
    const project = await seedDocument('projects', createProject());
    const task = await seedDocument(
      'tasks',
      createTask({ projectId: project.id, assigneeId: user.id }),
    );
    await openLinkOnFixedDate(user, `showday://projects/${project.id}`);

    await screen.findByText('No crew yet');
    fireEvent.press(screen.getAllByRole('tab', { name: 'Tasks' })[0]);
    fireEvent.press(await screen.findByRole('checkbox'));

    await waitUntil(async () =>
      expect(await readDocument('tasks', task.id)).toMatchObject({ done: true }),
    );
  });

  it('shows the not-found state for an unknown project', async () => {
    await openLinkOnFixedDate(await seedUser(), 'showday://projects/unknown');

    expect(await screen.findByText('This project no longer exists')).toBeOnTheScreen();
  });
});
