import { INITIAL_TTL } from '../../src/services/mesh/wire/protocol';
import type { Contact, Layout } from './layout';
import { BASELINE_SOS_LENGTH, SEND_TIME_MS, type RunResult } from './model';

/** The upper bound at six hops: no loss, set-up time or link limit, and one copy per phone. */
export async function simulateOracle(
  { phoneCount, contacts }: Layout,
  senderIndex: number,
): Promise<RunResult> {
  const hopCounts: number[] = Array(phoneCount).fill(Infinity);
  const contactsByPhone = Array.from(
    { length: phoneCount },
    (): Contact[] => [],
  );
  const delaysMs: number[] = [];

  function reachPhone(index: number, hopCount: number, time: number): void {
    if (hopCount > INITIAL_TTL || hopCount >= hopCounts[index]!) {
      return;
    }
    if (hopCounts[index] === Infinity && index !== senderIndex) {
      delaysMs.push(time - SEND_TIME_MS);
    }
    hopCounts[index] = hopCount;
    for (const { first, second, endMs } of contactsByPhone[index]!) {
      if (endMs > time) {
        reachPhone(first === index ? second : first, hopCount + 1, time);
      }
    }
  }

  function startContact(contact: Contact): void {
    const { first, second, startMs } = contact;
    contactsByPhone[first]!.push(contact);
    contactsByPhone[second]!.push(contact);
    reachPhone(first, hopCounts[second]! + 1, startMs);
    reachPhone(second, hopCounts[first]! + 1, startMs);
  }

  contacts
    .filter(({ startMs }) => startMs <= SEND_TIME_MS)
    .forEach(startContact);
  reachPhone(senderIndex, 0, SEND_TIME_MS);
  contacts
    .filter(({ startMs }) => startMs > SEND_TIME_MS)
    .forEach(startContact);
  return {
    delaysMs,
    byteCount: delaysMs.length * BASELINE_SOS_LENGTH,
    receiptByteCount: 0,
  };
}
