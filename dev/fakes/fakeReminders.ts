import type { Reminder, ReminderService } from '@/services/reminders';

import { createFakePermission, type FakeSettingsStore } from './fakeSettings';

export function createFakeReminders(
  settings: FakeSettingsStore,
): ReminderService & { listReminders(): Reminder[] } {
  let scheduledReminders: Reminder[] = [];
  return {
    ...createFakePermission(settings, 'notificationPermission'),
    async replaceReminders(reminders) {
      scheduledReminders = reminders;
    },
    listReminders: () => scheduledReminders,
  };
}
