import { act, fireEvent, screen } from '@testing-library/react-native';

import { readDocument, seedDocument, seedDocuments, seedUser } from '../support/admin';
import { renderSignedInApp } from '../support/app';
import { createProject, createTask } from '../support/builders';
import { waitForDocument } from '../support/serverAssertions';
import { waitUntil } from '../support/waitUntil';

async function renderTasksTab(user) {
  const device = await renderSignedInApp(user);
  fireEvent.press(await screen.findByRole('tab', { name: 'Tasks' }));
  return device;
}

async function seedTask(user, fields = {}) {
  const project = await seedDocument('projects', createProject());
  return seedDocument(
    'tasks',
    createTask({ projectId: project.id, assigneeId: user.id, ...fields }),
  );
}

describe('tasks', () => {
  it('shows an offline tick as pending and syncs it once online', async () => {
    const user = await seedUser();
    const task = await seedTask(user);
    const device = await renderTasksTab(user);
    const checkbox = await screen.findByRole('checkbox');
    await act(async () => device.goOffline());

    fireEvent.press(checkbox);
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).toBeChecked();
    expect(await readDocument('tasks', task.id)).toMatchObject({ done: false });

    await act(async () => device.goOnline());
    await waitUntil(() => expect(screen.queryByText('No tasks')).toBeOnTheScreen());
    expect(await readDocument('tasks', task.id)).toMatchObject({ done: true, doneBy: user.id });
  });

  it('reopens a task from the done filter', async () => {
    const user = await seedUser();
    const task = await seedTask(user, { done: true, doneAt: Date.now(), doneBy: user.id });
    await renderTasksTab(user);
    fireEvent.press(await screen.findByRole('radio', { name: 'Done · 1' }));
    fireEvent.press(screen.getByRole('checkbox'));
    await waitForDocument('tasks', task.id, { done: false });
  });

  it('lists unassigned tasks of own projects and no tasks of colleagues', async () => {
    const user = await seedUser();
    const crew = [{ userId: user.id, role: 'Rigger' }];
    const project = await seedDocument('projects', createProject({ crew }));
    await seedDocuments('tasks', [
      createTask({ projectId: project.id, assigneeId: null, title: 'Label the cases' }),
      createTask({ projectId: project.id, assigneeId: 'colleague' }),
    ]);
    await renderTasksTab(user);
    expect(await screen.findByRole('checkbox')).toHaveTextContent(/Label the cases/);
  });
});
