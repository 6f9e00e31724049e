import {
  createCapMessage,
  createEcccFeature,
  createFeatureCollection,
} from '../../dev/server/alerts/jsonFormats';
import {
  createSevereWarning,
  SAMPLE_AREAS,
} from '../../dev/server/alerts/sampleWarnings';
import {
  createMetServiceItem,
  formatCapMessage,
  formatRssFeed,
} from '../../dev/server/alerts/xmlFormats';
import {
  createCapXml,
  HOUR_MS,
  NOW,
  OTTAWA,
  startAlertApp,
  WELLINGTON,
} from './support';

describe('the CAP reader', () => {
  const INDEX_PATH = '/alerts.metservice.com/cap/rss';
  const MESSAGE_PATH = '/alerts.metservice.com/cap/alert';
  const warning = createSevereWarning(SAMPLE_AREAS.wellington, NOW);
  const item = createMetServiceItem(warning);
  const messageXml = formatCapMessage(createCapMessage(warning));
  const startInWellington = (responses = {}) =>
    startAlertApp(
      {
        [INDEX_PATH]: formatRssFeed([item]),
        [MESSAGE_PATH]: messageXml,
        ...responses,
      },
      { position: WELLINGTON },
    );

  test('requests an unchanged message once', async () => {
    const app = await startInWellington();
    await app.pollFeeds();

    expect(app.getAlerts()).toMatchObject([
      { id: warning.id, match: 'confirmed' },
    ]);
    expect(
      app
        .getActivity('Requested')
        .filter(request => request.includes('/cap/alert')),
    ).toHaveLength(1);
  });

  test('requests a reused URL again when its entry changes', async () => {
    const app = await startInWellington();
    await app.pollFeeds({
      [INDEX_PATH]: formatRssFeed([
        { ...item, pubDate: new Date(NOW + HOUR_MS).toUTCString() },
      ]),
      [MESSAGE_PATH]: formatCapMessage(
        createCapMessage({ ...warning, color: 'red' }),
      ),
    });

    expect(app.getAlerts()).toMatchObject([{ severity: 'extreme' }]);
  });

  test('does not cache an error page as a message', async () => {
    const app = await startInWellington({
      [MESSAGE_PATH]: '<html>Busy</html>',
    });
    await app.pollFeeds({ [MESSAGE_PATH]: messageXml });

    expect(app.getAlerts()).toHaveLength(1);
  });

  test('follows the CAP link of an Atom entry over HTTPS', async () => {
    const links =
      '<link href="/page" type="text/html"/><link href="http://alerts.metservice.com/cap/alert" type="application/cap+xml"/>';
    const app = await startInWellington({
      [INDEX_PATH]: `<feed><entry>${links}</entry></feed>`,
    });

    expect(app.getActivity('Requested')).toContain(
      'GET https://alerts.metservice.com/cap/alert',
    );
  });

  test('does not follow a link to another host', async () => {
    const app = await startInWellington({
      [INDEX_PATH]: formatRssFeed([
        { ...item, link: 'https://other.holdfast.test/cap' },
      ]),
    });

    expect(app.getActivity('Requested').join()).not.toContain(
      'other.holdfast.test',
    );
    expect(app.getProvider('nz-nms').lastError).toBe('incomplete');
  });

  test('uses the index summary when a message is unavailable', async () => {
    const app = await startInWellington({
      [INDEX_PATH]: formatRssFeed([
        { ...item, 'cap:severity': 'Extreme', 'cap:areaDesc': 'Wellington' },
      ]),
      [MESSAGE_PATH]: (_request, response) => response.sendStatus(403),
    });

    expect(app.getAlerts()).toMatchObject([
      { severity: 'extreme', areaDesc: 'Wellington' },
    ]);
  });

  test('keeps a listed incident active although its expires equals sent', async () => {
    const incident = createCapXml({
      expires: new Date(NOW).toISOString(),
      area: [{ areaDesc: 'Perth' }],
    });
    const app = await startAlertApp(
      { '/api.emergency.wa.gov.au/v1/capau': incident },
      { position: { lat: -31.95, lon: 115.86 } },
    );

    expect(app.getAlerts()).toHaveLength(1);
  });

  test('keeps a listed incident active although it was sent a week ago', async () => {
    const sent = new Date(NOW - 7 * 24 * HOUR_MS).toISOString();
    const incident = createCapXml(
      { onset: sent, expires: sent, area: [{ areaDesc: 'Perth' }] },
      { sent },
    );
    const app = await startAlertApp(
      { '/api.emergency.wa.gov.au/v1/capau': incident },
      { position: { lat: -31.95, lon: 115.86 } },
    );

    expect(app.getAlerts()).toHaveLength(1);
  });
});

describe('ECCC paging', () => {
  const FEED_PATH = '/api.weather.gc.ca/collections/weather-alerts/items';

  function startWithPages(isSecondPageAvailable) {
    const sendPage = (request, response) => {
      const { offset = '0' } = request.query;
      const feature = createEcccFeature(
        createSevereWarning(SAMPLE_AREAS.ottawa, NOW),
        { alert_code: offset, alert_name_en: offset },
      );
      response
        .status(offset === '0' || isSecondPageAvailable ? 200 : 500)
        .json({
          ...createFeatureCollection([feature]),
          numberMatched: 2,
          links: [{ rel: 'next', href: `https:/${FEED_PATH}?offset=1` }],
        });
    };
    return startAlertApp({ [FEED_PATH]: sendPage }, { position: OTTAWA });
  }

  test('follows the next link', async () => {
    expect((await startWithPages(true)).getAlerts()).toHaveLength(2);
  });

  test('keeps the first page when the second fails', async () => {
    const app = await startWithPages(false);

    expect(app.getAlerts()).toHaveLength(1);
    expect(app.getProvider('eccc').lastError).toBe('incomplete');
  });
});
