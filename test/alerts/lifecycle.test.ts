import { GRANTED_PERMISSIONS } from '../support/startTestApp';
import {
  createNwsFeed,
  HOUR_MS,
  NOW,
  NWS_PATH,
  startAlertApp,
  WARNING,
} from './support';

const createResponses = (...overrides) => ({
  [NWS_PATH]: createNwsFeed(...overrides),
});
const formatHour = hourOffset =>
  new Date(NOW + hourOffset * HOUR_MS).toISOString();
const UPDATE = {
  id: 'update',
  messageType: 'Update',
  references: [{ identifier: WARNING.id }],
};

describe('the list', () => {
  test('is sorted by severity, then newest first', async () => {
    const app = await startAlertApp(
      createResponses(
        { id: 'minor', severity: 'Minor' },
        { id: 'older', sent: formatHour(-1), headline: 'Older' },
        { id: 'newer' },
      ),
    );

    expect(app.getAlerts().map(alert => alert.id)).toEqual([
      'newer',
      'older',
      'minor',
    ]);
  });

  test('replaces an alert with its update', async () => {
    const app = await startAlertApp(createResponses({}));
    await app.pollFeeds(createResponses(UPDATE));

    expect(app.getAlerts()).toMatchObject([{ id: 'update' }]);
    expect(app.getAlerts('expired')).toEqual([]);
  });

  test('shows identical reissues once', async () => {
    const app = await startAlertApp(
      createResponses({ id: 'first', sent: formatHour(-1) }, { id: 'second' }),
    );

    expect(app.getAlerts()).toMatchObject([{ id: 'second' }]);
  });

  test('keeps an alert canceled when the feed lists it again', async () => {
    const app = await startAlertApp(createResponses({}));
    await app.pollFeeds(
      createResponses({}, { ...UPDATE, response: 'AllClear' }),
    );
    await app.pollFeeds(createResponses({}));

    expect(app.getAlerts()).toEqual([]);
    expect(app.getAlerts('expired')).toMatchObject([{ isCanceled: true }]);
  });

  test('shows a newer message that reuses the identifier of a canceled one', async () => {
    const app = await startAlertApp(createResponses({}));
    await app.pollFeeds(createResponses({ ...UPDATE, response: 'AllClear' }));
    await app.pollFeeds(createResponses({ sent: formatHour(1) }));

    expect(app.getAlerts()).toMatchObject([{ id: WARNING.id }]);
  });

  test('ends an alert that is absent from a complete reply', async () => {
    const app = await startAlertApp(createResponses({}));
    await app.pollFeeds(createResponses());

    expect(app.getAlerts('expired')).toMatchObject([{ expires: NOW }]);
  });

  test('keeps an alert that is absent from an incomplete reply', async () => {
    const app = await startAlertApp(createResponses({}));
    await app.pollFeeds(createResponses({ id: null }));

    expect(app.getAlerts()).toHaveLength(1);
    expect(app.getProvider('nws').lastError).toBe('incomplete');
  });

  test('keeps an alert that is absent from the reply for another state', async () => {
    const app = await startAlertApp(createResponses({}));
    const { position } = app.phone.getState();
    Object.assign(app.responses, createResponses());
    await app.moveTo({ lat: 40, lon: -105 });
    app.phone.setState({ isAirplaneMode: true });
    await app.moveTo(position);

    expect(app.getAlerts()).toHaveLength(1);
  });

  test.each([
    [5, 1, 0],
    [7, 0, 1],
    [29, 0, 1],
    [31, 0, 0],
  ])(
    'after %i hours offline has %i active and %i expired',
    async (hours, activeCount, expiredCount) => {
      const app = await startAlertApp(createResponses({}));
      app.phone.setState({ isAirplaneMode: true });
      app.clock.setTime(NOW + hours * HOUR_MS);
      const restartedApp = await app.restartApp();

      expect(restartedApp.getAlerts()).toHaveLength(activeCount);
      expect(restartedApp.getAlerts('expired')).toHaveLength(expiredCount);
    },
  );
});

describe('a notification', () => {
  test.each([
    ['Extreme', 1],
    ['Severe', 1],
    ['Moderate', 0],
    ['Unknown', 0],
  ])('for severity %s is shown %i times', async (severity, expectedCount) => {
    const app = await startAlertApp(createResponses({ severity }));

    expect(app.getActivity('Notified')).toHaveLength(expectedCount);
  });

  test.each([
    ['the same message', {}],
    ['an update', UPDATE],
    ['a reissue without references', { id: 'reissue', ends: formatHour(9) }],
  ])('is not repeated after a restart for %s', async (_name, overrides) => {
    const app = await (await startAlertApp(createResponses({}))).restartApp();
    await app.pollFeeds(createResponses(overrides));

    expect(app.getActivity('Notified')).toEqual([
      'Severe: Flash Flood Warning',
    ]);
  });

  test('is replaced on escalation', async () => {
    const app = await startAlertApp(createResponses({}));
    await app.pollFeeds(createResponses({ ...UPDATE, severity: 'Extreme' }));

    expect(app.phone.getState().notifications).toMatchObject([
      { title: 'Extreme: Flash Flood Warning' },
    ]);
  });

  test('is shown for a new hazard of the same kind after the first has ended', async () => {
    const app = await startAlertApp(createResponses({}));
    await app.pollFeeds(createResponses());
    app.clock.setTime(NOW + HOUR_MS);
    await app.pollFeeds(
      createResponses({
        id: 'next',
        sent: formatHour(1),
        onset: formatHour(1),
      }),
    );

    expect(app.getActivity('Notified')).toHaveLength(2);
  });

  test('is shown for a warning sent after the first ended, with an earlier onset', async () => {
    const app = await startAlertApp(createResponses({}));
    await app.pollFeeds(createResponses());
    app.clock.setTime(NOW + HOUR_MS);
    await app.pollFeeds(createResponses({ id: 'next', sent: formatHour(1) }));

    expect(app.getActivity('Notified')).toHaveLength(2);
  });

  test('is shown for an update that warns of another hazard', async () => {
    const app = await startAlertApp(createResponses({}));
    await app.pollFeeds(
      createResponses({ ...UPDATE, event: 'High Wind Warning' }),
    );

    expect(app.phone.getState().notifications).toMatchObject([
      { title: 'Severe: High Wind Warning' },
    ]);
  });

  test('is shown when an update turns a severe watch into a severe warning', async () => {
    const app = await startAlertApp(createResponses({ event: 'Flood Watch' }));
    await app.pollFeeds(createResponses(UPDATE));

    expect(app.phone.getState().notifications).toMatchObject([
      { title: 'Severe: Flash Flood Warning' },
    ]);
  });

  test('is not repeated for a downgrade that renames the event', async () => {
    const app = await startAlertApp(
      createResponses({ event: 'Red flood warning', severity: 'Extreme' }),
    );
    await app.pollFeeds(
      createResponses({ ...UPDATE, event: 'Orange flood warning' }),
    );

    expect(app.getActivity('Notified')).toHaveLength(1);
  });

  test('is removed when its alert ends', async () => {
    const app = await startAlertApp(createResponses({}));
    await app.pollFeeds(createResponses());

    expect(app.phone.getState().notifications).toEqual([]);
  });

  test('is shown once the permission is granted', async () => {
    const app = await startAlertApp(createResponses({}), {
      permissions: { ...GRANTED_PERMISSIONS, notifications: 'denied' },
    });
    await app.services.permissions.requestPermission('notifications');
    await app.waitForPolls();

    expect(app.getActivity('Notified')).toHaveLength(1);
  });

  test('is shown when the disk is full', async () => {
    const app = await startAlertApp();
    app.phone.setState({ freeBytes: 0 });
    await app.pollFeeds(
      createResponses({ description: 'Flood. '.repeat(5000) }),
    );

    expect(app.services.alerts.repository.store.getState().hasSaveFailed).toBe(
      true,
    );
    expect(app.getActivity('Notified')).toHaveLength(1);
  });
});
