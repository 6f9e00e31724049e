import { nodeCryptography } from '../../dev/node/nodeCryptography';
import type { Cryptography } from '../../src/device/cryptography';
import { Scope } from '../../src/services/app/Scope';
import { MeshNode } from '../../src/services/mesh/MeshNode';
import { NONCE_LENGTH, signRecord } from '../../src/services/mesh/sosRecord';
import { createReassembler } from '../../src/services/mesh/wire/framing';
import { decodePacket } from '../../src/services/mesh/wire/packets';
import {
  BROADCAST_DURATION_MS,
  REPEAT_INTERVAL_MS,
} from '../../src/services/sos/broadcastState';
import { convertToBytes } from '../../src/utils/bytes';
import type { Layout } from './layout';
import { END_TIME_MS, SEND_TIME_MS, type RunResult } from './model';
import type { Random } from './Random';
import { SimulatedRadio } from './SimulatedRadio';

const NOTE = convertToBytes('Second floor, two people, one cannot walk');

/** Many phones verify the same bytes, so a run verifies each signature once. */
function createSeededCryptography(random: Random): Cryptography {
  const results = new Map<string, boolean>();
  return {
    ...nodeCryptography,
    getRandomBytes: length => random.drawBytes(length),
    verifySignature(...inputs) {
      const key = Buffer.concat(inputs).toString('latin1');
      results.set(
        key,
        results.get(key) ?? nodeCryptography.verifySignature(...inputs),
      );
      return results.get(key)!;
    },
  };
}

/** Charges each packet, with its framing, to the receipts or to everything else. */
function createValueCounter(
  traffic: Omit<RunResult, 'delaysMs'>,
): (value: Uint8Array) => void {
  const addFragment = createReassembler();
  let pendingByteCount = 0;
  return value => {
    pendingByteCount += value.length;
    const packetBytes = addFragment(value);
    if (packetBytes) {
      const isReceipt = decodePacket(packetBytes)?.kind.startsWith('receipts');
      traffic[isReceipt ? 'receiptByteCount' : 'byteCount'] += pendingByteCount;
      pendingByteCount = 0;
    }
  };
}

function signSampleRecord(cryptography: Cryptography) {
  return signRecord(cryptography, cryptography.getRandomBytes(32), {
    type: 'trapped',
    revision: 1,
    nonce: cryptography.getRandomBytes(NONCE_LENGTH),
    sentAtSeconds: SEND_TIME_MS / 1000,
    signedAtSeconds: SEND_TIME_MS / 1000,
    location: { lat: 39.2885, lon: -76.579, accuracyMeters: 8, ageSeconds: 0 },
    note: NOTE,
  });
}

/** Runs the app's own MeshNode on every phone, with real signatures. */
export async function simulateHoldfast(
  layout: Layout,
  senderIndex: number,
  random: Random,
): Promise<RunResult> {
  const traffic = { byteCount: 0, receiptByteCount: 0 };
  const radio = new SimulatedRadio(layout, random, () =>
    createValueCounter(traffic),
  );
  const { clock } = radio;
  const cryptography = createSeededCryptography(random);
  const arrivalTimes = new Map<number, number>();
  const nodes = Array.from({ length: layout.phoneCount }, (_, index) => {
    const signingKey = random.drawBytes(32);
    return new MeshNode({
      clock,
      cryptography,
      scope: new Scope(clock, error => {
        throw error;
      }),
      getSigningKey: () => signingKey,
      connectToDevice: deviceId => radio.connectToDevice(index, deviceId),
      onPeerCountChange: () => {},
      emitEvent: ({ kind }) => {
        if (
          kind === 'accepted' &&
          index !== senderIndex &&
          !arrivalTimes.has(index)
        ) {
          arrivalTimes.set(index, clock.getTime());
        }
      },
    });
  });
  for (const { links } of nodes) {
    links.setRunning(true);
    radio.clients.push(links);
  }
  await clock.runUntil(SEND_TIME_MS);

  const warmUpByteCount = traffic.byteCount;
  const sender = nodes[senderIndex]!;
  const record = signSampleRecord(cryptography);
  sender.publishRecord(record, NOTE);
  for (
    let delayMs = REPEAT_INTERVAL_MS;
    delayMs < BROADCAST_DURATION_MS;
    delayMs += REPEAT_INTERVAL_MS
  ) {
    clock.setTimer(() => sender.repeatOffer(record.tag), delayMs);
  }
  await clock.runUntil(END_TIME_MS);
  return {
    delaysMs: Array.from(arrivalTimes.values(), time => time - SEND_TIME_MS),
    byteCount: traffic.byteCount - warmUpByteCount,
    receiptByteCount: traffic.receiptByteCount,
  };
}
