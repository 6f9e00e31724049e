import type { ScreenPage } from '../src/models/stickScreen';
import { NONCE_LENGTH } from '../src/services/stick/wire/protocol';
import { notifyChange, stored } from './state';
import { createTimer } from './timer';

// The stick has one link, which a phone other than the owner's must not keep.
const UNAUTHENTICATED_TIMEOUT_MS = 20_000;
const PAIRING_TIMEOUT_MS = 90_000;

interface ConnectionState {
  isAuthenticated: boolean;
  stickNonce: number[];
  phoneNonce: number[];
  passkey: string | null;
  pairing: {
    key: number[];
    decision: 'pending' | 'accepted' | 'refused';
  } | null;
  /** Stored together once the last one has arrived. */
  receivedPages: ScreenPage[];
  /** Stored with each `sos` packet that follows. */
  receivedNote: number[];
  askCount: number;
  unansweredCount: number;
}

function createConnectionState(): ConnectionState {
  const stickNonce: number[] = [];
  while (stickNonce.length < NONCE_LENGTH) {
    stickNonce.push(E.hwRand() & 0xff);
  }
  return {
    isAuthenticated: false,
    stickNonce,
    phoneNonce: [],
    passkey: null,
    pairing: null,
    receivedPages: [],
    receivedNote: [],
    askCount: 0,
    unansweredCount: 0,
  };
}

export const connection = createConnectionState();
const disconnectTimer = createTimer();

function resetConnection(): void {
  Object.assign(connection, createConnectionState());
  notifyChange();
}

function scheduleDisconnect(): void {
  disconnectTimer.start(
    () => NRF.disconnect(),
    stored.key ? UNAUTHENTICATED_TIMEOUT_MS : PAIRING_TIMEOUT_MS,
  );
}

export function markAuthenticated(): void {
  disconnectTimer.stop();
  connection.isAuthenticated = true;
  notifyChange();
}

export function revokeAuthentication(): void {
  resetConnection();
  scheduleDisconnect();
}

export function trackConnection(): void {
  NRF.on('connect', scheduleDisconnect);
  NRF.on('disconnect', () => {
    disconnectTimer.stop();
    resetConnection();
  });
  NRF.on('passkey', passkey => {
    connection.passkey = passkey;
    Bangle.setLocked(false);
    notifyChange();
  });
}
