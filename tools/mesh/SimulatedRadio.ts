import type {
  CentralLink,
  LinkListener,
  PeripheralLink,
} from '../../src/device/radio';
import type { Contact, Layout } from './layout';
import {
  CONNECT_FAILURE_RATE,
  CONNECT_MS,
  DISCOVERY_MS,
  MAX_VALUE_LENGTH,
  TRANSFER_LOSS_RATE,
  TRANSFER_MS,
} from './model';
import type { Random } from './Random';
import { SimulationClock } from './SimulationClock';

export interface RadioClient {
  handleAdvertisement(deviceId: string): void;
  addLink(link: PeripheralLink): void;
}

interface ActiveContact extends Contact {
  closeLinks: Set<() => void>;
}

/** Discovery, connections and lossy transfers between the phones of one layout. */
export class SimulatedRadio {
  readonly clock = new SimulationClock();
  /** By phone index. A phone's `deviceId` is its index as a string. */
  readonly clients: RadioClient[] = [];
  private readonly contactsByPhone: Map<number, ActiveContact>[];

  /** `createValueCounter` is called once for each direction of a link. */
  constructor(
    private readonly layout: Layout,
    private readonly random: Random,
    private readonly createValueCounter: () => (value: Uint8Array) => void,
  ) {
    this.contactsByPhone = Array.from(
      { length: layout.phoneCount },
      () => new Map(),
    );
    this.scheduleContact(0);
  }

  async connectToDevice(
    centralIndex: number,
    deviceId: string,
  ): Promise<CentralLink> {
    await this.waitFor(this.random.drawNumber(CONNECT_MS));
    const contact = this.contactsByPhone[centralIndex]!.get(Number(deviceId));
    if (!contact || this.random.drawBoolean(CONNECT_FAILURE_RATE)) {
      throw new Error(`Connection from ${centralIndex} to ${deviceId} failed`);
    }
    return this.createLink(contact, centralIndex, deviceId);
  }

  private waitFor(delayMs: number): Promise<void> {
    return new Promise(resolve => this.clock.setTimer(resolve, delayMs));
  }

  private scheduleContact(contactIndex: number): void {
    const contact = this.layout.contacts[contactIndex];
    if (contact) {
      this.clock.setTimer(() => {
        this.startContact({ ...contact, closeLinks: new Set() });
        this.scheduleContact(contactIndex + 1);
      }, contact.startMs - this.clock.getTime());
    }
  }

  private startContact(contact: ActiveContact): void {
    const { first, second, startMs, endMs, closeLinks } = contact;
    this.contactsByPhone[first]!.set(second, contact);
    this.contactsByPhone[second]!.set(first, contact);
    this.scheduleDiscovery(contact, this.random.drawNumber(DISCOVERY_MS));
    this.clock.setTimer(() => {
      this.contactsByPhone[first]!.delete(second);
      this.contactsByPhone[second]!.delete(first);
      closeLinks.forEach(closeLink => closeLink());
    }, endMs - startMs);
  }

  /** Once per discovery interval, one phone of the pair, chosen at random, hears the other. */
  private scheduleDiscovery(contact: ActiveContact, delayMs: number): void {
    const { first, second, endMs } = contact;
    if (this.clock.getTime() + delayMs < endMs) {
      this.clock.setTimer(() => {
        const [scanner, advertiser] = this.random.drawBoolean(0.5)
          ? [first, second]
          : [second, first];
        this.clients[scanner]!.handleAdvertisement(String(advertiser));
        this.scheduleDiscovery(contact, DISCOVERY_MS[1]);
      }, delayMs);
    }
  }

  private createLink(
    { closeLinks }: ActiveContact,
    centralIndex: number,
    deviceId: string,
  ): CentralLink {
    const listeners: { central?: LinkListener; peripheral?: LinkListener } = {};
    const closeLink = () => {
      if (closeLinks.delete(closeLink)) {
        listeners.central?.onClose();
        listeners.peripheral?.onClose();
      }
    };
    const createSender = (receiver: keyof typeof listeners) => {
      const countValue = this.createValueCounter();
      return async (value: Uint8Array) => {
        countValue(value);
        await this.waitFor(this.random.drawNumber(TRANSFER_MS));
        if (
          closeLinks.has(closeLink) &&
          !this.random.drawBoolean(TRANSFER_LOSS_RATE)
        ) {
          listeners[receiver]?.onValue(value);
        }
      };
    };
    closeLinks.add(closeLink);
    return {
      role: 'central',
      deviceId,
      maxValueLength: MAX_VALUE_LENGTH,
      sendValue: createSender('peripheral'),
      readRssi: async () => null,
      disconnect: () => {
        listeners.central = undefined;
        closeLink();
      },
      startListening: centralListener => {
        listeners.central = centralListener;
        this.clients[Number(deviceId)]!.addLink({
          role: 'peripheral',
          deviceId: String(centralIndex),
          maxValueLength: MAX_VALUE_LENGTH,
          sendValue: createSender('central'),
          startListening: peripheralListener => {
            listeners.peripheral = peripheralListener;
          },
        });
      },
    };
  }
}
