import type { RadioLink } from '../../src/device/radio';
import { INITIAL_TTL } from '../../src/services/mesh/wire/protocol';
import { REPEAT_INTERVAL_MS } from '../../src/services/sos/broadcastState';
import type { Layout } from './layout';
import {
  BASELINE_SOS_LENGTH,
  SEND_TIME_MS,
  TEN_MINUTES_MS,
  type RunResult,
} from './model';
import type { Random } from './Random';
import { SimulatedRadio, type RadioClient } from './SimulatedRadio';

const MAX_LINK_COUNT = 8;

/** Relays the message once, to the neighbors that it has at that moment. */
class FloodNode implements RadioClient {
  hasMessage = false;
  private readonly links = new Map<string, RadioLink>();

  constructor(
    private readonly index: number,
    private readonly nodes: FloodNode[],
    private readonly radio: SimulatedRadio,
    private readonly result: RunResult,
  ) {}

  async handleAdvertisement(deviceId: string): Promise<void> {
    if (!this.canLink(deviceId)) {
      return;
    }
    const link = await this.radio
      .connectToDevice(this.index, deviceId)
      .catch(() => null);
    if (link && this.canLink(deviceId)) {
      this.addLink(link);
    } else {
      link?.disconnect();
    }
  }

  addLink(link: RadioLink): void {
    this.links.set(link.deviceId, link);
    link.startListening({
      onValue: message => this.handleMessage(message, link),
      onClose: () => this.links.delete(link.deviceId),
    });
  }

  sendMessage(ttl: number, sourceLink?: RadioLink): void {
    const message = new Uint8Array(BASELINE_SOS_LENGTH);
    message[0] = ttl;
    for (const link of this.links.values()) {
      if (ttl > 0 && link !== sourceLink) {
        link.sendValue(message);
      }
    }
  }

  private canLink(deviceId: string): boolean {
    return (
      !this.links.has(deviceId) &&
      this.links.size < MAX_LINK_COUNT &&
      this.nodes[Number(deviceId)]!.links.size < MAX_LINK_COUNT
    );
  }

  private handleMessage(message: Uint8Array, link: RadioLink): void {
    if (!this.hasMessage) {
      this.hasMessage = true;
      this.result.delaysMs.push(this.radio.clock.getTime() - SEND_TIME_MS);
      this.sendMessage(message[0]! - 1, link);
    }
  }
}

/** The baseline: the sender repeats every 30 s for 10 minutes, after which nothing more is sent. */
export async function simulateFlood(
  layout: Layout,
  senderIndex: number,
  random: Random,
): Promise<RunResult> {
  const result: RunResult = { delaysMs: [], byteCount: 0, receiptByteCount: 0 };
  const radio = new SimulatedRadio(layout, random, () => value => {
    result.byteCount += value.length;
  });
  const nodes: FloodNode[] = [];
  for (let index = 0; index < layout.phoneCount; index += 1) {
    nodes.push(new FloodNode(index, nodes, radio, result));
  }
  radio.clients.push(...nodes);
  const sender = nodes[senderIndex]!;
  sender.hasMessage = true;
  for (
    let delayMs = 0;
    delayMs < TEN_MINUTES_MS;
    delayMs += REPEAT_INTERVAL_MS
  ) {
    radio.clock.setTimer(
      () => sender.sendMessage(INITIAL_TTL),
      SEND_TIME_MS + delayMs,
    );
  }
  await radio.clock.runUntil(SEND_TIME_MS + TEN_MINUTES_MS);
  return result;
}
