import { noop } from 'es-toolkit';
import type { CancelTimer } from '../../../src/device/clock';
import { SCREEN_SIZE } from '../../../src/models/stickScreen';
import type { Scope } from '../../../src/services/app/Scope';
import type { EspruinoGlobals } from '../../../stick/espruino';
import { EventQueue } from './EventQueue';
import type { SimulatedBangle } from './simulatedBangle';

/** The button, the touchscreen and the lock that gates both. */
export class StandInInputs {
  private readonly events: EventQueue;
  private lockTimeoutMs = 0;
  private cancelLock: CancelTimer | null = null;

  constructor(
    private readonly bangle: SimulatedBangle,
    private readonly scope: Scope,
  ) {
    this.events = new EventQueue(scope);
    bangle.setState({ isLocked: true });
  }

  createGlobals(): Pick<EspruinoGlobals, 'Bangle' | 'BTN1' | 'setWatch'> {
    return {
      BTN1: { read: () => false },
      setWatch: listener => this.events.addListener('button', listener),
      Bangle: {
        on: (event, listener) => this.events.addListener(event, listener),
        setOptions: ({ lockTimeout }) => {
          this.lockTimeoutMs = lockTimeout;
        },
        setLocked: isLocked => this.setLocked(isLocked, 'js'),
        setBacklight: noop,
        buzz: () =>
          this.bangle.setState(({ buzzCount }) => ({
            buzzCount: buzzCount + 1,
          })),
      },
    };
  }

  /** As on the watch, a press that unlocks it does not reach `setWatch`. */
  pressButton(): void {
    if (!this.bangle.getState().isLocked) {
      this.events.emitEvent('button');
    }
    this.setLocked(false, 'button');
  }

  /** The accelerometer unlocks the watch on a tap, which then does not count as a touch. */
  touchScreen(x: number, y: number): void {
    if (!this.bangle.getState().isLocked) {
      this.events.emitEvent('touch', x < SCREEN_SIZE / 2 ? 1 : 2, { x, y });
    }
    this.setLocked(false, 'tap');
  }

  private setLocked(isLocked: boolean, reason: string): void {
    this.cancelLock?.();
    if (!isLocked) {
      this.cancelLock = this.scope.setTimer(
        () => this.setLocked(true, 'timeout'),
        this.lockTimeoutMs,
      );
    }
    if (isLocked !== this.bangle.getState().isLocked) {
      this.bangle.setState({ isLocked });
      this.events.emitEvent('lock', isLocked, reason);
    }
  }
}
