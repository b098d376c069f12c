import { act, fireEvent, screen } from '@testing-library/react-native';

import { listDates, toDatetime } from '@/domain/dates';

import { seedDocument, seedUser } from '../support/admin';
import { renderAppAtLink } from '../support/app';
import { createAvailability, createLeaveRequest, createShift } from '../support/builders';
import { setFixedDate } from '../support/fixedDate';
import { findAndPress, pickDate, pickTime } from '../support/gestures';
import { waitForDocuments } from '../support/serverAssertions';

const getButton = (name) => screen.getByRole('button', { name });

async function openAvailability(user, query = '') {
  const device = await renderAppAtLink(user, `showday://availability${query}`, setFixedDate);
  await screen.findByText('Your requests');
  return device;
}

async function openLeaveForm(user) {
  const device = await openAvailability(user);
  await findAndPress(/^Friday 15 January/);
  await findAndPress(/^Wednesday 20 January/);
  await findAndPress('Request leave for these days');
  await screen.findByText('Balance afterwards');
  return device;
}

describe('availability', () => {
  it('sets a whole week within 5 taps', async () => {
    const user = await seedUser();
    await openAvailability(user);

    await findAndPress(/^Monday 25 January/);
    await findAndPress(/^Sunday 31 January/);
    await findAndPress('Unavailable', 'radio');
    await findAndPress('Send request');

    const expected = listDates('2027-01-25', '2027-01-31').map((date) => ({
      date,
      kind: 'unavailable',
      status: 'pending',
    }));
    await waitForDocuments('availability', { userId: user.id }, expected);
  });

  it('queues a partial day offline and sends it after reconnecting', async () => {
    const user = await seedUser();
    const device = await openAvailability(user, '?date=2027-01-21');
    await act(async () => device.goOffline());

    await findAndPress('Partial', 'radio');
    await pickTime(device, getButton(/Available from/), '13:00');
    fireEvent.changeText(screen.getByLabelText('Reason (optional)'), 'Dentist');
    await findAndPress('Send request');
    expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();

    await act(async () => device.goOnline());
    await waitForDocuments('availability', { userId: user.id }, [
      { kind: 'partial', from: '13:00', to: '17:00', reason: 'Dentist' },
    ]);
  });

  it('warns about a shift on the selected day', async () => {
    const user = await seedUser();
    await seedDocument(
      'shifts',
      createShift({ userId: user.id, start: toDatetime('2027-01-21', '18:00') }),
    );

    await openAvailability(user, '?date=2027-01-21');

    expect(await screen.findByText(/You have a shift on Thu 21 Jan, 18:00/)).toBeOnTheScreen();
  });

  it('shows the decision comment of the linked date in its sheet and its row', async () => {
    const user = await seedUser();
    await seedDocument(
      'availability',
      createAvailability({
        userId: user.id,
        date: '2027-03-04',
        status: 'declined',
        decisionComment: 'We need you',
      }),
    );

    await openAvailability(user, '?date=2027-03-04');

    expect(getButton('Thursday 4 March, Unavailable, Declined')).toBeSelected();
    expect(screen.getAllByText('Planner: “We need you”')).toHaveLength(2);
  });

  it('ignores an invalid date parameter', async () => {
    await openAvailability(await seedUser(), '?date=2027-02-30');

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
    expect(screen.queryByText('Send request')).not.toBeOnTheScreen();
  });

  it('keeps the typed reason when the selection is extended', async () => {
    const user = await seedUser();
    await seedDocument(
      'availability',
      createAvailability({ userId: user.id, date: '2027-01-19', reason: 'Exam' }),
    );
    await openAvailability(user, '?date=2027-01-21');

    fireEvent.changeText(screen.getByLabelText('Reason (optional)'), 'Wedding');
    await findAndPress(/^Tuesday 19 January/);

    expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Wedding');
  });
});

describe('leave', () => {
  it('proposes 32 hours from Friday to Wednesday and saves edited hours', async () => {
    const user = await seedUser({ contractHoursPerWeek: 40 });
    await openLeaveForm(user);
    expect(screen.getByLabelText('Leave hours')).toHaveDisplayValue('32');

    fireEvent.changeText(screen.getByLabelText('Leave hours'), '28,5');
    await findAndPress('Send request');

    await waitForDocuments('leaveRequests', { userId: user.id }, [
      { from: '2027-01-15', to: '2027-01-20', hours: 28.5, status: 'pending' },
    ]);
  });

  it('updates the proposal when a date changes', async () => {
    const device = await openLeaveForm(await seedUser());

    await pickDate(device, getButton(/Last day/), '2027-01-21');

    expect(screen.getByLabelText('Leave hours')).toHaveDisplayValue('40');
  });

  it('warns about an overlapping request', async () => {
    const user = await seedUser();
    await seedDocument(
      'leaveRequests',
      createLeaveRequest({ userId: user.id, from: '2027-01-20', status: 'accepted' }),
    );

    await openLeaveForm(user);

    expect(screen.getByText('You already have leave on 20 Jan.')).toBeOnTheScreen();
  });

  it('warns about a negative balance, counting pending requests', async () => {
    const user = await seedUser({ leaveBalanceHours: 36 });
    await seedDocument(
      'leaveRequests',
      createLeaveRequest({ userId: user.id, from: '2027-03-01', hours: 8 }),
    );

    await openLeaveForm(user);

    expect(screen.getByText(/This is 4h more than you have left/)).toBeOnTheScreen();
  });

  it('withdraws a pending request offline and deletes it after reconnecting', async () => {
    const user = await seedUser();
    await seedDocument(
      'leaveRequests',
      createLeaveRequest({ userId: user.id, from: '2027-03-01' }),
    );
    const device = await renderAppAtLink(user, 'showday://leave', setFixedDate);
    await screen.findByText('1 Mar 2027');
    await act(async () => device.goOffline());

    await findAndPress(/^Withdraw,/);
    await findAndPress('Withdraw request');
    expect(await screen.findByText('No leave requests')).toBeOnTheScreen();

    await act(async () => device.goOnline());
    await waitForDocuments('leaveRequests', { userId: user.id }, []);
  });
});
