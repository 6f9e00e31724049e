import type { Device } from '../device';
import { convertToBytes, convertToString } from '../utils/bytes';
import { StorageError } from './StorageError';

const KEY_NAMES = ['databaseKey', 'fileKey', 'signingKey'] as const;
const KEY_LENGTH = 32;

type KeyName = (typeof KEY_NAMES)[number];
export type Keys = Record<KeyName, Uint8Array>;

function throwKeystoreUnavailable(error: unknown): never {
  throw new StorageError(
    'keystoreUnavailable',
    `Keystore access failed: ${error}`,
  );
}

export function deleteKeys({ keystore }: Device): Promise<void> {
  return keystore.deleteAllSecrets().catch(throwKeystoreUnavailable);
}

/** Call it only when no database exists. */
export async function generateKeys({
  keystore,
  cryptography,
}: Device): Promise<void> {
  for (const name of KEY_NAMES) {
    const keyHex = convertToString(
      cryptography.getRandomBytes(KEY_LENGTH),
      'hex',
    );
    await keystore.writeSecret(name, keyHex).catch(throwKeystoreUnavailable);
  }
}

async function readKey(
  { keystore }: Device,
  name: KeyName,
): Promise<Uint8Array> {
  const keyHex = await keystore
    .readSecret(name)
    .catch(throwKeystoreUnavailable);
  const key = convertToBytes(keyHex ?? '', 'hex');
  if (key.length !== KEY_LENGTH) {
    throw new StorageError(
      'keyMissing',
      `${name} has ${key.length} bytes, expected ${KEY_LENGTH}`,
    );
  }
  return key;
}

export async function readKeys(device: Device): Promise<Keys> {
  const [databaseKey, fileKey, signingKey] = await Promise.all([
    readKey(device, 'databaseKey'),
    readKey(device, 'fileKey'),
    readKey(device, 'signingKey'),
  ]);
  return { databaseKey, fileKey, signingKey };
}
