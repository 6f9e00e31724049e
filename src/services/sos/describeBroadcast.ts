import type { OutgoingPhase, OutgoingSos } from '../../models/sos';
import type { SosIdentity } from '../mesh/sosRecord';
import { INITIAL_TTL } from '../mesh/wire/protocol';
import type { BroadcastState } from './broadcastState';

interface BroadcastConditions {
  isBluetoothOn: boolean;
  hasStopped: boolean;
  isUnsaved: boolean;
}

function getPhase(
  state: BroadcastState,
  { isBluetoothOn, hasStopped }: BroadcastConditions,
): OutgoingPhase {
  if (state.isCancelled) {
    return 'cancelled';
  }
  if (hasStopped) {
    return 'expired';
  }
  if (!isBluetoothOn) {
    return 'queued';
  }
  return state.remainingBroadcastMs > 0 ? 'broadcasting' : 'offering';
}

export function describeBroadcast(
  { id, senderId }: SosIdentity,
  state: BroadcastState,
  conditions: BroadcastConditions,
): OutgoingSos {
  const relayFlags = Object.values(state.receipts);
  const relayCount = relayFlags.filter(Boolean).length;
  const activeStatus = relayCount > 0 ? 'relayed' : 'sending';
  return {
    id,
    senderId,
    direction: 'out',
    type: state.type,
    note: state.note || null,
    lat: state.fix?.lat ?? null,
    lon: state.fix?.lon ?? null,
    accuracyMeters: state.fix?.accuracyMeters ?? null,
    locAt: state.fix?.measuredAt ?? null,
    sentAt: state.sentAt,
    ttl: INITIAL_TTL,
    hops: 0,
    status: state.isCancelled ? 'cancelled' : activeStatus,
    phase: getPhase(state, conditions),
    remainingBroadcastMs: state.remainingBroadcastMs,
    shouldKeepSending: state.shouldKeepSending,
    peerCount: relayFlags.length,
    relayCount,
    isCancelAcknowledged: state.isCancelAcknowledged,
    isUnsaved: conditions.isUnsaved,
  };
}
