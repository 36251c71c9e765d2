import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { reminders } from './reminders';

const isAndroid = Platform.OS === 'android';
beforeEach(() => jest.clearAllMocks());

it('Scenario 17: a new time replaces the one daily trigger, and nothing is shown at once', async () => {
  await reminders.schedule('21:00');
  await reminders.schedule('08:05');
  await reminders.cancel();
  const [first, second] = Notifications.scheduleNotificationAsync.mock.calls.flat();
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  expect(first.trigger).toMatchObject({ type: 'daily', hour: 21, minute: 0 });
  expect(second).toMatchObject({
    identifier: first.identifier,
    trigger: { type: 'daily', hour: 8, minute: 5 },
  });
  expect(JSON.stringify(first.content)).not.toMatch(/therap|diary|mood|urge|DBT/i);
  expect(Notifications.setNotificationChannelAsync.mock.lastCall?.[0]).toBe(
    isAndroid ? first.trigger.channelId : undefined,
  );
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(first.identifier);
});

it.each([
  ['askable', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['askable', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
])('reads as %s: %j', async (permission, answer) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(answer);
  expect(await reminders.permission()).toBe(permission);
});

it("counts Android's channel being switched off as denied", async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
    importance: Notifications.AndroidImportance.NONE,
  });
  expect(await reminders.requestPermission()).toBe(isAndroid ? 'denied' : 'granted');
});

it('reports the tap that launched the app and later ones, but no other notification', () => {
  const response = (date, identifier = 'daily-reminder') => ({
    notification: { date, request: { identifier } },
  });
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response(1));
  reminders.onTap(listener);
  const [emit] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emit(response(2, 'another'));
  emit(response(3));
  expect(listener.mock.calls).toEqual([['1'], ['3']]);
});
