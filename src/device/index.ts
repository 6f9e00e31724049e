import type { BuildConfig } from '../models/buildConfig';
import type { BundledContent } from './bundledContent';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { DatabaseDriver } from './database';
import type { FileSystem } from './fileSystem';
import type { Geolocation } from './geolocation';
import type { Keystore } from './keystore';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { SpeechOutput } from './speechOutput';
import type { System } from './system';

/** Everything the app needs from its host. The entry point injects it. */
export interface Device {
  config: BuildConfig;
  bundledContent: BundledContent;
  clock: Clock;
  cryptography: Cryptography;
  databaseDriver: DatabaseDriver;
  fileSystem: FileSystem;
  geolocation: Geolocation;
  keystore: Keystore;
  network: Network;
  notifications: Notifications;
  permissions: Permissions;
  speechOutput: SpeechOutput;
  system: System;
}
