import { act, fireEvent, screen } from '@testing-library/react-native';

import { toDatetime } from '@/domain/dates';

import { seedDocument, seedUser } from '../support/admin';
import { renderAppAtLink } from '../support/app';
import { createProject, createShift, createTask, createUniqueId } from '../support/builders';
import { setFixedDate } from '../support/fixedDate';
import { findAndPress, pressButton } from '../support/gestures';
import { seedNamedProject } from '../support/seeds';
import { waitForDocument } from '../support/serverAssertions';

const PLANNER_ITEMS = /^(Planner|Requests|Company schedule|Hours review|Damage reports)$/;

async function seedShift(user, date) {
  const project = await seedNamedProject();
  await seedDocument(
    'shifts',
    createShift({ userId: user.id, projectId: project.id, start: toDatetime(date, '10:00') }),
  );
  return project;
}

describe('More', () => {
  it('shows no planner item to crew', async () => {
    await renderAppAtLink(await seedUser(), 'showday://more', setFixedDate);

    expect(await screen.findByText('Availability')).toBeOnTheScreen();
    expect(screen.queryAllByText(PLANNER_ITEMS)).toEqual([]);
  });

  it('shows the planner section to a planner', async () => {
    await renderAppAtLink(await seedUser({ role: 'planner' }), 'showday://more', setFixedDate);

    expect(await screen.findAllByText(PLANNER_ITEMS)).toHaveLength(5);
  });
});

describe('Calendar', () => {
  it('shows the shifts of the selected day offline', async () => {
    const user = await seedUser();
    const project = await seedShift(user, '2027-01-21');
    const device = await renderAppAtLink(user, 'showday://calendar', setFixedDate);
    const day = await screen.findByRole('button', { name: 'Thursday 21 January, 1 shift' });
    await screen.findAllByText(project.name, { includeHiddenElements: true });
    await act(async () => device.goOffline());

    fireEvent.press(day);

    expect(await screen.findByText(project.name)).toBeOnTheScreen();
  });

  it('loads a month before the session range on demand', async () => {
    const user = await seedUser();
    const project = await seedShift(user, '2026-11-01');
    await renderAppAtLink(user, 'showday://calendar', setFixedDate);

    await findAndPress('Previous month');
    pressButton('Previous month');

    expect(await screen.findByText(project.name)).toBeOnTheScreen();
  });
});

describe('Projects', () => {
  it('finds an older project by client, ignoring case, accents and word order', async () => {
    const id = createUniqueId('client');
    const project = await seedNamedProject({
      client: `Café ${id}`,
      status: 'done',
      startDate: '2025-06-01',
      endDate: '2025-06-02',
    });
    await renderAppAtLink(await seedUser(), 'showday://projects', setFixedDate);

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
    await renderAppAtLink(user, `showday://projects/${project.id}`, setFixedDate);

    await screen.findByText('No crew yet');
    fireEvent.press(screen.getAllByRole('tab', { name: 'Tasks' })[0]);
    fireEvent.press(await screen.findByRole('checkbox'));

    await waitForDocument('tasks', task.id, { done: true });
  });

  it('shows the not-found state for an unknown project', async () => {
    await renderAppAtLink(await seedUser(), 'showday://projects/unknown', setFixedDate);

    expect(await screen.findByText('This project no longer exists')).toBeOnTheScreen();
  });
});
