import { act, fireEvent, screen } from '@testing-library/react-native';

import { addDays, HOUR_MS, toDatetime } from '@/domain/dates';

import { readDocument, seedDocument, seedDocuments, updateDocument } from '../support/admin';
import { createAvailability, createLeaveRequest, createTimeEntry } from '../support/builders';
import { findAndPress } from '../support/gestures';
import { renderPlannerAtLink, SCHEDULE_DATE } from '../support/schedule';
import { seedNamedUser } from '../support/seeds';
import { waitForDocument, waitForDocuments } from '../support/serverAssertions';
import { waitUntil } from '../support/waitUntil';

const REQUEST_DATE = addDays(SCHEDULE_DATE, 14);

describe('Requests', () => {
  const openRequests = () => renderPlannerAtLink('showday://planner/requests');

  it('declines consecutive days with one decision and a comment', async () => {
    const user = await seedNamedUser();
    const dates = [REQUEST_DATE, addDays(REQUEST_DATE, 1)];
    await seedDocuments(
      'availability',
      dates.map((date) => createAvailability({ userId: user.id, date })),
    );
    await openRequests();

    await findAndPress(`Decline request of ${user.name}`);
    fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'We need you');
    await findAndPress('Decline request');

    const declined = { status: 'declined', decisionComment: 'We need you' };
    await waitForDocuments('availability', { userId: user.id }, [declined, declined]);
  });

  it('shows the leave that remains after a request', async () => {
    const user = await seedNamedUser({ leaveBalanceHours: 137 });
    await seedDocument(
      'leaveRequests',
      createLeaveRequest({ userId: user.id, from: REQUEST_DATE, hours: 8 }),
    );

    await openRequests();

    expect(await screen.findAllByText('137h leave left, 129h after this')).not.toEqual([]);
  });

  it('does not decide a request that changed while the sheet was open', async () => {
    const user = await seedNamedUser();
    const request = await seedDocument(
      'leaveRequests',
      createLeaveRequest({ userId: user.id, from: REQUEST_DATE }),
    );
    await openRequests();
    await findAndPress(`Accept request of ${user.name}`);
    await updateDocument('leaveRequests', request.id, { hours: 16, updatedAt: Date.now() });

    await findAndPress('Accept request');

    await waitUntil(() => expect(screen.queryByText(/Someone changed this/)).toBeOnTheScreen());
    expect(await readDocument('leaveRequests', request.id)).toMatchObject({ status: 'pending' });
  });

  it('keeps the comment when the decision needs a connection', async () => {
    const user = await seedNamedUser();
    await seedDocument(
      'leaveRequests',
      createLeaveRequest({ userId: user.id, from: REQUEST_DATE }),
    );
    const device = await openRequests();
    await findAndPress(`Accept request of ${user.name}`);
    fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'Enjoy');
    act(() => device.goOffline());

    await findAndPress('Accept request');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Enjoy');
  });
});

describe('Hours review', () => {
  async function openPersonWeek(entryOverrides) {
    const user = await seedNamedUser();
    const entries = entryOverrides.map((overrides, index) => {
      const start = toDatetime(SCHEDULE_DATE, `0${index}:00`);
      return createTimeEntry({ userId: user.id, start, end: start + HOUR_MS, ...overrides });
    });
    await seedDocuments('timeEntries', entries);
    await renderPlannerAtLink('showday://planner/hours');
    fireEvent.press(await screen.findByText(user.name));
    return entries;
  }

  it('marks a week reviewed without its running entry', async () => {
    const [finished, running] = await openPersonWeek([{}, { running: true, end: null }]);

    await findAndPress('Mark 1 entry reviewed');

    await waitForDocument('timeEntries', finished.id, {
      reviewStatus: 'reviewed',
    });
    expect(await readDocument('timeEntries', running.id)).toMatchObject({ reviewStatus: 'none' });
  });

  it('keeps the comment of a reviewed entry that is marked reviewed again', async () => {
    const [entry] = await openPersonWeek([{ reviewStatus: 'reviewed', reviewComment: 'Agreed' }]);
    fireEvent.press(await screen.findByText('00:00 – 01:00'));

    await findAndPress('Mark reviewed');

    await waitUntil(() => expect(screen.queryByText('Marked as reviewed')).toBeOnTheScreen());
    expect(await readDocument('timeEntries', entry.id)).toMatchObject({ reviewComment: 'Agreed' });
  });

  it('flags an entry with a comment', async () => {
    const [entry] = await openPersonWeek([{}]);
    fireEvent.press(await screen.findByText('00:00 – 01:00'));
    fireEvent.changeText(screen.getByLabelText('Comment'), 'Wrong project');

    await findAndPress('Flag');

    await waitForDocument('timeEntries', entry.id, {
      reviewStatus: 'flagged',
      reviewComment: 'Wrong project',
    });
  });
});
