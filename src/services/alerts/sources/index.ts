import {
  ALL_COUNTRIES,
  type ProviderDescription,
} from '../../../models/alertProvider';
import type { AlertSource } from './AlertSource';
import { CAP_FEEDS } from './capFeeds';
import { createCapSource } from './createCapSource';
import { ecccSource } from './ecccSource';
import { gdacsSource } from './gdacsSource';
import { meteoAlarmSource } from './meteoAlarmSource';
import { nwsSource } from './nwsSource';

const ALERT_SOURCES: AlertSource[] = [
  nwsSource,
  ecccSource,
  meteoAlarmSource,
  ...CAP_FEEDS.map(createCapSource),
  gdacsSource,
];

/** Every host that alerts are requested from, and what each request discloses. */
export const ALERT_PROVIDERS: ProviderDescription[] = ALERT_SOURCES.map(
  source => source.provider,
);

export function listSourcesForCountry(
  countryCode: string | null,
): AlertSource[] {
  return ALERT_SOURCES.filter(({ provider }) =>
    provider.countries.some(
      code => code === ALL_COUNTRIES || code === countryCode,
    ),
  );
}
