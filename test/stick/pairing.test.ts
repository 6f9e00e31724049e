import { MINUTE_MS, moveApp } from '../support/meshWorld';
import {
  ADVERTISEMENT,
  createPairedWorld,
  createUnpairedWorld,
  getPairingFailure,
  getStickState,
  OUT_OF_RANGE_METERS,
  startPairing,
  waitForResult,
} from './support';

test('discovery lists a stick in range', async () => {
  const { world, owner } = await createUnpairedWorld();
  owner.core.stick.scanner.startDiscovery();
  await world.advanceTime();

  expect(owner.core.stick.scanner.store.getState().candidates).toMatchObject([
    ADVERTISEMENT,
  ]);
});

test('discovery removes a stick that has left', async () => {
  const { world, owner } = await createUnpairedWorld();
  owner.core.stick.scanner.startDiscovery();
  await world.advanceTime();
  moveApp(owner, OUT_OF_RANGE_METERS);
  await world.advanceTime(11_000);

  expect(owner.core.stick.scanner.store.getState().candidates).toEqual([]);
});

test('nothing is stored on either side before the wearer confirms', async () => {
  const { world, owner, stick } = await createUnpairedWorld();
  await startPairing(world, owner);

  expect(stick.getScreenText()).toContain('Pair with this phone?');
  expect(stick.bangle.getState().files).toEqual({});
  expect(getStickState(owner).stick).toBeNull();
});

test('a confirmed pairing reports battery, firmware and signal', async () => {
  const { owner } = await createPairedWorld();

  expect(getStickState(owner)).toMatchObject({
    connection: 'connected',
    stick: {
      name: 'Bangle.js 7e2b',
      battery: 86,
      firmware: '1.0.0',
      rssi: -50,
    },
  });
});

test('a pairing declined on the stick fails as declined', async () => {
  const { world, owner, stick } = await createUnpairedWorld();
  await startPairing(world, owner);
  await stick.tapText('No');

  expect(getPairingFailure(owner)).toBe('declined');
  expect(stick.getScreenText()).toContain('NOT PAIRED');
});

test('an unanswered pairing times out', async () => {
  const { world, owner } = await createUnpairedWorld();
  await startPairing(world, owner);
  await world.advanceTime(2 * MINUTE_MS);

  expect(getPairingFailure(owner)).toBe('unreachable');
});

test('canceling on the phone removes the question from the stick', async () => {
  const { world, owner, stick } = await createUnpairedWorld();
  await startPairing(world, owner);
  owner.services.stickPairing.cancelPairing();
  await world.advanceTime();

  expect(stick.getScreenText()).toContain('NOT PAIRED');
  expect(getPairingFailure(owner)).toBeNull();
});

test('a renamed stick reconnects under its name after an app restart', async () => {
  const { world, owner } = await createPairedWorld();
  await owner.core.stick.renameStick('  Left   wrist ');
  const restartedOwner = await owner.restartApp();
  await world.advanceTime();

  expect(getStickState(restartedOwner)).toMatchObject({
    connection: 'connected',
    stick: { name: 'Left wrist' },
  });
});

test('unpairing erases the files and bonds of a connected stick', async () => {
  const { world, owner, stick } = await createPairedWorld();

  expect(await waitForResult(world, owner.core.stick.unpairStick())).toBe(true);
  expect(stick.bangle.getState().files).toEqual({});
  expect(stick.bangle.getState().bonds).toEqual([]);
  expect(stick.getScreenText()).not.toContain('Penicillin');
});

test('unpairing reports a stick that is out of range, and forgets it', async () => {
  const { world, owner } = await createPairedWorld();
  moveApp(owner, OUT_OF_RANGE_METERS);

  expect(await waitForResult(world, owner.core.stick.unpairStick())).toBe(
    false,
  );
  expect(getStickState(await owner.restartApp()).stick).toBeNull();
});

test('unpairing reports a connected stick that does not answer', async () => {
  const { world, owner, stick } = await createPairedWorld();
  stick.hardware.nrf.shouldDropNotification = () => true;

  expect(await waitForResult(world, owner.core.stick.unpairStick())).toBe(
    false,
  );
});

test('an unpaired stick pairs with another phone', async () => {
  const { world, owner, stick } = await createPairedWorld();
  await waitForResult(world, owner.core.stick.unpairStick());
  const nextOwner = await world.startApp(5);
  await startPairing(world, nextOwner);
  await stick.tapText('Pair');

  expect(getStickState(nextOwner).connection).toBe('connected');
  expect(stick.getScreenText()).toContain('No medical profile');
});

test('a stick erased on its own screen is reported as unrecognized', async () => {
  const { owner, stick } = await createPairedWorld();
  await stick.tapText('READY');
  await stick.tapText('Erase');
  await stick.tapText('Yes, erase');

  expect(stick.bangle.getState().files).toEqual({});
  expect(getStickState(owner).connection).toBe('unrecognized');
});
