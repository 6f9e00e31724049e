import type { BuildConfig } from '../models/buildConfig';
import type { BackgroundFetch } from './backgroundFetch';
import type { BundledContent } from './bundledContent';
import type { Clock } from './clock';
import type { Compass } from './compass';
import type { CrashReporter } from './crashReporter';
import type { Cryptography } from './cryptography';
import type { DatabaseDriver } from './database';
import type { Diagnostics } from './diagnostics';
import type { FileSystem } from './fileSystem';
import type { ForegroundService } from './foregroundService';
import type { Geolocation } from './geolocation';
import type { Keystore } from './keystore';
import type { MapView } from './mapView';
import type { ModelRuntime } from './modelRuntime';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { Radio } from './radio';
import type { SpeechOutput } from './speechOutput';
import type { SpeechRecognition } from './speechRecognition';
import type { System } from './system';

/** Everything the app needs from its host. The entry point injects it. */
export interface Device {
  config: BuildConfig;
  backgroundFetch: BackgroundFetch;
  bundledContent: BundledContent;
  clock: Clock;
  compass: Compass;
  crashReporter: CrashReporter;
  cryptography: Cryptography;
  databaseDriver: DatabaseDriver;
  diagnostics: Diagnostics;
  fileSystem: FileSystem;
  foregroundService: ForegroundService;
  geolocation: Geolocation;
  keystore: Keystore;
  MapView: MapView;
  modelRuntime: ModelRuntime;
  network: Network;
  notifications: Notifications;
  permissions: Permissions;
  radio: Radio;
  speechOutput: SpeechOutput;
  speechRecognition: SpeechRecognition;
  system: System;
}
