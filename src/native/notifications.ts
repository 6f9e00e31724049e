import notifee, {
  AndroidCategory,
  AndroidImportance,
  EventType,
  type Event,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import type { Notifications } from '../device/notifications';
import { t } from '../i18n';
import { destinationSchema, type Destination } from '../models/destination';

const pressListeners = new Set<(destination: Destination) => void>();

async function handleEvent({ type, detail }: Event): Promise<void> {
  const destination = destinationSchema.safeParse(detail.notification?.data);
  if (type === EventType.PRESS && destination.success) {
    pressListeners.forEach(listener => listener(destination.data));
  }
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

// Notifee renders a title and body as HTML on Android.
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

export const notifications: Notifications = {
  async showNotification({ id, channel, title, body, destination }) {
    const channelId = await notifee.createChannel({
      id: channel,
      name: t(`common.notificationChannels.${channel}`),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: destination,
      android: {
        channelId,
        smallIcon: 'ic_notification',
        category: AndroidCategory.ALARM,
        loopSound: channel === 'sos',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
    });
  },
  cancelNotification: id => notifee.cancelNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
