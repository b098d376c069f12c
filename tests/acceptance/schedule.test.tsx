import { fireEvent, screen } from '@testing-library/react-native';

import {
  deleteDocument,
  queryDocuments,
  readDocument,
  seedDocument,
  seedUser,
  updateDocument,
} from '../support/admin';
import { openLink, renderSignedInApp } from '../support/app';
import { createAvailability, createShift } from '../support/builders';
import { pickDate, pressButton } from '../support/gestures';
import {
  fillNewShift,
  pressOption,
  renderCompanySchedule,
  saveAndClose,
  SCHEDULE_DATE,
  togglePeople,
} from '../support/schedule';
import { seedNamedProject, seedNamedUser } from '../support/seeds';
import { waitUntil } from '../support/waitUntil';

const START = Date.parse(`${SCHEDULE_DATE}T09:00`);

async function seedShift(overrides = {}) {
  const [person, project] = await Promise.all([seedNamedUser(), seedNamedProject()]);
  const fields = { userId: person.id, projectId: project.id, start: START, ...overrides };
  return { person, project, shift: await seedDocument('shifts', createShift(fields)) };
}

async function openShift() {
  const seeded = await seedShift();
  const device = await renderCompanySchedule();
  fireEvent.press(await screen.findByText(seeded.person.name));
  await screen.findByLabelText('Role');
  return { ...seeded, device };
}

async function saveWithLostResponse(device) {
  const responseDropped = device.network.dropNextResponse();
  pressButton(/^Save/);
  await responseDropped;
  await screen.findByText(/This needs a connection/);
}

describe('company schedule', () => {
  it('counts only the shifts of the filtered person', async () => {
    const [{ person }] = await Promise.all([seedShift(), seedShift()]);
    await renderCompanySchedule();
    pressButton('Everyone');
    await pressOption(person);
    expect(await screen.findByLabelText('Wednesday 12 March, 1 shift · 8h')).toBeOnTheScreen();
  });

  it.each(['planner/schedule', '/planner/schedule'])(
    'ignores the link %s for crew',
    async (path) => {
      const device = await renderSignedInApp(await seedUser());
      await screen.findByText('No upcoming shifts');
      await openLink(device, `showday://${path}`);
      expect(screen.queryByText('Company schedule', { includeHiddenElements: true })).toBeNull();
    },
  );
});

describe('people picker', () => {
  it("shows a person's warnings for the chosen times", async () => {
    const { person } = await seedShift();
    await seedDocument(
      'availability',
      createAvailability({ userId: person.id, date: SCHEDULE_DATE }),
    );
    await renderCompanySchedule();
    pressButton('Add shift');
    fireEvent.press(await screen.findByText('Choose people'));
    await pressOption(person);
    const option = screen.getByRole('checkbox', { checked: true });
    await waitUntil(() => expect(option).toHaveTextContent(/Double booked.*Unavailable/));
  });

  it('omits an inactive person', async () => {
    const [active, inactive] = await Promise.all([
      seedNamedUser(),
      seedNamedUser({ active: false }),
    ]);
    await renderCompanySchedule();
    pressButton('Add shift');
    fireEvent.press(await screen.findByText('Choose people'));
    await screen.findByText(active.name);
    expect(screen.queryByText(inactive.name)).toBeNull();
  });

  it('reports missing warnings for an uncached week while offline', async () => {
    const { device } = await openShift();
    device.goOffline();
    await pickDate(device, screen.getByRole('button', { name: 'Date' }), '2031-04-16');
    pressButton('Reassign');
    expect(await screen.findByText('Warnings are not available for this week.')).toBeOnTheScreen();
  });
});

describe('shift editor', () => {
  it("copies the project's latest location with its coordinates", async () => {
    const location = { locationName: 'Ahoy', lat: 51.88, lng: 4.49 };
    const { project, person } = await seedShift({
      ...location,
      start: Date.parse('2031-02-20T09:00'),
    });
    await renderCompanySchedule();
    await fillNewShift(project, person);
    fireEvent.press(await screen.findByText('Use Ahoy'));
    await saveAndClose();
    expect(await queryDocuments('shifts', { projectId: project.id })).toMatchObject([
      location,
      location,
    ]);
  });

  it('reassigns a shift', async () => {
    const colleague = await seedNamedUser();
    const { shift } = await openShift();
    pressButton('Reassign');
    await pressOption(colleague);
    await saveAndClose();
    expect(await readDocument('shifts', shift.id)).toMatchObject({ userId: colleague.id });
  });

  it('duplicates a shift to the next day', async () => {
    const { person } = await openShift();
    pressButton('Duplicate to another day');
    await screen.findByText('Duplicate shift');
    await saveAndClose();
    const shifts = await queryDocuments('shifts', { userId: person.id });
    expect(shifts.map(({ start }) => start).sort()).toEqual([
      START,
      Date.parse('2031-03-13T09:00'),
    ]);
  });

  it('cancels a shift after confirmation', async () => {
    const { shift } = await openShift();
    pressButton('Cancel shift');
    pressButton('Cancel shift');
    await screen.findByText('Shift cancelled');
    expect(await readDocument('shifts', shift.id)).toBeNull();
  });

  it('keeps the input of an offline save for a later attempt', async () => {
    const { device, shift } = await openShift();
    device.goOffline();
    fireEvent.changeText(screen.getByLabelText('Role'), 'Crew chief');
    pressButton('Save shift');
    await screen.findByText(/This needs a connection/);
    device.goOnline();
    await saveAndClose();
    expect(await readDocument('shifts', shift.id)).toMatchObject({ role: 'Crew chief' });
  });

  it('stores one shift for each finally selected person after a lost response', async () => {
    const [kept, removed, added] = await Promise.all([
      seedNamedUser(),
      seedNamedUser(),
      seedNamedUser(),
    ]);
    const project = await seedNamedProject();
    const device = await renderCompanySchedule();
    await fillNewShift(project, kept, removed);
    await saveWithLostResponse(device);
    await togglePeople(removed, added);
    await saveAndClose();
    const shifts = await queryDocuments('shifts', { projectId: project.id });
    expect(shifts.map(({ userId }) => userId).sort()).toEqual([kept.id, added.id].sort());
  });
});

describe('edit conflict', () => {
  async function editChangedShift() {
    const { shift } = await openShift();
    fireEvent.changeText(screen.getByLabelText('Role'), 'Crew chief');
    await updateDocument('shifts', shift.id, { role: 'Driver', updatedAt: shift.updatedAt + 1 });
    return shift;
  }

  it("refuses the save and keeps the server's version", async () => {
    const shift = await editChangedShift();
    pressButton('Save shift');
    await screen.findByText(/Someone changed this just now/);
    expect(await readDocument('shifts', shift.id)).toMatchObject({ role: 'Driver' });
  });

  it("saves on top of the server's version after loading it", async () => {
    const shift = await editChangedShift();
    fireEvent.press(await screen.findByText('Load their version'));
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Gate C');
    await saveAndClose();
    expect(await readDocument('shifts', shift.id)).toMatchObject({
      role: 'Driver',
      notes: 'Gate C',
    });
  });

  it('reports a cancellation by another planner', async () => {
    const { shift } = await openShift();
    await deleteDocument('shifts', shift.id);
    expect(await screen.findByText('This shift was cancelled')).toBeOnTheScreen();
  });

  it('disables the save button of a cancelled shift', async () => {
    const { shift } = await openShift();
    await deleteDocument('shifts', shift.id);
    await screen.findByText('This shift was cancelled');
    expect(screen.getByRole('button', { name: 'Save shift' })).toBeDisabled();
  });
});
