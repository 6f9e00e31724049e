import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { ForegroundService } from '../device/foregroundService';
import { t } from '../i18n';
import NativeDeviceClock from './specs/NativeDeviceClock';

const NOTIFICATION_ID = 'relay';
const {
  FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE: CONNECTED_DEVICE_TYPE,
  FOREGROUND_SERVICE_TYPE_LOCATION: LOCATION_TYPE,
} = AndroidForegroundServiceType;

let finishHeadlessTask: (() => void) | undefined;

// React Native polls its timers in the background, every frame, while a headless task is pending.
notifee.registerForegroundService(
  () =>
    new Promise(resolve => {
      finishHeadlessTask = resolve;
    }),
);

export const foregroundService: ForegroundService = {
  async startService({ title, body, usesLocation, keepsCpuAwake }) {
    if (Platform.OS !== 'android') {
      return;
    }
    NativeDeviceClock.setCpuAwake(keepsCpuAwake);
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
  async stopService() {
    NativeDeviceClock.setCpuAwake(false);
    finishHeadlessTask?.();
    await notifee.stopForegroundService();
  },
};
