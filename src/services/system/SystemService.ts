import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../device/subscription';
import type { Destination } from '../../models/destination';
import type { Dependencies } from '../app/services';

export interface SystemState {
  isForeground: boolean;
  /** The navigator shows it and then clears it. */
  pendingDestination: Destination | null;
}

export class SystemService {
  readonly store = createStore<SystemState>(() => ({
    isForeground: false,
    pendingDestination: null,
  }));
  private wakeLockCount = 0;

  constructor(private readonly dependencies: Dependencies<'device' | 'scope'>) {
    const { device, scope } = dependencies;
    scope.addCleanup(
      device.system.subscribeToForeground(isForeground =>
        this.store.setState({ isForeground }),
      ),
    );
    scope.addCleanup(
      device.notifications.subscribeToPresses(destination =>
        this.setPendingDestination(destination),
      ),
    );
  }

  setPendingDestination(pendingDestination: Destination | null): void {
    this.store.setState({ pendingDestination });
  }

  /** Keeps the screen on until every holder has called its returned function. */
  acquireWakeLock(): Unsubscribe {
    this.changeWakeLockCount(1);
    return () => this.changeWakeLockCount(-1);
  }

  private changeWakeLockCount(delta: number): void {
    this.wakeLockCount += delta;
    this.dependencies.device.system.setKeepAwake(this.wakeLockCount > 0);
  }
}
