import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** React Native's `performance.now` and its Android timers stop while the CPU is suspended. */
export interface Spec extends TurboModule {
  /** Milliseconds since boot, including the time that the CPU was suspended. */
  getElapsedTime(): number;

  /** Acquires or releases one partial wake lock on Android. Does nothing on iOS. */
  setCpuAwake(isAwake: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DeviceClock');
