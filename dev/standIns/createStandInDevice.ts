import type { Device } from '../../src/device';
import { systemClock, type Clock } from '../../src/device/clock';
import type { BuildConfig } from '../../src/models/buildConfig';
import { createCompass } from './compass';
import { createBackgroundFetch } from './backgroundFetch';
import { cryptography } from './cryptography';
import { createDatabaseDriver, createFileSystem, type Disk } from './disk';
import { createForegroundService } from './foregroundService';
import { createGeolocation } from './geolocation';
import { createKeystore } from './keystore';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { createRadio, type RadioMediumAccess } from './radio';
import { RadioMedium } from './RadioMedium';
import type { SimulatedPhone } from './simulatedPhone';
import { createSpeechOutput } from './speechOutput';
import { createSpeechRecognition } from './speechRecognition';
import { createSystem } from './system';

/** dev/server answers for these hosts. */
export const DEV_CONFIG: BuildConfig = {
  packCatalogUrl: 'https://packs.holdfast.test/catalog.json',
  tiles: {
    url: 'https://tiles.holdfast.test/{z}/{x}/{y}.png',
    attribution: '© OpenStreetMap contributors',
  },
  overpassUrl: 'https://overpass.holdfast.test/api/interpreter',
};

export interface StandInOptions extends Pick<Device, 'bundledContent'> {
  phone: SimulatedPhone;
  disk: Disk;
  servicesUrl: string;
  clock?: Clock;
  /** Omitted where nothing renders, as in Node. */
  MapView?: Device['MapView'];
  diagnostics?: Device['diagnostics'];
  /** Defaults to the behavior of a build without a Firebase file. */
  crashReporter?: Device['crashReporter'];
  models?: BuildConfig['models'];
  modelRuntime?: Device['modelRuntime'];
  /** Phones that share a medium can reach each other. */
  radioMedium?: RadioMediumAccess;
}

export function createStandInDevice(options: StandInOptions): Device {
  const {
    phone,
    disk,
    servicesUrl,
    bundledContent,
    clock = systemClock,
    radioMedium = new RadioMedium(clock),
  } = options;
  const fileSystem = createFileSystem(phone, disk);
  return {
    config: { ...DEV_CONFIG, models: options.models },
    backgroundFetch: createBackgroundFetch(phone, clock),
    bundledContent,
    clock,
    compass: createCompass(phone),
    crashReporter: options.crashReporter ?? {
      setEnabled: async () => {},
      record: () => {},
    },
    cryptography,
    databaseDriver: createDatabaseDriver(phone, disk),
    diagnostics: options.diagnostics ?? {
      logError: error => console.error(error),
      subscribeToUncaughtErrors: () => () => {},
    },
    fileSystem,
    foregroundService: createForegroundService(phone),
    geolocation: createGeolocation(phone, clock),
    keystore: createKeystore(phone),
    MapView: options.MapView ?? (() => null),
    modelRuntime: options.modelRuntime ?? {
      loadModel: () =>
        Promise.reject(new Error('options.modelRuntime is not set')),
    },
    network: createNetwork(phone, servicesUrl, fileSystem),
    notifications: createNotifications(phone),
    permissions: createPermissions(phone),
    radio: createRadio(phone, radioMedium),
    speechOutput: createSpeechOutput(phone, clock),
    speechRecognition: createSpeechRecognition(phone),
    system: createSystem(phone),
  };
}
