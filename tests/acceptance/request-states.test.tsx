import { act, fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS, toDatetime } from '@/domain/dates';

import { seedDocument, seedUser } from '../support/admin';
import { renderAppAtLink } from '../support/app';
import { createAvailability, createLeaveRequest, createTimeEntry } from '../support/builders';
import { setFixedDate } from '../support/fixedDate';
import { findAndPress } from '../support/gestures';
import { renderPlannerAtLink, SCHEDULE_DATE } from '../support/schedule';
import { seedNamedUser } from '../support/seeds';

it('shows a period as unsent when only its last day is queued', async () => {
  const user = await seedUser();
  await seedDocument(
    'availability',
    createAvailability({ userId: user.id, date: '2027-01-20', kind: 'unavailable', reason: '' }),
  );
  const device = await renderAppAtLink(user, 'showday://availability', setFixedDate);
  await screen.findByText('Wed 20 Jan');
  await act(async () => device.goOffline());

  await findAndPress(/^Thursday 21 January/);
  await findAndPress('Unavailable', 'radio');
  await findAndPress('Send request');

  const period = await screen.findByRole('button', { name: /Wed 20 – Thu 21 Jan/ });
  expect(period).toHaveTextContent(/Not sent yet/);
});

it('shows the year of a request that ends in another year', async () => {
  const user = await seedNamedUser();
  await seedDocument(
    'leaveRequests',
    createLeaveRequest({ userId: user.id, from: '2040-03-05', to: '2040-03-09' }),
  );

  await renderPlannerAtLink('showday://planner/requests');

  expect(await screen.findAllByText('5 – 9 Mar 2040')).not.toEqual([]);
});

it('marks the pressed review button as busy until the server responds', async () => {
  const user = await seedNamedUser();
  const start = toDatetime(SCHEDULE_DATE, '00:00');
  await seedDocument(
    'timeEntries',
    createTimeEntry({ userId: user.id, start, end: start + HOUR_MS }),
  );
  const device = await renderPlannerAtLink('showday://planner/hours');
  fireEvent.press(await screen.findByText(user.name));
  fireEvent.press(await screen.findByText('00:00 – 01:00'));
  device.network.setMode('blackhole');

  await findAndPress('Mark reviewed');

  expect(screen.getByRole('button', { name: 'Mark reviewed' })).toBeBusy();
});
