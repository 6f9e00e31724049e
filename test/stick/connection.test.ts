import { MINUTE_MS, moveApp } from '../support/meshWorld';
import {
  createPairedWorld,
  getStickState,
  OUT_OF_RANGE_METERS,
  PROFILE,
} from './support';

test('pairing pushes the profile', async () => {
  const { stick } = await createPairedWorld();

  expect(stick.getScreenText()).toContain(
    'BLOOD TYPE: O negative\nALLERGIES: Penicillin\nMEDICATIONS: Warfarin 5 mg\nCONTACT: José 410 555 0100',
  );
});

test('an edit is pushed at once', async () => {
  const { world, owner, stick } = await createPairedWorld();
  await owner.core.profile.saveProfile({ ...PROFILE, allergies: 'Latex' });
  await world.advanceTime();

  expect(stick.getScreenText()).toContain('ALLERGIES: Latex');
  expect(getStickState(owner).stick.isProfileOutdated).toBe(false);
});

test('an edit made out of range is pushed on reconnecting', async () => {
  const { world, owner, stick } = await createPairedWorld();
  moveApp(owner, OUT_OF_RANGE_METERS);
  await owner.core.profile.saveProfile({ ...PROFILE, allergies: 'Latex' });
  await world.advanceTime(5 * MINUTE_MS);
  expect(getStickState(owner).stick.isProfileOutdated).toBe(true);

  moveApp(owner, 0);
  await world.advanceTime();
  expect(stick.getScreenText()).toContain('ALLERGIES: Latex');
});

test('an interrupted push leaves the previous profile whole', async () => {
  const { world, owner, stick } = await createPairedWorld();
  await owner.core.profile.saveProfile({
    ...PROFILE,
    allergies: 'Latex '.repeat(80),
  });
  await world.advanceTime(75);
  moveApp(owner, OUT_OF_RANGE_METERS);
  await world.advanceTime();

  expect(stick.getScreenText()).toContain('ALLERGIES: Penicillin');
});

test('More shows the next page', async () => {
  const { world, owner, stick } = await createPairedWorld();
  await owner.core.profile.saveProfile({
    ...PROFILE,
    medications: 'Warfarin 5 mg, '.repeat(6),
  });
  await world.advanceTime();
  await stick.tapText('More 1/2');

  expect(stick.getScreenText()).toContain('CONTACT: José');
});

test('the profile survives a dead phone and a flat stick', async () => {
  const { owner, stick } = await createPairedWorld();
  await owner.application.stopServices();
  stick.rechargeFromFlat();

  expect(stick.getScreenText()).toContain('ALLERGIES: Penicillin');
});

test('reconnection attempts back off to 30 s', async () => {
  const { world, owner } = await createPairedWorld();
  const attemptTimes = [];
  owner.device.radio.connectToDevice = async () => {
    attemptTimes.push(world.clock.getMonotonicTime());
    throw new Error('Connection timed out');
  };
  moveApp(owner, OUT_OF_RANGE_METERS);
  await world.advanceTime(100_000);

  const delaysMs = attemptTimes
    .slice(1)
    .map((time, index) => time - attemptTimes[index]);
  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('the stick reconnects when Bluetooth is turned on again', async () => {
  const { world, owner } = await createPairedWorld();
  owner.phone.setState({ isBluetoothOn: false });
  await world.advanceTime();
  expect(getStickState(owner).connection).toBe('disconnected');

  owner.phone.setState({ isBluetoothOn: true });
  await world.advanceTime();
  expect(getStickState(owner).connection).toBe('connected');
});

test('the heartbeat updates the battery level', async () => {
  const { world, owner, stick } = await createPairedWorld();
  stick.bangle.setState({ batteryPercent: 12 });
  await world.advanceTime(MINUTE_MS);

  expect(getStickState(owner).stick.battery).toBe(12);
});

test('the stick closes a link on which its status goes unanswered', async () => {
  const { world, stick } = await createPairedWorld();
  stick.hardware.nrf.shouldDropNotification = () => true;
  await world.advanceTime(75_000);

  expect(stick.getScreenText()).toContain('NO PHONE');
});

test('a paired stick keeps the foreground service running without the background relay', async () => {
  const { world, owner } = await createPairedWorld();
  await owner.core.settings.updateSettings({ isBackgroundRelayEnabled: false });
  await world.advanceTime();

  expect(owner.phone.getState().foregroundService.title).toBe(
    'Listening for your stick',
  );
});
