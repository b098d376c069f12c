import type { Reminder, ReminderService } from '@/services/notificationServices';

export interface FakeReminders extends ReminderService {
  scheduled: Reminder[];
}

export function createFakeReminders(): FakeReminders {
  const service: FakeReminders = {
    scheduled: [],
    async replaceAll(reminders) {
      service.scheduled = reminders;
    },
  };
  return service;
}
