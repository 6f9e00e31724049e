import { decodePacket, encodePacket } from '../src/services/mesh/wire/packets';
import {
  CANCEL_REVISION,
  INITIAL_TTL,
  MAX_AGE_MS,
  MESH_PROFILE,
  PROTOCOL_VERSION,
  type Packet,
  type Summary,
} from '../src/services/mesh/wire/protocol';
import { hasPendingNotifications, notifyPacket } from './gatt';
import { expireSos, getActiveSos, saveValue, type HeldSos } from './state';
import { createTimer } from './timer';

const RECORD_RETRY_MS = 4000;
// Covers the rounding of timers, so that the SOS has expired when this one fires.
const EXPIRY_MARGIN_MS = 1000;

const recordTimer = createTimer();
const expiryTimer = createTimer();

function sendMeshPacket(packet: Packet): void {
  notifyPacket(MESH_PROFILE, encodePacket(packet));
}

function offerRecord(): void {
  const sos = getActiveSos();
  if (!sos) {
    NRF.disconnect();
    return;
  }
  sendMeshPacket({
    kind: 'record',
    ttl: INITIAL_TTL,
    ageSeconds: Math.ceil(getTime() - sos.signedAtSeconds),
    record: new Uint8Array(sos.record),
  });
  recordTimer.start(offerRecord, RECORD_RETRY_MS);
}

/** A summary is unsigned, so a cancel in it does not end the SOS. */
function handleSummary(sos: HeldSos, summary: Summary): void {
  if (summary.revision === 0) {
    return;
  }
  // Only the owner's phone holds the SOS at INITIAL_TTL.
  const isHeldByOtherPhone =
    summary.ttl < INITIAL_TTL &&
    !summary.isExpired &&
    summary.revision !== CANCEL_REVISION;
  if (isHeldByOtherPhone && !sos.isHandedOver) {
    sos.isHandedOver = true;
    saveValue('sos', sos);
  }
  if (!summary.needsNote || sos.note.length === 0) {
    NRF.disconnect();
  } else if (!hasPendingNotifications()) {
    sendMeshPacket({
      kind: 'note',
      tag: summary.tag,
      note: new Uint8Array(sos.note),
    });
  }
}

export function handleMeshPacket(bytes: Uint8Array): void {
  const packet = decodePacket(bytes);
  const sos = getActiveSos();
  if (!packet) {
    return;
  }
  if (packet.kind === 'hello' && !hasPendingNotifications()) {
    sendMeshPacket({
      kind: 'hello',
      version: PROTOCOL_VERSION,
      isRelay: false,
      nodeId: E.hwRand() & 0x7fffffff,
    });
    offerRecord();
  } else if (packet.kind === 'ack' && sos && packet.summaries[0]) {
    handleSummary(sos, packet.summaries[0]);
  }
}

export function stopOffering(): void {
  recordTimer.stop();
}

export function scheduleExpiry(): void {
  const sos = getActiveSos();
  const remainingMs = sos
    ? MAX_AGE_MS - (getTime() - sos.signedAtSeconds) * 1000
    : 0;
  expiryTimer.start(expireSos, remainingMs + EXPIRY_MARGIN_MS);
}
