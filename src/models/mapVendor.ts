import type { System } from '../device/system';
import type { BuildConfig } from './buildConfig';

/** Whose map view draws the tiles. Null on Android without a key, where Google Maps would crash. */
export function getMapVendor(
  platform: System['platform'],
  config: BuildConfig,
): 'apple' | 'google' | null {
  if (platform === 'ios') {
    return 'apple';
  }
  return config.googleMapsApiKey ? 'google' : null;
}
