import { Platform } from 'react-native';

export const notifications = {
  isAllowed: true,
  channels: new Set<string>(),
  scheduled: new Map<string, object>(),
};

export default {
  setNotificationChannelAsync: async (id: string) => void notifications.channels.add(id),
  async requestPermissionsAsync() {
    // Android shows its prompt only once the app has a channel.
    const canAsk = Platform.OS === 'ios' || notifications.channels.size > 0;
    return { granted: canAsk && notifications.isAllowed };
  },
  async scheduleNotificationAsync(id: string, content: object, trigger: object) {
    notifications.scheduled.set(id, { content, trigger });
    return id;
  },
  cancelScheduledNotificationAsync: async (id: string) => void notifications.scheduled.delete(id),
};
