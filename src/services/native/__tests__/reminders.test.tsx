import { notifeeNativeModule } from './mockNotifeeNativeModule';

import { AlarmType } from '@notifee/react-native';

import { createReminderService } from '../reminders';
import { describePlatform } from './platformTests';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const NOW = Date.parse('2027-01-15T08:00');
const HOUR_MS = 3_600_000;
const CHANNEL_NAMES = { updates: 'Updates', reminders: 'Reminders' };
const triggersById = new Map();

function createReminder(id, hoursFromNow) {
  const triggerAt = NOW + hoursFromNow * HOUR_MS;
  return { id, triggerAt, title: 'Shift', body: 'Soon', link: 'showday://hours', userId: 'anna' };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  notifeeNativeModule.cancelTriggerNotifications.mockImplementation(async () =>
    triggersById.clear(),
  );
  notifeeNativeModule.createTriggerNotification.mockImplementation(async ({ id }, trigger) => {
    triggersById.set(id, trigger);
  });
});

test('schedules an inexact alarm at triggerAt', async () => {
  await createReminderService().replaceAll([createReminder('a', 1)], CHANNEL_NAMES);

  expect(triggersById.get('a')).toMatchObject({
    timestamp: NOW + HOUR_MS,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('skips a reminder in the past', async () => {
  await createReminderService().replaceAll(
    [createReminder('a', -1), createReminder('b', 1)],
    CHANNEL_NAMES,
  );

  expect([...triggersById.keys()]).toEqual(['b']);
});

test('keeps only the reminders of the last of two overlapping calls', async () => {
  const service = createReminderService();

  await Promise.all([
    service.replaceAll([createReminder('a', 1)], CHANNEL_NAMES),
    service.replaceAll([createReminder('b', 1)], CHANNEL_NAMES),
  ]);

  expect([...triggersById.keys()]).toEqual(['b']);
});

test('schedules the earliest 50 reminders', async () => {
  const reminders = Array.from({ length: 70 }, (_, index) =>
    createReminder(`r${70 - index}`, 70 - index),
  );

  await createReminderService().replaceAll(reminders, CHANNEL_NAMES);

  expect([...triggersById.keys()]).toEqual(
    Array.from({ length: 50 }, (_, index) => `r${index + 1}`),
  );
});

test('accepts a call after one that failed', async () => {
  const service = createReminderService();
  notifeeNativeModule.cancelTriggerNotifications.mockRejectedValueOnce(new Error('failed'));
  await expect(service.replaceAll([], CHANNEL_NAMES)).rejects.toThrow('failed');

  await service.replaceAll([createReminder('a', 1)], CHANNEL_NAMES);

  expect([...triggersById.keys()]).toEqual(['a']);
});

describePlatform('android', () => {
  test('creates the channel of a reminder without a push registration', async () => {
    notifeeNativeModule.createChannels.mockClear();

    await createReminderService().replaceAll([createReminder('a', 1)], CHANNEL_NAMES);

    const [{ android }] = notifeeNativeModule.createTriggerNotification.mock.lastCall;
    expect(notifeeNativeModule.createChannels.mock.lastCall[0]).toContainEqual(
      expect.objectContaining({ id: android.channelId, name: 'Reminders' }),
    );
  });
});
