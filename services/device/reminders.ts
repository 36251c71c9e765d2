// One local notification a day. The library calls Expo's servers only once a push token has been asked for,
// which nothing here does.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { reminderWords } from '@/content/reminder';
import type { ReminderPermission, Reminders } from '@/types/reminders';

// It names both the notification and Android's channel. Scheduling under it again replaces the last.
const id = 'daily-reminder';
const hasChannels = Platform.OS === 'android';

async function makeChannel() {
  if (!hasChannels) return;
  await Notifications.setNotificationChannelAsync(id, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function permission(): Promise<ReminderPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android says "denied" before it has ever asked, so only `canAskAgain` tells the two apart.
  if (status !== 'granted') return canAskAgain && !granted ? 'askable' : 'denied';
  const channel = hasChannels ? await Notifications.getNotificationChannelAsync(id) : null;
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

export const reminders: Reminders = {
  permission,

  async requestPermission() {
    // Android shows its question only to an app that has a channel.
    await makeChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return permission();
  },

  async schedule(time) {
    await makeChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...reminderWords, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: id,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
      },
    });
  },

  async cancel() {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null) {
      if (response?.notification.request.identifier !== id) return;
      Notifications.clearLastNotificationResponse();
      listener(String(response.notification.date));
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
