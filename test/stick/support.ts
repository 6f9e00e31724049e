import { once } from 'es-toolkit';
import {
  BANGLE_ADDRESS,
  bootBangle,
} from '../../dev/standIns/bangle/bootBangle';
import { createSimulatedBangle } from '../../dev/standIns/bangle/simulatedBangle';
import { buildFirmware } from '../../tools/stick/buildFirmware';
import { createMeshWorld, getPosition } from '../support/meshWorld';

export const OUT_OF_RANGE_METERS = 500;
export const ADVERTISEMENT = {
  deviceId: BANGLE_ADDRESS,
  name: 'Bangle.js 7e2b',
  rssi: -50,
};
export const PROFILE = {
  bloodType: 'O-',
  allergies: 'Penicillin',
  medications: 'Warfarin 5 mg',
  contactText: 'José 410 555 0100',
};

const getFirmware = once(buildFirmware);

export const getStickState = app => app.core.stick.store.getState();
export const getPairingFailure = app =>
  app.services.stickPairing.store.getState().failure;

/** Boots the built firmware at the origin of `world`. */
export async function startStick(world) {
  const bangle = createSimulatedBangle();
  const bootOptions = {
    ...world,
    bangle,
    firmware: await getFirmware(),
    getPosition: () => getPosition(0),
  };
  const stick = {
    bangle,
    hardware: bootBangle(bootOptions),
    getScreenText: () =>
      bangle
        .getState()
        .screen.texts.map(({ text }) => text)
        .join('\n'),
    async pressButton() {
      stick.hardware.inputs.pressButton();
      await world.advanceTime();
    },
    async tapText(label) {
      const { x, y } = bangle
        .getState()
        .screen.texts.find(({ text }) => text === label);
      if (bangle.getState().isLocked) {
        stick.hardware.inputs.touchScreen(x, y);
      }
      stick.hardware.inputs.touchScreen(x, y);
      await world.advanceTime();
    },
    reboot() {
      stick.hardware.powerOff();
      stick.hardware = bootBangle(bootOptions);
    },
    /** The clock restarts at 1970. */
    rechargeFromFlat() {
      bangle.setState({ clockOffsetMs: -world.clock.getTime() });
      stick.reboot();
    },
  };
  return stick;
}

export async function startPairing(world, app) {
  app.services.stickPairing.pairStick(ADVERTISEMENT);
  await world.advanceTime();
}

export async function createUnpairedWorld() {
  const world = createMeshWorld();
  const owner = await world.startApp(0);
  await owner.core.profile.saveProfile(PROFILE);
  return { world, owner, stick: await startStick(world) };
}

export async function createPairedWorld() {
  const { world, owner, stick } = await createUnpairedWorld();
  await startPairing(world, owner);
  await stick.tapText('Pair');
  return { world, owner, stick };
}

/** Advances the virtual clock so that `promise` can settle. */
export async function waitForResult(world, promise) {
  const [result] = await Promise.all([promise, world.advanceTime()]);
  return result;
}
