import { noop, omit } from 'es-toolkit';
import type { CancelTimer, Clock } from '../../../src/device/clock';
import type { Scope } from '../../../src/services/app/Scope';
import type { EspruinoGlobals, EspruinoModules } from '../../../stick/espruino';
import { cryptography } from '../cryptography';
import { createGraphics } from './createGraphics';
import type { SimulatedBangle } from './simulatedBangle';

function createModules(bangle: SimulatedBangle): EspruinoModules {
  return {
    Storage: {
      readJSON(name) {
        const content = bangle.getState().files[name];
        return content === undefined ? undefined : JSON.parse(content);
      },
      writeJSON: (name, value) =>
        bangle.setState(({ files }) => ({
          files: { ...files, [name]: JSON.stringify(value) },
        })),
      erase: name =>
        bangle.setState(({ files }) => ({ files: omit(files, [name]) })),
      compact: noop,
    },
    crypto: {
      SHA256: message =>
        Uint8Array.from(cryptography.computeSha256(message)).buffer,
    },
  };
}

/** The globals other than those of the radio and the inputs. Timers end when `scope` closes. */
export function createEspruinoGlobals(
  bangle: SimulatedBangle,
  clock: Clock,
  scope: Scope,
): Omit<EspruinoGlobals, 'NRF' | 'Bangle' | 'BTN1' | 'setWatch'> {
  const modules = createModules(bangle);
  const timers = new Map<number, CancelTimer>();
  let lastTimerId = 0;
  return {
    g: createGraphics(bangle),
    E: {
      getBattery: () => bangle.getState().batteryPercent,
      hwRand: () =>
        new DataView(cryptography.getRandomBytes(4).buffer).getInt32(0),
      kickWatchdog: noop,
    },
    require: name => modules[name],
    getTime: () => (clock.getTime() + bangle.getState().clockOffsetMs) / 1000,
    setTime: timeSeconds =>
      bangle.setState({ clockOffsetMs: timeSeconds * 1000 - clock.getTime() }),
    setTimeout(callback, delayMs) {
      lastTimerId += 1;
      const timerId = lastTimerId;
      const runCallback = () => {
        timers.delete(timerId);
        callback();
      };
      timers.set(timerId, scope.setTimer(runCallback, delayMs));
      return timerId;
    },
    clearTimeout(timerId) {
      timers.get(timerId)?.();
      timers.delete(timerId);
    },
  };
}
