import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import { sortBy } from 'es-toolkit/array';
import { Mutex } from 'es-toolkit/promise';

import type { Reminder, ReminderService } from '../notificationServices';
import { createChannels } from './notificationChannels';
import { createLocalNotification } from './notificationContent';

// iOS drops the pending notifications beyond 64. The later reminders follow at the next call.
const MAX_REMINDER_COUNT = 50;
// Notifee rejects a timestamp that has passed by the time that it is scheduled.
const MIN_LEAD_TIME_MS = 2_000;

async function scheduleReminder(reminder: Reminder): Promise<void> {
  await notifee.createTriggerNotification(
    createLocalNotification(reminder.id, 'reminders', reminder),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.triggerAt,
      // An inexact alarm also fires in Doze mode, and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export function createReminderService(): ReminderService {
  // Overlapping calls would leave the reminders of both scheduled.
  const mutex = new Mutex();

  return {
    async replaceAll(reminders, channelNames) {
      await mutex.acquire();
      try {
        await notifee.cancelTriggerNotifications();
        // With push turned off, nothing else creates the channels.
        await createChannels(channelNames);
        const minTriggerAt = Date.now() + MIN_LEAD_TIME_MS;
        const futureReminders = reminders.filter(({ triggerAt }) => triggerAt > minTriggerAt);
        await Promise.all(
          sortBy(futureReminders, ['triggerAt']).slice(0, MAX_REMINDER_COUNT).map(scheduleReminder),
        );
      } finally {
        mutex.release();
      }
    },
  };
}
