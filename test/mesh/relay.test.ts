import { MESH_PROFILE } from '../../src/services/mesh/wire/protocol';
import {
  createMeshWorld,
  createScriptedPeer,
  createSosAuthor,
  getIncoming,
  getOutgoing,
  HOUR_MS,
  MINUTE_MS,
  moveApp,
} from '../support/meshWorld';

let world;
beforeEach(() => {
  world = createMeshWorld();
});

const startApps = positions =>
  Promise.all(positions.map(eastMeters => world.startApp(eastMeters)));

test('two phones that dial each other count each other once', async () => {
  const apps = await startApps([0, 40]);
  await world.advanceTime();

  expect(apps.map(app => app.core.mesh.store.getState().peerCount)).toEqual([
    1, 1,
  ]);
});

test('an SOS travels six hops and no further', async () => {
  const [sender, ...others] = await startApps([
    0, 40, 80, 120, 160, 200, 240, 280,
  ]);
  sender.core.sos.sendSos();
  await world.advanceTime();

  expect(others.map(app => getIncoming(app)[0]?.ttl)).toEqual([
    5,
    4,
    3,
    2,
    1,
    0,
    undefined,
  ]);
});

test('receipts count the phones reached and the relays', async () => {
  const [sender] = await startApps([0, 40, 80]);
  sender.core.sos.sendSos();
  await world.advanceTime();

  expect(getOutgoing(sender)).toMatchObject({
    peerCount: 2,
    relayCount: 1,
    status: 'relayed',
  });
});

test.each([
  [55, 1],
  [61, 0],
])(
  'a phone met after %i minutes receives %i messages from a carrier',
  async (minutes, expectedCount) => {
    const [sender, carrier, receiver] = await startApps([0, 40, 1000]);
    sender.core.sos.sendSos();
    await world.advanceTime();
    moveApp(carrier, 500);
    await world.advanceTime(minutes * MINUTE_MS);
    moveApp(carrier, 980);
    await world.advanceTime();

    expect(getIncoming(receiver)).toHaveLength(expectedCount);
  },
);

test('a carrier still hands over an SOS after a restart', async () => {
  const [sender, carrier, receiver] = await startApps([0, 40, 1000]);
  sender.core.sos.sendSos();
  await world.advanceTime();
  moveApp(carrier, 980);
  await carrier.restartApp();
  await world.advanceTime();

  expect(getIncoming(receiver)).toHaveLength(1);
});

test('a later copy with a better ttl is adopted', async () => {
  const [sender, , receiver] = await startApps([0, 40, 80]);
  sender.core.sos.sendSos();
  await world.advanceTime();
  moveApp(receiver, 10);
  await world.advanceTime();

  expect(getIncoming(receiver)).toMatchObject([{ ttl: 5, hops: 1 }]);
});

test('an unacknowledged offer is retried', async () => {
  const sender = await world.startApp(0);
  const peer = await world.connectScriptedPeer(10);
  sender.core.sos.sendSos();
  await world.advanceTime(1000);

  expect(peer.getPackets('offer')).toHaveLength(3);
});

test('a sender gets through to phones whose links are all in use', async () => {
  const receiver = await world.startApp(0);
  for (let count = 0; count < 6; count += 1) {
    await world.connectScriptedPeer(10);
  }
  const sender = await world.startApp(20);
  sender.core.sos.sendSos();
  await world.advanceTime();

  expect(getIncoming(receiver)).toHaveLength(1);
});

test('a sender with four links redials a phone whose link dropped mid-transfer', async () => {
  const sender = await world.startApp(0);
  for (let count = 0; count < 4; count += 1) {
    await world.connectScriptedPeer(
      10,
      (packet, peer) =>
        packet.kind === 'offer' && peer.sendPacket({ ...packet, kind: 'ack' }),
    );
  }
  sender.core.sos.sendSos();
  await world.advanceTime();
  let linkCount = 0;
  world
    .attachNode(20)
    .hostService(MESH_PROFILE.serviceUuid, (link, disconnect) => {
      linkCount += 1;
      const peer = createScriptedPeer(link, packet =>
        packet.kind === 'hello'
          ? peer.sendPacket({ ...packet, nodeId: 99 })
          : disconnect(),
      );
    });
  await world.advanceTime(MINUTE_MS);

  expect(linkCount).toBeGreaterThan(1);
});

test('an expired SOS that is replayed as new raises no second alarm', async () => {
  const receiver = await world.startApp(0);
  const peer = await world.connectScriptedPeer(10);
  const { bytes } = createSosAuthor().signSos();
  await peer.sendRecord(bytes, { ttl: 0 });
  await world.advanceTime(HOUR_MS + MINUTE_MS);
  await peer.sendRecord(bytes);
  await world.advanceTime();

  expect(getIncoming(receiver)).toMatchObject([{ isExpired: true }]);
  expect(receiver.getActivity('Notified')).toHaveLength(1);
});

describe('an offer-only peripheral', () => {
  function attachOfferOnlyNode(record) {
    world.attachNode(10).hostService(MESH_PROFILE.serviceUuid, link => {
      const peer = createScriptedPeer(link, async ({ kind }) => {
        if (kind === 'hello') {
          await peer.sendPacket({
            kind: 'hello',
            version: 1,
            isRelay: false,
            nodeId: 7,
          });
          await peer.sendRecord(record.bytes);
        }
      });
    });
  }

  test('delivers the record that it holds', async () => {
    const receiver = await world.startApp(0);
    attachOfferOnlyNode(createSosAuthor().signSos());
    await world.advanceTime();

    expect(getIncoming(receiver)).toMatchObject([{ isVerified: true }]);
  });

  test('does not count as a phone nearby', async () => {
    const receiver = await world.startApp(0);
    attachOfferOnlyNode(createSosAuthor().signSos());
    await world.advanceTime();

    expect(receiver.core.mesh.store.getState().peerCount).toBe(0);
  });
});
