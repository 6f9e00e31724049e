import {
  decodeStickPacket,
  encodeStickPacket,
} from '../src/services/stick/wire/codec';
import {
  areBytesEqual,
  computeProof,
  type ProofInputs,
} from '../src/services/stick/wire/proof';
import {
  KEY_LENGTH,
  SOS_PHASES,
  STICK_PROFILE,
  STICK_PROTOCOL_VERSION,
  type PacketOfKind,
  type StickPacket,
} from '../src/services/stick/wire/protocol';
import {
  connection,
  markAuthenticated,
  revokeAuthentication,
} from './connection';
import { notifyPacket } from './gatt';
import {
  eraseState,
  FIRMWARE_VERSION,
  notifyChange,
  saveValue,
  stored,
  synchronizeClock,
} from './state';
import { handleStatusAck, sendStatus } from './statusReports';

const ACCEPTED: StickPacket = { kind: 'accepted' };
const REFUSED: StickPacket = { kind: 'refused' };
const ATTENTION_BUZZ_MS = 300;

/** Null while the stick has neither a stored key nor one that its wearer has just accepted. */
function getProofInputs(): ProofInputs | null {
  const pairing = connection.pairing;
  const key =
    pairing && pairing.decision === 'accepted' ? pairing.key : stored.key;
  if (!key) {
    return null;
  }
  return {
    key,
    phoneNonce: connection.phoneNonce,
    stickNonce: connection.stickNonce,
    computeSha256: data => new Uint8Array(require('crypto').SHA256(data)),
  };
}

function handleHello(hello: PacketOfKind<'hello'>): StickPacket {
  connection.phoneNonce = hello.nonce;
  const inputs = getProofInputs();
  return {
    kind: 'challenge',
    version: STICK_PROTOCOL_VERSION,
    nonce: connection.stickNonce,
    proof: inputs ? computeProof('stick', inputs) : [],
    firmware: FIRMWARE_VERSION,
  };
}

/** The phone repeats its request until the wearer has decided. */
function handlePair(request: PacketOfKind<'pair'>): StickPacket | null {
  if (stored.key || request.key.length !== KEY_LENGTH) {
    return REFUSED;
  }
  if (!connection.pairing) {
    connection.pairing = { key: request.key, decision: 'pending' };
    connection.passkey = null;
    Bangle.setLocked(false);
    Bangle.buzz(ATTENTION_BUZZ_MS);
    notifyChange();
  }
  const decision = connection.pairing.decision;
  return decision === 'pending' ? null : { kind: decision };
}

function handleAuthenticate(
  request: PacketOfKind<'authenticate'>,
): StickPacket | null {
  const inputs = getProofInputs();
  if (!inputs || !areBytesEqual(request.proof, computeProof('phone', inputs))) {
    NRF.disconnect();
    return null;
  }
  // Stored only now, so that an interrupted pairing leaves the stick free to pair again.
  if (!stored.key) {
    saveValue('key', inputs.key);
  }
  if (!connection.isAuthenticated) {
    synchronizeClock(request.timeSeconds);
    markAuthenticated();
    setTimeout(sendStatus, 0);
  }
  return ACCEPTED;
}

function handlePage(page: PacketOfKind<'page'>): StickPacket {
  if (page.index > connection.receivedPages.length) {
    return REFUSED;
  }
  connection.receivedPages = connection.receivedPages.slice(0, page.index);
  connection.receivedPages.push({
    text: page.text,
    highlightStart: page.highlightStart,
    highlightEnd: page.highlightEnd,
  });
  if (connection.receivedPages.length === page.count) {
    saveValue('pages', connection.receivedPages);
  }
  return ACCEPTED;
}

function handleSos(update: PacketOfKind<'sos'>): StickPacket {
  const wasReceived = stored.sos !== null && stored.sos.peerCount > 0;
  if (update.phase === SOS_PHASES.none) {
    saveValue('sos', null);
  } else {
    saveValue('sos', {
      phase: update.phase,
      peerCount: update.peerCount,
      signedAtSeconds: getTime() - update.ageSeconds,
      record: update.record,
      note: connection.receivedNote,
      isHandedOver: false,
    });
  }
  if (stored.press && stored.press.id === update.acknowledgedPressId) {
    saveValue('press', null);
  }
  if (update.peerCount > 0 && !wasReceived) {
    Bangle.buzz(ATTENTION_BUZZ_MS);
  }
  return ACCEPTED;
}

/** Also accepted when there is nothing to clear, which answers a repeated request. */
function handleClear(): StickPacket {
  if (connection.isAuthenticated) {
    eraseState();
    revokeAuthentication();
  }
  return stored.key ? REFUSED : ACCEPTED;
}

function handleAuthenticatedPacket(packet: StickPacket): StickPacket | null {
  switch (packet.kind) {
    case 'page':
      return handlePage(packet);
    case 'note':
      connection.receivedNote = packet.note;
      return ACCEPTED;
    case 'sos':
      return handleSos(packet);
    case 'statusAck':
      handleStatusAck();
      return null;
    default:
      return REFUSED;
  }
}

/** Returns the response, if `packet` has one. */
function handlePacket(packet: StickPacket): StickPacket | null {
  switch (packet.kind) {
    case 'hello':
      return handleHello(packet);
    case 'pair':
      return handlePair(packet);
    case 'authenticate':
      return handleAuthenticate(packet);
    case 'clear':
      return handleClear();
    default:
      return connection.isAuthenticated
        ? handleAuthenticatedPacket(packet)
        : REFUSED;
  }
}

export function handleOwnerPacket(bytes: Uint8Array): void {
  const security = NRF.getSecurityStatus();
  const request = decodeStickPacket(bytes);
  if (!security.encrypted || !security.bonded || !request) {
    return;
  }
  const response = handlePacket(request.packet);
  if (response) {
    notifyPacket(STICK_PROFILE, encodeStickPacket(response, request.sequence));
  }
}
