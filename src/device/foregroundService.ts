export interface ForegroundServiceOptions {
  title: string;
  body: string;
  /** Allows fixes while the phone is locked. Requires the location permission. */
  usesLocation: boolean;
  /** Otherwise timers pause whenever the CPU of a locked phone is suspended. */
  keepsCpuAwake: boolean;
}

/** Keeps the Android process and its timers running. Does nothing on iOS. */
export interface ForegroundService {
  /** Starts or updates the service. Android refuses a start from the background. */
  startService(options: ForegroundServiceOptions): Promise<void>;
  stopService(): Promise<void>;
}
