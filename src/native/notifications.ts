import notifee, {
  AndroidCategory,
  AndroidImportance,
  EventType,
  type Event,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { systemClock } from '../device/clock';
import type { Notifications } from '../device/notifications';
import { t } from '../i18n';
import { createPressEmitter } from './pressEmitter';

const presses = createPressEmitter(systemClock);

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS && detail.notification) {
    presses.emitPress(detail.notification);
  }
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

// Notifee drops a foreground event that precedes the JavaScript runtime on Android; iOS queues it.
if (Platform.OS === 'android') {
  notifee
    .getInitialNotification()
    .then(launch => launch && presses.emitPress(launch.notification));
}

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
  subscribeToPresses: presses.subscribeToPresses,
};
