import {
  createReassembler,
  splitIntoFragments,
} from '../src/services/mesh/wire/framing';
import type { MESH_PROFILE } from '../src/services/mesh/wire/protocol';
import type { Characteristic, GattServices } from './espruino';
import { createTimer } from './timer';

const MAX_NOTIFICATION_LENGTH = 20;
// The Bangle.js 2 negotiates an MTU of up to 131, less 3 bytes of header.
const MAX_WRITE_LENGTH = 128;
// Espruino drops notifications that are sent faster than the connection interval.
const NOTIFICATION_INTERVAL_MS = 50;
const BONDED_ACCESS = { encrypted: true, mitm: true };

type GattProfile = typeof MESH_PROFILE;

interface ServiceDefinition {
  profile: GattProfile;
  requiresBond: boolean;
  onPacket(bytes: Uint8Array): void;
}

const notificationTimer = createTimer();
let pendingNotifications: GattServices[] = [];

function createCharacteristics(
  service: ServiceDefinition,
): Record<string, Characteristic> {
  const addFragment = createReassembler();
  const input: Characteristic = {
    maxLen: MAX_WRITE_LENGTH,
    writable: true,
    onWrite: event => {
      const bytes = addFragment(new Uint8Array(event.data));
      if (bytes) {
        service.onPacket(bytes);
      }
    },
  };
  const output: Characteristic = {
    maxLen: MAX_NOTIFICATION_LENGTH,
    notify: true,
  };
  if (service.requiresBond) {
    // Espruino leaves the read permission open even when a characteristic is not `readable`.
    input.security = { read: BONDED_ACCESS, write: BONDED_ACCESS };
    output.security = input.security;
  }
  const characteristics: Record<string, Characteristic> = {};
  characteristics[service.profile.writeUuid] = input;
  characteristics[service.profile.notifyUuid] = output;
  return characteristics;
}

export function hostServices(definitions: ServiceDefinition[]): void {
  const services: GattServices = {};
  definitions.forEach(service => {
    services[service.profile.serviceUuid] = createCharacteristics(service);
  });
  // The UART service is a JavaScript console that can read every file.
  NRF.setServices(services, { uart: false });
  NRF.on('disconnect', () => {
    notificationTimer.stop();
    pendingNotifications = [];
  });
}

export function hasPendingNotifications(): boolean {
  return pendingNotifications.length > 0;
}

function sendNextNotification(): void {
  const notification = pendingNotifications.shift()!;
  if (hasPendingNotifications()) {
    notificationTimer.start(sendNextNotification, NOTIFICATION_INTERVAL_MS);
  }
  NRF.updateServices(notification);
}

export function notifyPacket(profile: GattProfile, bytes: Uint8Array): void {
  if (!hasPendingNotifications()) {
    notificationTimer.start(sendNextNotification, NOTIFICATION_INTERVAL_MS);
  }
  splitIntoFragments(bytes, MAX_NOTIFICATION_LENGTH).forEach(value => {
    const characteristics: Record<string, Characteristic> = {};
    characteristics[profile.notifyUuid] = { value, notify: true };
    const notification: GattServices = {};
    notification[profile.serviceUuid] = characteristics;
    pendingNotifications.push(notification);
  });
}
