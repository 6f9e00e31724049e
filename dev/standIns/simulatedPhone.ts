import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ForegroundServiceOptions } from '../../src/device/foregroundService';
import type { LocalNotification } from '../../src/device/notifications';
import type { Coordinates } from '../../src/models/location';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/models/permission';

const MAX_ACTIVITY_ENTRIES = 2000;

/** Patterson Park, Baltimore: the center of the sample map data. */
export const DEFAULT_POSITION: Coordinates = { lat: 39.2885, lon: -76.579 };

export interface ActivityEntry {
  sequence: number;
  /** For example "Dialled" or "Requested". */
  kind: string;
  detail: string;
}

/** A phone's hardware and surroundings. The workbench and tests write it; stand-ins read it. */
export interface PhoneState {
  isAirplaneMode: boolean;
  networkSpeed: 'fast' | 'slow' | 'stalled';
  position: Coordinates;
  hasGpsSignal: boolean;
  /** Clockwise from magnetic north; null on a phone without a compass. */
  headingDegrees: number | null;
  isBluetoothOn: boolean;
  bluetoothIdentityKey: string;
  isBluetoothPromptOpen: boolean;
  foregroundService: ForegroundServiceOptions | null;
  regionCode: string | null;
  languageTags: string[];
  /** The system text size as a multiplier. The app reads it at launch. */
  fontScale: number;
  permissions: Record<PermissionName, PermissionStatus>;
  isForeground: boolean;
  /** Increase it to run a background fetch. */
  backgroundFetchCount: number;
  /** Increase it to throw an uncaught error in the app. */
  uncaughtErrorCount: number;
  isHomeCrashing: boolean;
  isKeepAwake: boolean;
  hapticCount: number;
  hasOfflineVoice: boolean;
  hasOfflineRecognition: boolean;
  /** What the microphone hears while it is open. */
  spokenText: string;
  isMicrophoneOpen: boolean;
  isKeystoreLocked: boolean;
  secrets: Record<string, string>;
  freeBytes: number;
  notifications: LocalNotification[];
  /** Set it to press a notification. */
  pressedNotification: LocalNotification | null;
  activity: ActivityEntry[];
}

export type SimulatedPhone = StoreApi<PhoneState>;

export function createSimulatedPhone(
  overrides: Partial<PhoneState> = {},
): SimulatedPhone {
  return createStore<PhoneState>(() => ({
    isAirplaneMode: false,
    networkSpeed: 'fast',
    position: DEFAULT_POSITION,
    hasGpsSignal: true,
    headingDegrees: 0,
    isBluetoothOn: true,
    bluetoothIdentityKey: Math.random().toString(16).slice(2),
    isBluetoothPromptOpen: false,
    foregroundService: null,
    regionCode: 'US',
    languageTags: ['en-US'],
    fontScale: 1,
    permissions: {
      location: 'denied',
      backgroundLocation: 'denied',
      bluetooth: 'denied',
      notifications: 'denied',
      microphone: 'denied',
    },
    isForeground: true,
    backgroundFetchCount: 0,
    uncaughtErrorCount: 0,
    isHomeCrashing: false,
    isKeepAwake: false,
    hapticCount: 0,
    hasOfflineVoice: true,
    hasOfflineRecognition: true,
    spokenText: 'someone is choking',
    isMicrophoneOpen: false,
    isKeystoreLocked: false,
    secrets: {},
    freeBytes: 20e9,
    notifications: [],
    pressedNotification: null,
    activity: [],
    ...overrides,
  }));
}

export function recordActivity(
  phone: SimulatedPhone,
  kind: string,
  detail: string,
): void {
  phone.setState(({ activity }) => ({
    activity: [
      ...activity.slice(1 - MAX_ACTIVITY_ENTRIES),
      { sequence: (activity.at(-1)?.sequence ?? 0) + 1, kind, detail },
    ],
  }));
}
