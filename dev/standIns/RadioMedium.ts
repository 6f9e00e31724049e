import type { CancelTimer, Clock } from '../../src/device/clock';
import { RadioNode, type RadioNodeOptions } from './RadioNode';

const POLL_INTERVAL_MS = 1000;

/** The space that simulated Bluetooth devices share. Their positions decide who is in range. */
export class RadioMedium {
  private readonly nodes = new Set<RadioNode>();
  private attachCount = 0;
  private cancelPoll: CancelTimer | null = null;

  constructor(private readonly clock: Clock) {}

  /** Without a `deviceId` the node gets a new one, like a phone's private address. */
  attachNode(options: RadioNodeOptions): RadioNode {
    this.attachCount += 1;
    const deviceId = options.deviceId ?? `device-${this.attachCount}`;
    const node = new RadioNode(deviceId, options, this.nodes);
    this.nodes.add(node);
    this.schedulePoll();
    return node;
  }

  private schedulePoll(): void {
    this.cancelPoll?.();
    if (this.nodes.size > 1) {
      this.cancelPoll = this.clock.setTimer(() => {
        this.schedulePoll();
        this.nodes.forEach(node => node.pollSurroundings());
      }, POLL_INTERVAL_MS);
    }
  }
}
