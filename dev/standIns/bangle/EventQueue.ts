import type { Scope } from '../../../src/services/app/Scope';

type Listener = (...eventArguments: never[]) => void;

/** Delivers events after the running code has returned, as Espruino does, until `scope` closes. */
export class EventQueue {
  private readonly listeners: { event: string; listener: Listener }[] = [];

  constructor(private readonly scope: Scope) {}

  addListener(event: string, listener: Listener): void {
    this.listeners.push({ event, listener });
  }

  emitEvent(event: string, ...eventArguments: unknown[]): void {
    for (const entry of this.listeners) {
      if (entry.event === event) {
        this.scope.setTimer(
          () => entry.listener(...(eventArguments as never[])),
          0,
        );
      }
    }
  }
}
