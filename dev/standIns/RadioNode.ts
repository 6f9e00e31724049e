import type {
  CentralLink,
  LinkListener,
  PeripheralLink,
  ScanOptions,
} from '../../src/device/radio';
import type { Unsubscribe } from '../../src/device/subscription';
import { getDistanceMeters } from '../../src/models/geometry';
import type { Coordinates } from '../../src/models/location';

export const RADIO_RANGE_METERS = 50;

export interface RadioNodeOptions {
  deviceId?: string;
  name?: string;
  /** Identifies a central to the peripherals that it has bonded with, whatever its `deviceId`. */
  identityKey?: string;
  /** A link uses the smaller limit of its two nodes. */
  maxValueLength: number;
  getPosition(): Coordinates;
}

/** `disconnect` is for hardware that, unlike an iPhone, can drop a central. */
type LinkHandler = (
  link: PeripheralLink,
  disconnect: () => void,
  identityKey: string,
) => void;

interface Connection {
  central: RadioNode;
  peripheral: RadioNode;
  serviceUuid: string;
  listeners: Map<RadioNode, LinkListener>;
}

/** One device in a RadioMedium. */
export class RadioNode {
  private readonly services = new Map<string, LinkHandler>();
  private readonly connections = new Set<Connection>();
  private readonly pollListeners = new Set<() => void>();
  private scan: ScanOptions | null = null;

  constructor(
    readonly deviceId: string,
    private readonly options: RadioNodeOptions,
    private readonly allNodes: Set<RadioNode>,
  ) {}

  startScan(scan: ScanOptions): Unsubscribe {
    if (this.scan) {
      throw new Error(`${this.deviceId} is scanning already`);
    }
    this.scan = scan;
    return () => {
      this.scan = null;
    };
  }

  /** Advertises `serviceUuid` and accepts links to it until the result is called. */
  hostService(serviceUuid: string, onLink: LinkHandler): Unsubscribe {
    this.services.set(serviceUuid, onLink);
    return () => {
      this.services.delete(serviceUuid);
      this.closeConnections(
        connection =>
          connection.peripheral === this &&
          connection.serviceUuid === serviceUuid,
      );
    };
  }

  /** Resolves once `deviceId` is in range, and rejects when `signal` aborts. */
  waitForDevice(deviceId: string, signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      const checkRange = () => {
        if (this.listNeighbors().some(node => node.deviceId === deviceId)) {
          this.pollListeners.delete(checkRange);
          resolve();
        }
      };
      signal.addEventListener('abort', () => {
        this.pollListeners.delete(checkRange);
        reject(new Error(`The connection to ${deviceId} was aborted`));
      });
      this.pollListeners.add(checkRange);
      checkRange();
    });
  }

  connectToDevice(deviceId: string, serviceUuid: string): CentralLink {
    const peripheral = this.listNeighbors().find(
      node => node.deviceId === deviceId,
    );
    if (!peripheral?.services.has(serviceUuid)) {
      throw new Error(`${deviceId} is out of range or lacks ${serviceUuid}`);
    }
    const connection: Connection = {
      central: this,
      peripheral,
      serviceUuid,
      listeners: new Map(),
    };
    this.connections.add(connection);
    peripheral.connections.add(connection);
    const close = () => this.closeConnections(other => other === connection);
    const peripheralLink: PeripheralLink = {
      ...peripheral.createSender(connection, this),
      role: 'peripheral',
      deviceId: `central-${this.deviceId}`,
      startListening: listener =>
        connection.listeners.set(peripheral, listener),
    };
    return {
      ...this.createSender(connection, peripheral),
      role: 'central',
      deviceId,
      readRssi: async () => this.estimateRssi(peripheral),
      startListening: listener => {
        const onLink = peripheral.services.get(serviceUuid);
        if (onLink && this.connections.has(connection)) {
          connection.listeners.set(this, listener);
          onLink(
            peripheralLink,
            close,
            this.options.identityKey ?? this.deviceId,
          );
        } else {
          queueMicrotask(() => listener.onClose());
        }
      },
      disconnect: () => {
        connection.listeners.delete(this);
        close();
      },
    };
  }

  /** Drops links that are out of range and reports advertisements to a running scan. */
  pollSurroundings(): void {
    this.closeConnections(
      ({ central, peripheral }) => !central.isInRange(peripheral),
    );
    this.pollListeners.forEach(listener => listener());
    for (const node of this.scan ? this.listNeighbors() : []) {
      const serviceUuids = [...node.services.keys()];
      if (this.scan?.serviceUuids.some(uuid => serviceUuids.includes(uuid))) {
        this.scan.onAdvertisement({
          deviceId: node.deviceId,
          name: node.options.name ?? null,
          rssi: this.estimateRssi(node),
          serviceUuids,
        });
      }
    }
  }

  powerOff(): void {
    this.scan = null;
    this.services.clear();
    this.closeConnections(() => true);
  }

  /** Leaves the medium without calling this node's listeners, as when its process is killed. */
  detach(): void {
    this.connections.forEach(connection => connection.listeners.delete(this));
    this.pollListeners.clear();
    this.powerOff();
    this.allNodes.delete(this);
  }

  private createSender(connection: Connection, receiver: RadioNode) {
    const maxValueLength = Math.min(
      this.options.maxValueLength,
      receiver.options.maxValueLength,
    );
    const sendValue = async (value: Uint8Array) => {
      if (value.length > maxValueLength) {
        throw new RangeError(
          `value.length ${value.length} exceeds maxValueLength ${maxValueLength}`,
        );
      }
      // Delivery is never synchronous on a real radio.
      const copy = await Promise.resolve(Uint8Array.from(value));
      if (!this.connections.has(connection) || !this.isInRange(receiver)) {
        throw new Error(`The link to ${receiver.deviceId} is closed`);
      }
      connection.listeners.get(receiver)?.onValue(copy);
    };
    return { maxValueLength, sendValue };
  }

  private closeConnections(
    shouldClose: (connection: Connection) => boolean,
  ): void {
    for (const connection of this.connections) {
      if (shouldClose(connection)) {
        connection.central.connections.delete(connection);
        connection.peripheral.connections.delete(connection);
        connection.listeners.forEach(listener => listener.onClose());
      }
    }
  }

  private listNeighbors(): RadioNode[] {
    return [...this.allNodes].filter(
      node => node !== this && this.isInRange(node),
    );
  }

  private measureDistance(node: RadioNode): number {
    return getDistanceMeters(
      this.options.getPosition(),
      node.options.getPosition(),
    );
  }

  private isInRange(node: RadioNode): boolean {
    return this.measureDistance(node) <= RADIO_RANGE_METERS;
  }

  /** Log-distance path loss: -50 dBm at 1 m and about -92 dBm at the limit of range. */
  private estimateRssi(node: RadioNode): number {
    return Math.round(
      -50 - 25 * Math.log10(Math.max(1, this.measureDistance(node))),
    );
  }
}
