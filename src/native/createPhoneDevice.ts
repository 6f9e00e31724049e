import Tts from '@iternio/react-native-tts';
import QuickCrypto from 'react-native-quick-crypto';
import type { Device } from '../device';
import { systemClock } from '../device/clock';
import { compass } from './compass';
import { createCryptography } from './cryptography';
import { databaseDriver } from './database';
import { fileSystem } from './fileSystem';
import { foregroundService } from './foregroundService';
import { geolocation } from './geolocation';
import { keystore } from './keystore';
import { network } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { radio } from './radio';
import { createSpeechOutput } from './speechOutput';
import { system } from './system';

export function createPhoneDevice(
  buildOutput: Pick<Device, 'config' | 'bundledContent'>,
): Device {
  return {
    ...buildOutput,
    clock: systemClock,
    compass,
    cryptography: createCryptography(QuickCrypto),
    databaseDriver,
    fileSystem,
    foregroundService,
    geolocation,
    keystore,
    network,
    notifications,
    permissions,
    radio,
    speechOutput: createSpeechOutput(Tts, system.platform),
    system,
  };
}
