import { MINUTE_MS, moveApp } from '../support/meshWorld';
import { GRANTED_PERMISSIONS } from '../support/startTestApp';
import {
  createPairedWorld,
  createUnpairedWorld,
  getStickState,
  OUT_OF_RANGE_METERS,
  startPairing,
} from '../stick/support';

async function pairWithPermissions(overrides) {
  const { world, owner, stick } = await createUnpairedWorld();
  owner.phone.setState({
    permissions: { ...GRANTED_PERMISSIONS, ...overrides },
  });
  const restartedOwner = await owner.restartApp();
  await startPairing(world, restartedOwner);
  await stick.tapText('Pair');
  return restartedOwner.phone.getState().permissions;
}

async function createWorldOutOfRange() {
  const { world, owner } = await createPairedWorld();
  const connectSpy = jest.spyOn(owner.device.radio, 'connectToDevice');
  moveApp(owner, OUT_OF_RANGE_METERS);
  await world.advanceTime(MINUTE_MS);
  const signals = connectSpy.mock.calls.map(([, , signal]) => signal);
  return { world, owner, signals };
}

test('pairing requests background location', async () => {
  const permissions = await pairWithPermissions({
    backgroundLocation: 'denied',
  });

  expect(permissions.backgroundLocation).toBe('granted');
});

test('pairing does not prompt after location was skipped', async () => {
  const permissions = await pairWithPermissions({
    location: 'denied',
    backgroundLocation: 'denied',
  });

  expect(permissions.backgroundLocation).toBe('denied');
});

test('one connection stays pending while the stick is out of range', async () => {
  const { signals } = await createWorldOutOfRange();

  expect(signals.map(signal => signal.aborted)).toEqual([false]);
});

test.each([
  ['unpairing', owner => owner.core.stick.unpairStick()],
  ['stopping the services', owner => owner.application.stopServices()],
  [
    'disabling Bluetooth',
    owner => owner.phone.setState({ isBluetoothOn: false }),
  ],
])('%s aborts the pending connection', async (_name, runAction) => {
  const { owner, signals } = await createWorldOutOfRange();
  await runAction(owner);

  expect(signals[0].aborted).toBe(true);
});

test('a stick that is out of range at launch is shown as disconnected', async () => {
  const { world, owner } = await createWorldOutOfRange();
  const restartedOwner = await owner.restartApp();
  await world.advanceTime(10_000);

  expect(getStickState(restartedOwner).connection).toBe('disconnected');
});
