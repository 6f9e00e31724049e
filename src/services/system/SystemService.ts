import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../device/subscription';
import type { Dependencies } from '../app/services';

export class SystemService {
  readonly store = createStore(() => ({ isForeground: false }));
  private wakeLockCount = 0;

  constructor(private readonly dependencies: Dependencies<'device' | 'scope'>) {
    const { device, scope } = dependencies;
    scope.addCleanup(
      device.system.subscribeToForeground(isForeground =>
        this.store.setState({ isForeground }),
      ),
    );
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
