import { createShiftFields, setUpNotificationTest } from './notificationFixture';

const fixture = setUpNotificationTest('delivery');

function createShiftEvent(shiftId = 'shift-1') {
  return fixture.writeDocument(`shifts/${shiftId}`, createShiftFields());
}

function handleEvent(event) {
  return fixture.triggers.notifyShiftChange.run(event);
}

function listPushedTokens() {
  return fixture.listPushes().map(({ token }) => token);
}

describe('push delivery', () => {
  it("uses the recipient's language", async () => {
    await fixture.writeDocument('users/anna', { locale: 'nl' });

    await handleEvent(await createShiftEvent());

    expect(fixture.listPushes()).toMatchObject([{ title: 'Nieuwe dienst: Winter Gala' }]);
  });

  it('notifies once for a repeated event', async () => {
    const event = await createShiftEvent();

    await handleEvent(event);
    await handleEvent(event);

    expect(await fixture.listNotifications()).toHaveLength(1);
    expect(listPushedTokens()).toEqual(['fcm:anna']);
  });

  it('keeps readAt when an event repeats', async () => {
    const event = await createShiftEvent();
    await handleEvent(event);
    await fixture.writeDocument(`notifications/${event.id}_anna`, { readAt: new Date(1000) });

    await handleEvent(event);

    expect(await fixture.listNotifications()).toMatchObject([{ readAt: 1000 }]);
  });

  it('pushes only to the failed device when the event is retried', async () => {
    await fixture.writeDocument('users/anna', { pushTokens: ['fcm:phone', 'apns:tablet'] });
    const event = await createShiftEvent();
    fixture.send.mockRejectedValueOnce(new Error('Gateway unavailable'));
    await expect(handleEvent(event)).rejects.toThrow('Gateway unavailable');

    await handleEvent(event);

    expect(listPushedTokens()).toEqual(['fcm:phone', 'apns:tablet', 'fcm:phone']);
  });

  it('stores 12 notifications and shows one alert for 12 imported shifts', async () => {
    const events = await Promise.all(
      Array.from({ length: 12 }, (_, index) => createShiftEvent(`shift-${index}`)),
    );

    await Promise.all(events.map(handleEvent));

    expect(await fixture.listNotifications()).toHaveLength(12);
    expect(new Set(fixture.listPushes().map(({ collapseId }) => collapseId)).size).toBe(1);
  });

  it('sends a later push, which mentions the alert that it replaces', async () => {
    await handleEvent(await createShiftEvent('shift-1'));

    await handleEvent(await createShiftEvent('shift-2'));

    expect(fixture.listPushes().map(({ body }) => body.split('\n')[1])).toEqual([
      undefined,
      'More updates in the app',
    ]);
  });

  it('does not mention an unread notification that the app no longer lists', async () => {
    const createdAt = new Date('2026-12-01');
    await fixture.writeDocument('notifications/old', { userId: 'anna', readAt: null, createdAt });

    await handleEvent(await createShiftEvent());

    expect(fixture.listPushes().map(({ body }) => body.split('\n')[1])).toEqual([undefined]);
  });

  it('stores the notification of a user without tokens', async () => {
    await fixture.writeDocument('users/anna', { pushTokens: [] });

    await handleEvent(await createShiftEvent());

    expect(await fixture.listNotifications()).toHaveLength(1);
  });

  it.each([
    ['an inactive', { active: false }],
    ['a missing', null],
  ])('stores and pushes nothing for %s user', async (_, userFields) => {
    await fixture.writeDocument('users/anna', userFields);

    await handleEvent(await createShiftEvent());

    expect(await fixture.listNotifications()).toEqual([]);
    expect(listPushedTokens()).toEqual([]);
  });

  it('removes only the token that the gateway reports as invalid', async () => {
    await fixture.writeDocument('users/anna', { pushTokens: ['fcm:old', 'apns:a', 'fcm:new'] });
    fixture.send.mockResolvedValueOnce('invalidToken').mockResolvedValueOnce('skipped');

    await handleEvent(await createShiftEvent());

    expect(await fixture.getPushTokens('anna')).toEqual(['apns:a', 'fcm:new']);
  });
});

describe('claimPushTokens', () => {
  it('moves a token to the user who added it', async () => {
    const event = await fixture.writeDocument('users/bram', { pushTokens: ['fcm:anna'] });

    await fixture.triggers.claimPushTokens.run(event);

    expect(await fixture.getPushTokens('anna')).toEqual([]);
    expect(await fixture.getPushTokens('bram')).toEqual(['fcm:anna']);
  });

  it.each([
    ['in order', [0, 1]],
    ['in reverse order', [1, 0]],
  ])('keeps the later of two claims when their events arrive %s', async (_, eventIndexes) => {
    const events = [
      await fixture.writeDocument('users/anna', { pushTokens: ['fcm:phone'] }),
      await fixture.writeDocument('users/bram', { pushTokens: ['fcm:phone'] }),
    ];
    await fixture.writeDocument('users/anna', { leaveBalanceHours: 80 });

    for (const index of eventIndexes) await fixture.triggers.claimPushTokens.run(events[index]);

    expect(await fixture.getPushTokens('anna')).toEqual([]);
    expect(await fixture.getPushTokens('bram')).toEqual(['fcm:phone']);
  });

  it('ignores an event whose user no longer has the token', async () => {
    const event = await fixture.writeDocument('users/bram', { pushTokens: ['fcm:anna'] });
    await fixture.writeDocument('users/bram', { pushTokens: [] });

    await fixture.triggers.claimPushTokens.run(event);

    expect(await fixture.getPushTokens('anna')).toEqual(['fcm:anna']);
  });

  it('ignores a write that adds no token', async () => {
    await fixture.writeDocument('users/bram', { pushTokens: ['fcm:anna'] });
    const event = await fixture.writeDocument('users/anna', { locale: 'nl' });

    await fixture.triggers.claimPushTokens.run(event);

    expect(await fixture.getPushTokens('bram')).toEqual(['fcm:anna']);
  });
});
