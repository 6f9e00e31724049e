import { BANGLE_ADDRESS } from '../../dev/standIns/bangle/bootBangle';
import { MESH_PROFILE } from '../../src/services/mesh/wire/protocol';
import {
  createScriptedPeer,
  getIncoming,
  getOutgoing,
  HOUR_MS,
  MINUTE_MS,
  moveApp,
} from '../support/meshWorld';
import {
  createPairedWorld,
  getStickState,
  OUT_OF_RANGE_METERS,
} from './support';

const LONGEST_NOTE = '🆘'.repeat(140);

async function createWorldWithSos() {
  const { world, owner, stick } = await createPairedWorld();
  owner.core.sos.setDetails({ type: 'trapped', note: LONGEST_NOTE });
  await stick.pressButton();
  return { world, owner, stick };
}

async function startPassingPhone(world) {
  const app = await world.startApp(30);
  await world.advanceTime(10_000);
  return app;
}

test('a passing phone receives the signed SOS and its note after the owner’s phone has died', async () => {
  const { world, owner, stick } = await createWorldWithSos();
  const { id } = getOutgoing(owner);
  await owner.application.stopServices();
  await world.advanceTime(58 * MINUTE_MS);

  expect(getIncoming(await startPassingPhone(world))).toMatchObject([
    {
      id,
      type: 'trapped',
      note: LONGEST_NOTE,
      isVerified: true,
      hasClockMismatch: false,
    },
  ]);
  expect(stick.getScreenText()).toContain('Passed to a nearby phone');
});

test('the stick also holds an SOS that was sent from the phone', async () => {
  const { world, owner } = await createPairedWorld();
  owner.core.sos.sendSos();
  await world.advanceTime();
  await owner.application.stopServices();

  expect(getIncoming(await startPassingPhone(world))).toHaveLength(1);
});

test('the stick holds an SOS that the restarted phone recovered from a neighbor', async () => {
  const { world, owner, stick } = await createWorldWithSos();
  await startPassingPhone(world);
  world.clock.setTime(world.clock.getTime() + 2 * HOUR_MS);
  await owner.restartApp();
  await world.advanceTime(MINUTE_MS);

  expect(stick.getScreenText()).toContain('SOS RECEIVED');
});

test('a rebooted stick still offers the SOS', async () => {
  const { world, owner, stick } = await createWorldWithSos();
  await owner.application.stopServices();
  stick.reboot();

  expect(getIncoming(await startPassingPhone(world))).toHaveLength(1);
});

test('a dropped fragment of the record is repaired by a repeat', async () => {
  const { world, owner, stick } = await createWorldWithSos();
  await owner.application.stopServices();
  let notificationCount = 0;
  stick.hardware.nrf.shouldDropNotification = () => ++notificationCount === 3;

  expect(getIncoming(await startPassingPhone(world))).toHaveLength(1);
});

test('the SOS is no longer offered after an hour', async () => {
  const { world, owner, stick } = await createWorldWithSos();
  await owner.application.stopServices();
  await world.advanceTime(HOUR_MS);

  expect(stick.getScreenText()).toContain('SOS EXPIRED');
  expect(getIncoming(await startPassingPhone(world))).toEqual([]);
});

test('an SOS of unknown age is not offered after a flat battery', async () => {
  const { world, owner, stick } = await createWorldWithSos();
  await owner.application.stopServices();
  stick.rechargeFromFlat();

  expect(getIncoming(await startPassingPhone(world))).toEqual([]);
});

test('a cancel removes the SOS from the stick', async () => {
  const { world, owner } = await createWorldWithSos();
  owner.core.sos.cancelSos();
  await world.advanceTime();
  await owner.application.stopServices();

  expect(getIncoming(await startPassingPhone(world))).toEqual([]);
});

test('a cancel made out of range reaches the stick on reconnecting', async () => {
  const { world, owner, stick } = await createWorldWithSos();
  moveApp(owner, OUT_OF_RANGE_METERS);
  owner.core.sos.cancelSos();
  await world.advanceTime();
  moveApp(owner, 0);
  await world.advanceTime(10_000);

  expect(stick.getScreenText()).toContain('READY');
});

test('the owner can connect while a phone that took the SOS stays in range', async () => {
  const { world, owner } = await createWorldWithSos();
  moveApp(owner, OUT_OF_RANGE_METERS);
  await world.startApp(30);
  await world.advanceTime();
  moveApp(owner, -30);
  await world.advanceTime();

  expect(getStickState(owner).connection).toBe('connected');
});

test('a silent device is disconnected, so the owner can connect', async () => {
  const { world, owner } = await createWorldWithSos();
  moveApp(owner, OUT_OF_RANGE_METERS);
  await world.advanceTime();
  createScriptedPeer(
    world
      .attachNode(10)
      .connectToDevice(BANGLE_ADDRESS, MESH_PROFILE.serviceUuid),
  );
  moveApp(owner, 0);
  await world.advanceTime(25_000);

  expect(getStickState(owner).connection).toBe('connected');
});

test('the stick never counts as a peer', async () => {
  const { world, owner, stick } = await createWorldWithSos();
  moveApp(owner, OUT_OF_RANGE_METERS);
  await world.advanceTime();
  // Without a pairing, the owner's phone meets the stick through the mesh only.
  await owner.core.stick.unpairStick();
  moveApp(owner, 0);
  await world.advanceTime();

  expect(getOutgoing(owner).peerCount).toBe(0);
  expect(stick.getScreenText()).not.toContain('Passed to a nearby phone');
});
