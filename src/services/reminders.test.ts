import notifee, { AlarmType, AuthorizationStatus, RepeatFrequency } from '@notifee/react-native';

import { nativeReminders } from './reminders';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const reminder = { id: 'risk', title: 'Lovage', body: 'Ready', timeMs: 2e12, isDaily: true };

it('schedules a daily reminder as an inexact repeating alarm', async () => {
  await nativeReminders.replaceReminders([reminder]);

  expect(notifee.createTriggerNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ id: 'risk' }),
    expect.objectContaining({
      timestamp: 2e12,
      repeatFrequency: RepeatFrequency.DAILY,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    }),
  );
});

it('cancels after an earlier, unfinished call has scheduled', async () => {
  await Promise.all([
    nativeReminders.replaceReminders([reminder]),
    nativeReminders.replaceReminders([]),
  ]);

  expect(notifee.cancelAllNotifications.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    notifee.createTriggerNotification.mock.invocationCallOrder.at(-1),
  );
});

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('reads authorizationStatus %i as %s', async (authorizationStatus, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await nativeReminders.getPermission()).toBe(expected);
});
