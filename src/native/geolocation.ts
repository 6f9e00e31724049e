import NativeGeolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Geolocation } from '../device/geolocation';
import type { Unsubscribe } from '../device/subscription';
import type { LocationFix } from '../models/location';
import { requestFixWithFallback } from './requestFixWithFallback';
import { shareSubscription } from './shareSubscription';

// Android stamps a GPS fix with satellite time, which can be hours from an offline phone's clock.
// A cached fix's age is then unknown, and can be negative, so only live fixes are accepted there.
const USES_SATELLITE_TIME = Platform.OS === 'android';
const MAX_CACHED_FIX_AGE_MS = USES_SATELLITE_TIME
  ? Number.MIN_SAFE_INTEGER
  : 10_000;
const WATCH_DISTANCE_METERS = 5;

NativeGeolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  // An SOS asks for a fix while the phone is locked. Nothing else does.
  enableBackgroundLocationUpdates: true,
  locationProvider: 'android',
});

function convertToFix({ coords, timestamp }: GeolocationResponse): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyMeters: coords.accuracy,
    measuredAt: USES_SATELLITE_TIME ? Date.now() : Math.round(timestamp),
  };
}

// Android fails a GPS request made with only the approximate-location permission.
async function canUseGps(): Promise<boolean> {
  return (
    Platform.OS !== 'android' ||
    PermissionsAndroid.check('android.permission.ACCESS_FINE_LOCATION')
  );
}

function requestPosition(
  enableHighAccuracy: boolean,
  timeoutMs: number,
): Promise<LocationFix | null> {
  return new Promise(resolve =>
    NativeGeolocation.getCurrentPosition(
      position => resolve(convertToFix(position)),
      () => resolve(null),
      {
        enableHighAccuracy,
        timeout: timeoutMs,
        maximumAge: MAX_CACHED_FIX_AGE_MS,
      },
    ),
  );
}

function watchPosition(listener: (fix: LocationFix) => void): Unsubscribe {
  const watchIdPromise = canUseGps().then(enableHighAccuracy =>
    NativeGeolocation.watchPosition(
      position => listener(convertToFix(position)),
      undefined,
      {
        enableHighAccuracy,
        maximumAge: MAX_CACHED_FIX_AGE_MS,
        distanceFilter: WATCH_DISTANCE_METERS,
      },
    ),
  );
  return () =>
    watchIdPromise.then(watchId => NativeGeolocation.clearWatch(watchId));
}

export const geolocation: Geolocation = {
  async requestFix(timeoutMs, onImprovedFix) {
    const isGpsAllowed = await canUseGps();
    if (Platform.OS !== 'android' || !isGpsAllowed) {
      return requestPosition(isGpsAllowed, timeoutMs);
    }
    // On Android, enableHighAccuracy selects exactly one of the two providers.
    return requestFixWithFallback(
      {
        requestGpsFix: limitMs => requestPosition(true, limitMs),
        requestNetworkFix: limitMs => requestPosition(false, limitMs),
      },
      timeoutMs,
      onImprovedFix,
    );
  },
  // The library derives a watch id from the watch count, so overlapping watches can share an id.
  subscribeToFixes: shareSubscription(watchPosition),
};
