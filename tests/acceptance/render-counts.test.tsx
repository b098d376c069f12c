import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import * as checkboxModule from '@/components/Checkbox';
import * as shiftRowModule from '@/components/ShiftRow';
import { DAY_MS } from '@/domain/dates';

import { seedDocument, seedDocuments, seedUser, updateDocument } from '../support/admin';
import { renderSignedInApp } from '../support/app';
import { createProject, createShift, createTask } from '../support/builders';
import { waitForDocument, waitForDocuments } from '../support/serverAssertions';

const ROW_COUNT = 4;

function listRenderedValues(renderSpy, getValue) {
  return [...new Set(renderSpy.mock.calls.map(([props]) => getValue(props)))];
}

afterEach(() => jest.restoreAllMocks());

describe('render counts', () => {
  it('renders only the row of a shift that the server changed', async () => {
    const renderRow = jest.spyOn(shiftRowModule, 'ShiftRow');
    const user = await seedUser();
    const projectId = (await seedDocument('projects', createProject())).id;
    const shifts = range(ROW_COUNT).map((index) =>
      createShift({ userId: user.id, projectId, start: Date.now() + (index + 1) * DAY_MS }),
    );
    await seedDocuments('shifts', shifts);
    // A late write of a trigger would render other rows.
    await waitForDocuments(
      'notifications',
      { userId: user.id },
      shifts.map(() => ({})),
    );
    await waitForDocument('projects', projectId, { crew: [{ userId: user.id }] });
    await renderSignedInApp(user);
    await screen.findByText(/Last synced/);
    renderRow.mockClear();

    await updateDocument('shifts', shifts[2].id, { locationName: 'Westerpark' });
    await screen.findByText('Stagehand · Westerpark');
    expect(listRenderedValues(renderRow, ({ shift }) => shift.id)).toEqual([shifts[2].id]);
  });

  it('renders only the row of a task that the user ticked', async () => {
    const renderCheckbox = jest.spyOn(checkboxModule, 'Checkbox');
    const user = await seedUser();
    const projectId = (await seedDocument('projects', createProject())).id;
    const tasks = range(ROW_COUNT).map((index) =>
      createTask({ projectId, assigneeId: user.id, title: `Check case ${index}` }),
    );
    await seedDocuments('tasks', tasks);
    const device = await renderSignedInApp(user);
    fireEvent.press(await screen.findByRole('tab', { name: 'Tasks' }));
    await screen.findByText(/Check case 2/);
    // Offline, no snapshot can cause a render.
    await act(async () => device.goOffline());
    renderCheckbox.mockClear();

    fireEvent.press(screen.getByRole('checkbox', { name: /Check case 2/ }));
    await screen.findByText('Pending');
    expect(listRenderedValues(renderCheckbox, ({ label }) => label)).toEqual(['Check case 2']);
  });
});
