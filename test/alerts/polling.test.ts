import {
  createGdacsItem,
  formatRssFeed,
} from '../../dev/server/alerts/xmlFormats';
import { DEFAULT_POSITION } from '../../dev/standIns/simulatedPhone';
import { listCountryCodes } from '../../src/models/country';
import { MAX_FEED_BYTES } from '../../src/services/alerts/fetchSource';
import { ALERT_PROVIDERS } from '../../src/services/alerts/sources';
import { startTestApp } from '../support/startTestApp';
import { waitUntil } from '../support/waitUntil';
import {
  createNwsFeed,
  GDACS_PATH,
  HOUR_MS,
  MINUTE_MS,
  NWS_PATH,
  OTTAWA,
  startAlertApp,
  VIENNA,
  WARNING,
} from './support';

const GDACS_URL = 'https://www.gdacs.org/xml/rss.xml';

test('provider codes are unique', () => {
  expect(new Set(ALERT_PROVIDERS.map(provider => provider.code)).size).toBe(
    ALERT_PROVIDERS.length,
  );
});

test('every provider lists only known country codes', () => {
  expect(['*', ...listCountryCodes()]).toEqual(
    expect.arrayContaining(
      ALERT_PROVIDERS.flatMap(provider => provider.countries),
    ),
  );
});

test.each([
  [
    DEFAULT_POSITION,
    'https://api.weather.gov/alerts/active?status=actual&area=MD',
  ],
  [
    { lat: 18.42, lon: -66.06 },
    'https://api.weather.gov/alerts/active?status=actual&area=PR',
  ],
  [
    OTTAWA,
    'https://api.weather.gc.ca/collections/weather-alerts/items?f=json&bbox=-76,45,-75,46',
  ],
  [VIENNA, 'https://feeds.meteoalarm.org/api/v1/warnings/feeds-austria'],
  [
    { lat: 28.1, lon: -15.43 },
    'https://feeds.meteoalarm.org/api/v1/warnings/feeds-spain',
  ],
])('at %j, only %s and GDACS are requested', async (position, expectedUrl) => {
  const app = await startAlertApp({}, { position });

  expect(app.getActivity('Requested')).toEqual([
    `GET ${expectedUrl}`,
    `GET ${GDACS_URL}`,
  ]);
});

test('nothing is requested before the first run is finished', async () => {
  const app = await startTestApp();
  await app.clock.advanceTime(HOUR_MS);

  expect(app.getActivity('Requested')).not.toContain(`GET ${GDACS_URL}`);
});

test.each([
  [14, [200, 200]],
  [15, [200, 200, 304, 304]],
])(
  'after %i minutes in the foreground the responses are %j',
  async (minutes, expectedStatusCodes) => {
    const app = await startAlertApp();
    await app.clock.advanceTime(minutes * MINUTE_MS);
    await app.waitForPolls();

    expect(app.statusCodes).toEqual(expectedStatusCodes);
  },
);

test('a 304 response after a restart keeps the alerts', async () => {
  const app = await (
    await startAlertApp({ [NWS_PATH]: createNwsFeed({}) })
  ).restartApp();

  expect(app.statusCodes.slice(-2)).toEqual([304, 304]);
  expect(app.getAlerts()).toHaveLength(1);
});

test('reconnecting polls at once', async () => {
  const app = await startAlertApp(
    { [NWS_PATH]: createNwsFeed({}) },
    { isAirplaneMode: true },
  );
  app.phone.setState({ isAirplaneMode: false });
  await app.waitForPolls();

  expect(app.getAlerts()).toHaveLength(1);
});

test('a background fetch without a fix notifies for the last position', async () => {
  const firstLaunch = await startAlertApp();
  firstLaunch.phone.setState({ isForeground: false });
  const app = await firstLaunch.restartApp();
  app.responses[NWS_PATH] = createNwsFeed(
    {},
    { id: 'far', event: 'Tornado Warning', geocode: { SAME: ['024023'] } },
  );
  app.phone.setState({ backgroundFetchCount: 1 });
  await waitUntil(() => app.getActivity('Background fetch').length > 0);

  expect(app.getActivity('Notified')).toEqual(['Severe: Flash Flood Warning']);
});

test.each([
  ['httpError', (_request, response) => response.sendStatus(503)],
  ['unreachable', request => request.socket.destroy()],
  ['invalidFormat', '<html>Maintenance</html>'],
  ['tooLarge', ' '.repeat(MAX_FEED_BYTES + 1)],
])(
  'the failure %s is recorded and keeps the older alerts',
  async (expectedFailure, response) => {
    const app = await startAlertApp({ [NWS_PATH]: createNwsFeed({}) });
    await app.pollFeeds({ [NWS_PATH]: response });

    expect(app.getProvider('nws').lastError).toBe(expectedFailure);
    expect(app.getAlerts()).toHaveLength(1);
  },
);

test('an unresponsive provider times out without delaying another', async () => {
  const app = await startAlertApp();
  const completion = app.pollFeeds({
    [NWS_PATH]: () => {},
    [GDACS_PATH]: formatRssFeed([createGdacsItem(WARNING)]),
  });
  await waitUntil(() => app.getAlerts().length === 1);
  await app.clock.advanceTime(MINUTE_MS);
  await completion;

  expect(app.getProvider('nws').lastError).toBe('timeout');
});

describe('coverage', () => {
  test.each([
    ['current', {}, {}],
    ['offline', {}, { isAirplaneMode: true }],
    ['failed', { [NWS_PATH]: 'Error' }, {}],
    ['noNationalProvider', {}, { position: { lat: 35.68, lon: 139.65 } }],
    ['noCountry', {}, { hasGpsSignal: false }],
  ])('can be %s', async (expectedStatus, responses, phoneState) => {
    expect((await startAlertApp(responses, phoneState)).getCoverage()).toBe(
      expectedStatus,
    );
  });

  test('becomes stale when no poll runs', async () => {
    const app = await startAlertApp();
    app.phone.setState({ isForeground: false });
    await app.clock.advanceTime(HOUR_MS);

    expect(app.getCoverage()).toBe('stale');
  });
});

test('an offline restart restores more alerts than one query reads', async () => {
  const alerts = Array.from({ length: 250 }, (_, index) => ({
    id: `alert-${index}`,
    description: `Description ${index}`,
  }));
  const app = await startAlertApp({ [NWS_PATH]: createNwsFeed(...alerts) });
  app.phone.setState({ isAirplaneMode: true });

  const restartedApp = await app.restartApp();

  expect(restartedApp.getAlerts().map(alert => alert.description)).toEqual(
    alerts.map(alert => alert.description),
  );
});
