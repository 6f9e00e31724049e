import { GRANTED_PERMISSIONS, startTestApp } from '../support/startTestApp';

const SAN_JUAN = { lat: 18.42, lon: -66.06 };

async function startAppInSanJuan() {
  const app = await startTestApp({
    phoneState: { permissions: GRANTED_PERMISSIONS, position: SAN_JUAN },
  });
  await app.clock.advanceTime(0);
  return app;
}

test('resolves the country at territory level', async () => {
  const app = await startAppInSanJuan();

  expect(app.core.location.store.getState().country).toEqual({
    code: 'PR',
    source: 'location',
  });
});

test('uses the last country when there is no fix', async () => {
  const firstRun = await startAppInSanJuan();
  firstRun.phone.setState({ hasGpsSignal: false });
  const app = await firstRun.restartApp();

  expect(app.core.location.store.getState().country).toEqual({
    code: 'PR',
    source: 'lastCountry',
  });
});

test('uses the override when there is no fix and no last country', async () => {
  const app = await startTestApp();
  await app.core.settings.updateSettings({ regionOverride: 'CA' });

  expect(app.core.location.store.getState().country).toEqual({
    code: 'CA',
    source: 'override',
  });
});

test('a watch stops in the background', async () => {
  const app = await startAppInSanJuan();
  app.core.location.watchLocation();
  app.phone.setState({ isForeground: false });
  app.phone.setState({ position: { lat: 0, lon: 0 } });

  expect(app.core.location.store.getState().fix).toMatchObject(SAN_JUAN);
});
