import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '@/i18n';
import type { Reminders } from './reminders';

const REMINDER_ID = 'daily-reminder';

/** Null where the platform can't ring while the app is closed. */
export const deviceReminders: Reminders | null = {
  async requestPermission() {
    // Android asks for permission only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(REMINDER_ID, {
        name: t('settings.reminder.title'),
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async schedule(time) {
    const [hour = 0, minute = 0] = time.split(':').map(Number);
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: {
        title: t('settings.reminder.ringTitle'),
        body: t('settings.reminder.ringBody'),
        sound: true,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        hour,
        minute,
      },
    });
  },

  cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
};
