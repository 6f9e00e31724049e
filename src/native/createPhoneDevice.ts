import Tts from '@iternio/react-native-tts';
import Voice from '@react-native-voice/voice';
import { initLlama } from 'llama.rn';
import { NativeModules } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import QuickCrypto from 'react-native-quick-crypto';
import { TileMapView } from '../components/map/tileView/TileMapView';
import type { Device } from '../device';
import { getMapVendor } from '../models/mapVendor';
import { createClock } from './clock';
import { compass } from './compass';
import { createBackgroundFetch } from './backgroundFetch';
import { crashReporter } from './crashReporter';
import { createCryptography } from './cryptography';
import { databaseDriver } from './database';
import { diagnostics } from './diagnostics';
import { fileSystem } from './fileSystem';
import { foregroundService } from './foregroundService';
import { geolocation } from './geolocation';
import { keystore } from './keystore';
import { NativeMapView } from './NativeMapView';
import { createModelRuntime } from './modelRuntime';
import { network } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { radio } from './radio';
import NativeDeviceClock from './specs/NativeDeviceClock';
import { createSpeechOutput } from './speechOutput';
import { createSpeechRecognition } from './speechRecognition';
import { system } from './system';

export function createPhoneDevice(
  buildOutput: Pick<Device, 'config' | 'bundledContent'>,
): Device {
  return {
    ...buildOutput,
    backgroundFetch: createBackgroundFetch(BackgroundFetch, system),
    clock: createClock(NativeDeviceClock),
    compass,
    crashReporter,
    cryptography: createCryptography(QuickCrypto),
    databaseDriver,
    diagnostics,
    fileSystem,
    foregroundService,
    geolocation,
    keystore,
    MapView: getMapVendor(system.platform, buildOutput.config)
      ? NativeMapView
      : TileMapView,
    modelRuntime: createModelRuntime((path, options) =>
      initLlama({ ...options, model: fileSystem.getAbsolutePath(path) }),
    ),
    network,
    notifications,
    permissions,
    radio,
    speechOutput: createSpeechOutput(Tts, system.platform),
    speechRecognition: createSpeechRecognition(
      Voice,
      NativeModules.Voice,
      system.platform,
    ),
    system,
  };
}
