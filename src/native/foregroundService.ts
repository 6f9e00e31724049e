import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { ForegroundService } from '../device/foregroundService';
import { t } from '../i18n';

const NOTIFICATION_ID = 'relay';
const {
  FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE: CONNECTED_DEVICE_TYPE,
  FOREGROUND_SERVICE_TYPE_LOCATION: LOCATION_TYPE,
} = AndroidForegroundServiceType;

// React Native runs timers in the background only while a headless task is pending.
notifee.registerForegroundService(() => new Promise(() => {}));

export const foregroundService: ForegroundService = {
  async startService({ title, body, usesLocation }) {
    if (Platform.OS !== 'android') {
      return;
    }
    const channelId = await notifee.createChannel({
      id: NOTIFICATION_ID,
      name: t('common.notificationChannels.relay'),
      importance: AndroidImportance.LOW,
    });
    await notifee.displayNotification({
      id: NOTIFICATION_ID,
      title,
      body,
      android: {
        channelId,
        smallIcon: 'ic_notification',
        asForegroundService: true,
        foregroundServiceTypes: usesLocation
          ? [CONNECTED_DEVICE_TYPE, LOCATION_TYPE]
          : [CONNECTED_DEVICE_TYPE],
        ongoing: true,
        pressAction: { id: 'default' },
      },
    });
  },
  stopService: () => notifee.stopForegroundService(),
};
