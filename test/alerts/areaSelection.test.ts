import {
  createEcccFeature,
  createFeatureCollection,
  createMeteoAlarmFeed,
} from '../../dev/server/alerts/jsonFormats';
import { GRANTED_PERMISSIONS } from '../support/startTestApp';
import {
  createNwsFeed,
  NWS_PATH,
  OTTAWA,
  startAlertApp,
  VIENNA,
  WARNING,
} from './support';

async function selectAreas(app, countryCode, names) {
  const { areas } = app.services.alerts;
  await areas.selectNames(countryCode, names, areas.listSelectableNames());
  await app.waitForPolls();
}

function getMatches(app) {
  const { alerts } = app.services.alerts.repository.store.getState();
  return Object.fromEntries(alerts.map(alert => [alert.areaDesc, alert.match]));
}

describe('with a feed that gives only area names', () => {
  const createResponses = (...names) => ({
    '/feeds.meteoalarm.org/api/v1/warnings/feeds-austria': createMeteoAlarmFeed(
      names.map(name => ({
        ...WARNING,
        id: name,
        area: { ...WARNING.area, name },
      })),
    ),
  });
  const startInVienna = () =>
    startAlertApp(createResponses('Wien', 'Tirol'), { position: VIENNA });

  test('one notification covers all unconfirmed areas', async () => {
    const app = await startInVienna();

    expect(app.phone.getState().notifications).toMatchObject([
      { body: 'Area not confirmed: Wien; Tirol' },
    ]);
  });

  test('a selection affects only the names that were offered', async () => {
    const app = await startInVienna();
    await selectAreas(app, 'AT', ['Wien']);
    await app.pollFeeds(
      createResponses('Wien', 'Tirol', 'Donautal', 'Tirol, WIEN'),
    );

    expect(getMatches(app)).toEqual({
      Wien: 'confirmed',
      Tirol: 'deselected',
      Donautal: 'unconfirmed',
      'Tirol, WIEN': 'confirmed',
    });
  });

  test('a selection survives a restart', async () => {
    const app = await startInVienna();
    await selectAreas(app, 'AT', ['Wien']);

    expect(getMatches(await app.restartApp())).toEqual({
      Wien: 'confirmed',
      Tirol: 'deselected',
    });
  });

  test('deselected areas are unconfirmed again after traveling', async () => {
    const app = await startInVienna();
    await selectAreas(app, 'AT', ['Wien']);
    await app.moveTo({ lat: 47.27, lon: 11.4 });

    expect(getMatches(app).Tirol).toBe('unconfirmed');
  });
});

test('a selected area applies although its polygon is far from the phone', async () => {
  const app = await startAlertApp(
    {
      '/api.weather.gc.ca/collections/weather-alerts/items':
        createFeatureCollection([createEcccFeature(WARNING)]),
    },
    { position: OTTAWA },
  );
  await selectAreas(app, 'CA', [WARNING.area.name]);

  expect(getMatches(app)).toEqual({ [WARNING.area.name]: 'confirmed' });
});

describe('without a location', () => {
  async function startWithOverride() {
    const feed = createNwsFeed(
      {},
      { id: 'far', areaDesc: 'Garrett', geocode: { SAME: ['024023'] } },
    );
    const app = await startAlertApp(
      { [NWS_PATH]: feed },
      { permissions: { ...GRANTED_PERMISSIONS, location: 'denied' } },
    );
    await app.services.settings.updateSettings({ regionOverride: 'US' });
    await app.waitForPolls();
    return app;
  }

  test('the whole country is listed without notifying', async () => {
    const app = await startWithOverride();

    expect(getMatches(app)).toEqual({
      'Baltimore City': 'unconfirmed',
      Garrett: 'unconfirmed',
    });
    expect(app.getActivity('Notified')).toEqual([]);
  });

  test('a selected county notifies', async () => {
    const app = await startWithOverride();
    await selectAreas(app, 'US', ['Garrett, MD']);

    expect(app.phone.getState().notifications).toMatchObject([
      { body: 'Garrett' },
    ]);
  });

  test('alerts are matched against the offline regions', async () => {
    const app = await startWithOverride();
    app.phone.setState({ isAirplaneMode: true });
    await app.services.regions.addRegion('Home', [-76.6, 39.28, -76.57, 39.3]);
    await app.waitForPolls();

    expect(getMatches(app)).toEqual({ 'Baltimore City': 'confirmed' });
  });
});
