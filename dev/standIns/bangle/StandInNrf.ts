import { randomInt } from 'es-toolkit';
import type { PeripheralLink } from '../../../src/device/radio';
import type { Unsubscribe } from '../../../src/device/subscription';
import type { Scope } from '../../../src/services/app/Scope';
import type { GattServices, Nrf } from '../../../stick/espruino';
import type { RadioNode } from '../RadioNode';
import { EventQueue } from './EventQueue';
import { parseServiceUuids } from './parseServiceUuids';
import type { SimulatedBangle } from './simulatedBangle';

interface Connection {
  serviceUuid: string;
  link: PeripheralLink;
  identityKey: string;
  disconnect(): void;
}

/** Espruino's `NRF` on a RadioNode. It has one link, and bonds as if the passkey had been typed. */
export class StandInNrf implements Nrf {
  /** Tests replace it to imitate a full notification queue. */
  shouldDropNotification = () => false;
  private readonly events: EventQueue;
  private readonly hostedServices = new Map<string, Unsubscribe>();
  private services: GattServices = {};
  private advertisingUuids: string[] = [];
  private scanResponseUuids: string[] = [];
  private isPairable = true;
  private hasPendingBondErase = false;
  private connection: Connection | null = null;

  constructor(
    private readonly bangle: SimulatedBangle,
    private readonly node: RadioNode,
    scope: Scope,
  ) {
    this.events = new EventQueue(scope);
  }

  on(event: string, listener: (passkey: string) => void): void {
    this.events.addListener(event, listener);
  }

  getAddress(): string {
    return this.node.deviceId;
  }

  setServices(services: GattServices): void {
    this.services = services;
    for (const [serviceUuid, characteristics] of Object.entries(services)) {
      for (const { onWrite } of Object.values(characteristics)) {
        if (onWrite) {
          this.events.addListener(serviceUuid, onWrite);
        }
      }
    }
  }

  updateServices(services: GattServices): void {
    const { connection } = this;
    if (!connection || this.shouldDropNotification()) {
      return;
    }
    for (const { value } of Object.values(
      services[connection.serviceUuid] ?? {},
    )) {
      connection.link.sendValue(value!).catch(connection.disconnect);
    }
  }

  setAdvertising(data: number[]): void {
    this.advertisingUuids = parseServiceUuids(data);
    this.updateHostedServices();
  }

  setScanResponse(data: number[]): void {
    this.scanResponseUuids = parseServiceUuids(data);
    this.updateHostedServices();
  }

  setSecurity({ pair }: { pair: boolean }): void {
    this.isPairable = pair;
  }

  getSecurityStatus() {
    const isBonded =
      this.connection !== null &&
      this.bangle.getState().bonds.includes(this.connection.identityKey);
    return { encrypted: isBonded, bonded: isBonded };
  }

  eraseBonds(): void {
    this.hasPendingBondErase = this.connection !== null;
    if (!this.hasPendingBondErase) {
      this.bangle.setState({ bonds: [] });
    }
  }

  disconnect(): void {
    this.connection?.disconnect();
  }

  private updateHostedServices(): void {
    const uuids = this.connection
      ? [this.connection.serviceUuid]
      : [...this.advertisingUuids, ...this.scanResponseUuids];
    for (const [uuid, stopHosting] of this.hostedServices) {
      if (!uuids.includes(uuid)) {
        this.hostedServices.delete(uuid);
        stopHosting();
      }
    }
    for (const serviceUuid of uuids.filter(
      uuid => !this.hostedServices.has(uuid),
    )) {
      this.hostedServices.set(
        serviceUuid,
        this.node.hostService(serviceUuid, (link, disconnect, identityKey) =>
          this.acceptConnection({ serviceUuid, link, disconnect, identityKey }),
        ),
      );
    }
  }

  private acceptConnection(connection: Connection): void {
    if (this.connection) {
      connection.disconnect();
      return;
    }
    this.connection = connection;
    connection.link.startListening({
      onValue: value => this.handleWrite(connection, value),
      onClose: () => this.handleClose(),
    });
    this.updateHostedServices();
    this.events.emitEvent('connect');
  }

  private handleWrite(
    { serviceUuid, identityKey, disconnect }: Connection,
    value: Uint8Array,
  ): void {
    const requiresBond = Object.values(this.services[serviceUuid] ?? {}).some(
      ({ writable, security }) => writable && security?.write.encrypted,
    );
    if (requiresBond && !this.getSecurityStatus().bonded) {
      if (!this.isPairable) {
        disconnect();
        return;
      }
      this.events.emitEvent('passkey', String(randomInt(100_000, 1_000_000)));
      this.bangle.setState(({ bonds }) => ({ bonds: [...bonds, identityKey] }));
    }
    this.events.emitEvent(serviceUuid, { data: Uint8Array.from(value).buffer });
  }

  private handleClose(): void {
    this.connection = null;
    if (this.hasPendingBondErase) {
      this.eraseBonds();
    }
    this.updateHostedServices();
    this.events.emitEvent('disconnect');
  }
}
