import { delay } from 'es-toolkit';
import type { LocationFix } from '../models/location';

export const GPS_ONLY_DURATION_MS = 5000;

type FixRequest = (timeoutMs: number) => Promise<LocationFix | null>;

interface LocationProviders {
  requestGpsFix: FixRequest;
  requestNetworkFix: FixRequest;
}

/** Android's GPS provider has no fix indoors, so the network provider is started after a delay. */
export async function requestFixWithFallback(
  { requestGpsFix, requestNetworkFix }: LocationProviders,
  timeoutMs: number,
  onImprovedFix: (fix: LocationFix) => void,
): Promise<LocationFix | null> {
  const gpsRequest = requestGpsFix(timeoutMs);
  const earlyFix = await Promise.race([
    gpsRequest,
    delay(GPS_ONLY_DURATION_MS),
  ]);
  if (earlyFix) {
    return earlyFix;
  }
  const networkRequest = requestNetworkFix(timeoutMs - GPS_ONLY_DURATION_MS);
  const firstFix = await Promise.race([
    gpsRequest.then(fix => fix ?? networkRequest),
    networkRequest.then(fix => fix ?? gpsRequest),
  ]);
  gpsRequest.then(gpsFix => {
    if (gpsFix && gpsFix !== firstFix) {
      onImprovedFix(gpsFix);
    }
  });
  return firstFix;
}
