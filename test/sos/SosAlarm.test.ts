import {
  createMeshWorld,
  createSosAuthor,
  getPosition,
  HOUR_MS,
} from '../support/meshWorld';

let world, app;
beforeEach(async () => {
  world = createMeshWorld();
  app = await world.startApp(0, { regionCode: 'IE' });
});

const getDestination = () =>
  app.core.system.store.getState().pendingDestination;

async function receiveCancel(author) {
  const peer = await world.connectScriptedPeer(10);
  await peer.sendRecord(author.signCancel().bytes);
  await world.advanceTime(1000);
}

async function receiveSos(author = createSosAuthor()) {
  const peer = await world.connectScriptedPeer(10);
  const record = author.signSos({
    location: { ...getPosition(120), accuracyMeters: 8, ageSeconds: 0 },
  });
  await peer.sendRecord(record.bytes);
  await world.advanceTime(0);
  return record;
}

test('the notification gives the type, distance and direction', async () => {
  await receiveSos();

  expect(app.phone.getState().notifications).toMatchObject([
    { channel: 'sos', body: 'Medical · 120 m east' },
  ]);
});

test("the notification gives coordinates when the receiver's own fix is stale", async () => {
  app.phone.setState({ isForeground: false });
  await world.advanceTime(HOUR_MS);
  await receiveSos();

  expect(app.phone.getState().notifications).toMatchObject([
    { body: 'Medical · 39.28850, -76.57761' },
  ]);
});

test('one SOS opens its own screen', async () => {
  const { id } = await receiveSos();

  expect(getDestination()).toEqual({ kind: 'incomingSos', id });
});

test('a second SOS opens the list', async () => {
  await receiveSos();
  await receiveSos();
  await world.advanceTime(15_000);

  expect(getDestination()).toEqual({ kind: 'nearbySos' });
});

test("an SOS does not interrupt the user's own hold", async () => {
  app.core.sos.beginHold();
  await receiveSos();

  expect(getDestination()).toBeNull();
});

describe('a cancel', () => {
  const author = createSosAuthor();

  test('stops its alarm while an SOS that was silenced stays active', async () => {
    await receiveSos();
    app.core.incomingSos.silenceAlarm();
    await world.advanceTime(15_000);
    await receiveSos(author);
    await receiveCancel(author);

    expect(app.phone.getState().notifications).toEqual([]);
  });

  test('leaves the alarm to an SOS that nobody has silenced', async () => {
    const { id } = await receiveSos();
    await world.advanceTime(15_000);
    await receiveSos(author);
    await receiveCancel(author);
    await world.advanceTime(15_000);

    expect(app.phone.getState().notifications).toMatchObject([
      { destination: { kind: 'incomingSos', id } },
    ]);
  });

  test('stops an alarm that outlived a killed app', async () => {
    await receiveSos(author);
    const { notifications } = app.phone.getState();
    app = await app.restartApp();
    app.phone.setState({ notifications });
    await receiveCancel(author);

    expect(app.phone.getState().notifications).toEqual([]);
  });

  test('stops an alarm that the system has not displayed yet', async () => {
    const { notifications } = app.device;
    const { showNotification } = notifications;
    notifications.showNotification = async notification => {
      await new Promise(resolve => world.clock.setTimer(resolve, 100));
      await showNotification(notification);
    };
    await receiveSos(author);
    await receiveCancel(author);

    expect(app.phone.getState().notifications).toEqual([]);
  });
});
