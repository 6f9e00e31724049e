import type { WatchedArea } from '../../../models/watchedArea';
import { getStatePostalCode, US_COUNTRY_CODES } from '../areas/usStates';
import { parseNwsFeed } from '../formats/nws';
import { createAlertSource } from './AlertSource';

const FEED_URL = 'https://api.weather.gov/alerts/active?status=actual';

function listUrls({ countryCode, countyCodes }: WatchedArea): string[] {
  if (countyCodes.length > 0) {
    return countyCodes.map(
      code => `${FEED_URL}&area=${getStatePostalCode(code)}`,
    );
  }
  // A territory's country code is also its postal code.
  return [countryCode === 'US' ? FEED_URL : `${FEED_URL}&area=${countryCode}`];
}

export const nwsSource = createAlertSource({
  provider: {
    code: 'nws',
    name: 'US National Weather Service',
    countries: US_COUNTRY_CODES,
    host: 'api.weather.gov',
    disclosure: 'state',
  },
  listUrls,
  fetchUrl: (url, context) =>
    context.fetchDocument(url, parseNwsFeed, {
      accept: 'application/geo+json',
    }),
});
