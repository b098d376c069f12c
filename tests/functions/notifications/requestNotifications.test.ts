import { setUpNotificationTest } from './notificationFixture';

const LEAVE = { userId: 'anna', from: '2027-01-15', to: '2027-01-20', hours: 32 };

const fixture = setUpNotificationTest('requests');

function writeLeave(fields) {
  return fixture.writeDocument('leaveRequests/leave-1', { ...LEAVE, ...fields });
}

describe('notifyLeaveDecision', () => {
  it('pushes the decision with the comment', async () => {
    await writeLeave({ status: 'pending' });
    const event = await writeLeave({ status: 'declined', decisionComment: 'Festival week' });

    await fixture.triggers.notifyLeaveDecision.run(event);

    expect(fixture.listPushes()).toMatchObject([
      {
        title: 'Leave declined',
        body: 'Fri 15 Jan – Wed 20 Jan\nFestival week',
        data: { link: 'showday://leave' },
      },
    ]);
  });

  it.each([
    ['pending', 'pending'],
    ['accepted', 'accepted'],
    ['accepted', 'pending'],
  ])('notifies nobody when status goes from %s to %s', async (previousStatus, status) => {
    await writeLeave({ status: previousStatus });

    await fixture.triggers.notifyLeaveDecision.run(await writeLeave({ status, hours: 24 }));

    expect(await fixture.listNotifications()).toEqual([]);
  });

  it('notifies only the current decision when events arrive in reverse order', async () => {
    await writeLeave({ status: 'pending' });
    const acceptance = await writeLeave({ status: 'accepted' });
    const refusal = await writeLeave({ status: 'declined' });

    await fixture.triggers.notifyLeaveDecision.run(refusal);
    await fixture.triggers.notifyLeaveDecision.run(acceptance);

    expect(fixture.listPushes()).toMatchObject([{ title: 'Leave declined' }]);
  });
});

describe('notifyAvailabilityDecision', () => {
  it('stores the date, not the time range, as the period', async () => {
    const path = 'availability/anna_2027-01-15';
    const fields = { date: '2027-01-15', kind: 'partial', from: '09:00', to: '13:00' };
    await fixture.writeDocument(path, { ...fields, userId: 'anna', status: 'pending' });
    const event = await fixture.writeDocument(path, { status: 'accepted' });

    await fixture.triggers.notifyAvailabilityDecision.run(event);

    expect(await fixture.listNotifications()).toMatchObject([
      { payload: { decision: 'accepted', from: '2027-01-15', to: '2027-01-15' } },
    ]);
  });
});
