import { act, fireEvent, screen } from '@testing-library/react-native';

import { addDays, HOUR_MS, toDatetime, toLocalDate } from '@/domain/dates';

import {
  queryDocuments,
  readDocument,
  seedDocument,
  seedDocuments,
  seedUser,
  updateDocument,
} from '../support/admin';
import { openLink, renderSignedInApp } from '../support/app';
import {
  createAvailability,
  createLeaveRequest,
  createTimeEntry,
  createUniqueId,
} from '../support/builders';
import { waitUntil } from '../support/waitUntil';

const TODAY = toLocalDate(Date.now());
const NEXT_WEEK = addDays(TODAY, 7);

const seedCrewMember = (overrides = {}) => seedUser({ name: createUniqueId('Crew'), ...overrides });

async function openAsPlanner(link) {
  const device = await renderSignedInApp(await seedUser({ role: 'planner' }));
  await openLink(device, link);
  return device;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('Requests', () => {
  const openRequests = () => openAsPlanner('showday://planner/requests');

  it('declines consecutive days with one decision and a comment', async () => {
    const user = await seedCrewMember();
    const dates = [NEXT_WEEK, addDays(NEXT_WEEK, 1)];
    await seedDocuments(
      'availability',
      dates.map((date) => createAvailability({ userId: user.id, date })),
    );
    await openRequests();

    await pressButton(`Decline request of ${user.name}`);
    fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'We need you');
    await pressButton('Decline request');

    const declined = { status: 'declined', decisionComment: 'We need you' };
    await waitUntil(async () =>
      expect(await queryDocuments('availability', { userId: user.id })).toMatchObject([
        declined,
        declined,
      ]),
    );
  });

  it('shows the leave that remains after a request', async () => {
    const user = await seedCrewMember({ leaveBalanceHours: 137 });
    await seedDocument(
      'leaveRequests',
      createLeaveRequest({ userId: user.id, from: NEXT_WEEK, hours: 8 }),
    );

    await openRequests();

    expect(await screen.findAllByText('137h leave left, 129h after this')).not.toEqual([]);
  });

  it('does not decide a request that changed while the sheet was open', async () => {
    const user = await seedCrewMember();
    const request = await seedDocument(
      'leaveRequests',
      createLeaveRequest({ userId: user.id, from: NEXT_WEEK }),
    );
    await openRequests();
    await pressButton(`Accept request of ${user.name}`);
    await updateDocument('leaveRequests', request.id, { hours: 16, updatedAt: Date.now() });

    await pressButton('Accept request');

    await waitUntil(() => expect(screen.queryByText(/Someone changed this/)).toBeOnTheScreen());
    expect(await readDocument('leaveRequests', request.id)).toMatchObject({ status: 'pending' });
  });

  it('keeps the comment when the decision needs a connection', async () => {
    const user = await seedCrewMember();
    await seedDocument('leaveRequests', createLeaveRequest({ userId: user.id, from: NEXT_WEEK }));
    const device = await openRequests();
    await pressButton(`Accept request of ${user.name}`);
    fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'Enjoy');
    act(() => device.goOffline());

    await pressButton('Accept request');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Enjoy');
  });
});

describe('Hours review', () => {
  async function openPersonWeek(entryOverrides) {
    const user = await seedCrewMember();
    const entries = entryOverrides.map((overrides, index) => {
      const start = toDatetime(TODAY, `0${index}:00`);
      return createTimeEntry({ userId: user.id, start, end: start + HOUR_MS, ...overrides });
    });
    await seedDocuments('timeEntries', entries);
    await openAsPlanner('showday://planner/hours');
    fireEvent.press(await screen.findByText(user.name));
    return entries;
  }

  it('marks a week reviewed without its running entry', async () => {
    const [finished, running] = await openPersonWeek([{}, { running: true, end: null }]);

    await pressButton('Mark 1 entry reviewed');

    await waitUntil(async () =>
      expect(await readDocument('timeEntries', finished.id)).toMatchObject({
        reviewStatus: 'reviewed',
      }),
    );
    expect(await readDocument('timeEntries', running.id)).toMatchObject({ reviewStatus: 'none' });
  });

  it('keeps the comment of a reviewed entry that is marked reviewed again', async () => {
    const [entry] = await openPersonWeek([{ reviewStatus: 'reviewed', reviewComment: 'Agreed' }]);
    fireEvent.press(await screen.findByText('00:00 – 01:00'));

    await pressButton('Mark reviewed');

    await waitUntil(() => expect(screen.queryByText('Marked as reviewed')).toBeOnTheScreen());
    expect(await readDocument('timeEntries', entry.id)).toMatchObject({ reviewComment: 'Agreed' });
  });

  it('flags an entry with a comment', async () => {
    const [entry] = await openPersonWeek([{}]);
    fireEvent.press(await screen.findByText('00:00 – 01:00'));
    fireEvent.changeText(screen.getByLabelText('Comment'), 'Wrong project');

    await pressButton('Flag');

    await waitUntil(async () =>
      expect(await readDocument('timeEntries', entry.id)).toMatchObject({
        reviewStatus: 'flagged',
        reviewComment: 'Wrong project',
      }),
    );
  });
});
