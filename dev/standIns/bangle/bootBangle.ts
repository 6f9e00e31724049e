import type { Clock } from '../../../src/device/clock';
import type { Coordinates } from '../../../src/models/location';
import { Scope } from '../../../src/services/app/Scope';
import type { EspruinoGlobals } from '../../../stick/espruino';
import type { RadioMediumAccess } from '../radio';
import { createEspruinoGlobals } from './createEspruinoGlobals';
import { BLANK_SCREEN, type SimulatedBangle } from './simulatedBangle';
import { StandInInputs } from './StandInInputs';
import { StandInNrf } from './StandInNrf';

export const BANGLE_ADDRESS = 'f3:5c:9a:41:7e:2b';

interface BootOptions {
  /** The built file, exactly as it is uploaded to a watch. */
  firmware: string;
  bangle: SimulatedBangle;
  clock: Clock;
  radioMedium: RadioMediumAccess;
  getPosition(): Coordinates;
}

export interface RunningBangle {
  inputs: StandInInputs;
  nrf: StandInNrf;
  powerOff(): void;
}

/** Runs `firmware` against stand-ins for Espruino's globals. */
export function bootBangle({
  firmware,
  bangle,
  clock,
  radioMedium,
  getPosition,
}: BootOptions): RunningBangle {
  const scope = new Scope(clock, error => console.error(error));
  const node = radioMedium.attachNode({
    deviceId: BANGLE_ADDRESS,
    name: 'Bangle.js 7e2b',
    maxValueLength: 128,
    getPosition,
  });
  const nrf = new StandInNrf(bangle, node, scope);
  const inputs = new StandInInputs(bangle, scope);
  const globals: EspruinoGlobals = {
    ...createEspruinoGlobals(bangle, clock, scope),
    ...inputs.createGlobals(),
    NRF: nrf,
  };
  // eslint-disable-next-line no-new-func -- The firmware is a script that reads globals.
  const runFirmware = new Function(...Object.keys(globals), firmware);
  runFirmware(...Object.values(globals));
  return {
    inputs,
    nrf,
    powerOff() {
      scope.close();
      node.detach();
      bangle.setState({ screen: BLANK_SCREEN });
    },
  };
}
