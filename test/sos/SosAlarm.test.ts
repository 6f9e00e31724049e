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

async function receiveSos() {
  const peer = await world.connectScriptedPeer(10);
  const record = createSosAuthor().signSos({
    location: { ...getPosition(120), accuracyMeters: 8, ageSeconds: 0 },
  });
  await peer.sendRecord(record.bytes);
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
