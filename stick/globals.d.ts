import type { EspruinoGlobals } from './espruino';

declare global {
  const NRF: EspruinoGlobals['NRF'];
  const Bangle: EspruinoGlobals['Bangle'];
  const g: EspruinoGlobals['g'];
  const E: EspruinoGlobals['E'];
  const BTN1: EspruinoGlobals['BTN1'];
  const require: EspruinoGlobals['require'];
  const setWatch: EspruinoGlobals['setWatch'];
  const setTimeout: EspruinoGlobals['setTimeout'];
  const clearTimeout: EspruinoGlobals['clearTimeout'];
  const getTime: EspruinoGlobals['getTime'];
  const setTime: EspruinoGlobals['setTime'];
}
