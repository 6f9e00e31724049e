import Tts from '@iternio/react-native-tts';
import QuickCrypto from 'react-native-quick-crypto';
import type { Device } from '../device';
import { systemClock } from '../device/clock';
import { createCryptography } from './cryptography';
import { databaseDriver } from './database';
import { fileSystem } from './fileSystem';
import { geolocation } from './geolocation';
import { keystore } from './keystore';
import { network } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { createSpeechOutput } from './speechOutput';
import { system } from './system';

export function createPhoneDevice(
  buildOutput: Pick<Device, 'config' | 'bundledContent'>,
): Device {
  return {
    ...buildOutput,
    clock: systemClock,
    cryptography: createCryptography(QuickCrypto),
    databaseDriver,
    fileSystem,
    geolocation,
    keystore,
    network,
    notifications,
    permissions,
    speechOutput: createSpeechOutput(Tts, system.platform),
    system,
  };
}
