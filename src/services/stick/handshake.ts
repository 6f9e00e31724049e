import type { Device } from '../../device';
import type { StickChannel } from './StickChannel';
import { StickError } from './StickError';
import { areBytesEqual, computeProof, type ProofInputs } from './wire/proof';
import {
  KEY_LENGTH,
  NONCE_LENGTH,
  STICK_PROTOCOL_VERSION,
} from './wire/protocol';

// Includes typing the passkey in the system's dialog, which blocks the first write.
const PAIRING_TIMEOUT_MS = 90_000;

async function requestChallenge(
  device: Device,
  channel: StickChannel,
  timeoutMs?: number,
) {
  const phoneNonce = Array.from(
    device.cryptography.getRandomBytes(NONCE_LENGTH),
  );
  const challenge = await channel.sendRequest(
    { kind: 'hello', version: STICK_PROTOCOL_VERSION, nonce: phoneNonce },
    timeoutMs,
  );
  if (
    challenge.kind !== 'challenge' ||
    challenge.version !== STICK_PROTOCOL_VERSION
  ) {
    throw new StickError(
      'incompatible',
      `Expected a challenge of protocol version ${STICK_PROTOCOL_VERSION}`,
    );
  }
  return { phoneNonce, challenge };
}

/** Resolves once the wearer has confirmed on the stick, which stores the key on authentication. */
export async function requestPairing(
  device: Device,
  channel: StickChannel,
): Promise<{ key: number[]; firmware: string }> {
  const { challenge } = await requestChallenge(
    device,
    channel,
    PAIRING_TIMEOUT_MS,
  );
  if (challenge.proof.length > 0) {
    throw new StickError('alreadyPaired', 'The stick holds another key');
  }
  const key = Array.from(device.cryptography.getRandomBytes(KEY_LENGTH));
  const response = await channel.sendRequest(
    { kind: 'pair', key },
    PAIRING_TIMEOUT_MS,
  );
  if (response.kind !== 'accepted') {
    throw new StickError(
      'declined',
      `The response to pair was ${response.kind}`,
    );
  }
  return { key, firmware: challenge.firmware };
}

/** Each side proves that it holds `key`, the stick first. Resolves to the firmware's version. */
export async function authenticateStick(
  device: Device,
  channel: StickChannel,
  key: number[],
): Promise<string> {
  const { phoneNonce, challenge } = await requestChallenge(device, channel);
  const inputs: ProofInputs = {
    key,
    phoneNonce,
    stickNonce: challenge.nonce,
    computeSha256: data => device.cryptography.computeSha256(data),
  };
  if (!areBytesEqual(challenge.proof, computeProof('stick', inputs))) {
    throw new StickError(
      'unrecognized',
      'challenge.proof does not match the key',
    );
  }
  const response = await channel.sendRequest({
    kind: 'authenticate',
    proof: computeProof('phone', inputs),
    timeSeconds: Math.round(device.clock.getTime() / 1000),
  });
  if (response.kind !== 'accepted') {
    throw new StickError(
      'unrecognized',
      `The response to authenticate was ${response.kind}`,
    );
  }
  return challenge.firmware;
}
