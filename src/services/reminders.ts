import notifee, {
  AlarmType,
  AuthorizationStatus,
  type NotificationSettings,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';

import type { PermissionService, PermissionState } from './permissions';

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** When it first fires, in milliseconds since the epoch. */
  timeMs: number;
  isDaily: boolean;
}

export interface ReminderService extends PermissionService {
  /** Cancels every scheduled or displayed reminder, then schedules `reminders`. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
}

// Android reports DENIED before the first request too, so callers request before they give up.
function readPermission({ authorizationStatus }: NotificationSettings): PermissionState {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function scheduleReminder({ id, title, body, timeMs, isDaily }: Reminder): Promise<void> {
  const channelId = await notifee.createChannel({ id: 'reminders', name: 'Reminders' });
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: { channelId, smallIcon: 'ic_launcher_monochrome', pressAction: { id: 'default' } },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: timeMs,
      repeatFrequency: isDaily ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
      // An inexact alarm fires while the phone dozes, and needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

// Notifee warns about a reminder that fires in the background unless it has a handler.
notifee.onBackgroundEvent(async () => undefined);

const mutex = new Mutex();

export const nativeReminders: ReminderService = {
  getPermission: async () => readPermission(await notifee.getNotificationSettings()),
  requestPermission: async () => readPermission(await notifee.requestPermission()),
  replaceReminders: (reminders) =>
    mutex.runExclusive(async () => {
      await notifee.cancelAllNotifications();
      for (const reminder of reminders) await scheduleReminder(reminder);
    }),
};
