import { encodeStickPacket } from '../src/services/stick/wire/codec';
import {
  STICK_PROFILE,
  type StickPacket,
} from '../src/services/stick/wire/protocol';
import { connection } from './connection';
import { notifyPacket } from './gatt';
import { stored } from './state';
import { createTimer } from './timer';

const STATUS_RETRY_MS = 2000;
// A connection can outlive the phone's app, and would then keep passing phones out.
const HEARTBEAT_INTERVAL_MS = 60_000;
const MAX_UNANSWERED_COUNT = 5;

const statusTimer = createTimer();

function retryStatus(): void {
  if (connection.unansweredCount >= MAX_UNANSWERED_COUNT) {
    NRF.disconnect();
  } else if (connection.isAuthenticated) {
    connection.unansweredCount += 1;
    sendStatus();
  }
}

/** Does nothing unless the owner is connected, because anyone can subscribe to notifications. */
export function sendStatus(): void {
  if (!connection.isAuthenticated) {
    return;
  }
  const press = stored.press;
  const status: StickPacket = {
    kind: 'status',
    batteryPercent: E.getBattery(),
    pressId: press ? press.id : 0,
    pressedAtSeconds: press ? Math.round(press.timeSeconds) : 0,
    askCount: connection.askCount,
  };
  notifyPacket(STICK_PROFILE, encodeStickPacket(status, 0));
  statusTimer.start(retryStatus, STATUS_RETRY_MS);
}

export function handleStatusAck(): void {
  connection.unansweredCount = 0;
  statusTimer.start(
    sendStatus,
    stored.press ? STATUS_RETRY_MS : HEARTBEAT_INTERVAL_MS,
  );
}

export function requestVoiceQuestion(): void {
  connection.askCount += 1;
  sendStatus();
}
