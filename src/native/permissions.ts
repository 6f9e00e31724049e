import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { Permissions } from '../device/permissions';
import type { PermissionName, PermissionStatus } from '../models/permission';

const { ANDROID, IOS } = PERMISSIONS;
const ANDROID_12_API_LEVEL = 31;

const SYSTEM_PERMISSIONS: Record<
  Exclude<PermissionName, 'notifications'>,
  Permission[]
> = Platform.OS === 'android'
  ? {
      location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
      // The foreground service's location type extends `location` to the background.
      backgroundLocation: [],
      bluetooth:
        Platform.Version >= ANDROID_12_API_LEVEL
          ? [
              ANDROID.BLUETOOTH_SCAN,
              ANDROID.BLUETOOTH_CONNECT,
              ANDROID.BLUETOOTH_ADVERTISE,
            ]
          : [ANDROID.ACCESS_FINE_LOCATION],
      microphone: [ANDROID.RECORD_AUDIO],
    }
  : {
      location: [IOS.LOCATION_WHEN_IN_USE],
      backgroundLocation: [IOS.LOCATION_ALWAYS],
      bluetooth: [IOS.BLUETOOTH],
      microphone: [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION],
    };

function combineStatuses(
  name: PermissionName,
  statuses: SystemStatus[],
): PermissionStatus {
  // Approximate location is enough; every other feature needs all of its permissions.
  const isGranted =
    name === 'location'
      ? statuses.includes('granted')
      : statuses.every(status => status === 'granted');
  if (isGranted) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

async function checkPermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  const statuses =
    name === 'notifications'
      ? [(await checkNotifications()).status]
      : Object.values(await checkMultiple(SYSTEM_PERMISSIONS[name]));
  return combineStatuses(name, statuses);
}

export const permissions: Permissions = {
  checkPermission,
  async requestPermission(name) {
    const statuses =
      name === 'notifications'
        ? [(await requestNotifications(['alert', 'sound'])).status]
        : Object.values(await requestMultiple(SYSTEM_PERMISSIONS[name]));
    // While Bluetooth is off, an iOS request reports 'unavailable' even when the user allowed it.
    return statuses.includes('unavailable')
      ? checkPermission(name)
      : combineStatuses(name, statuses);
  },
  openSystemSettings: () => openSettings('application'),
};
