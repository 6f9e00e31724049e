import type { Clock } from '../../device/clock';
import type { Cryptography } from '../../device/cryptography';
import type { Scope } from '../app/Scope';
import type { Receipt } from './receipt';
import type { SosRecord } from './sosRecord';

export interface HeldReceipt extends Receipt {
  /** The highest ttl among the nodes that have acknowledged it. */
  forwardedTtl: number;
}

/** A record with the unsigned fields that travel beside it. */
export interface Envelope {
  record: SosRecord;
  note: Uint8Array | null;
  ttl: number;
  /** This node's monotonic time at which the record's age was zero. */
  signedTime: number;
}

/** The newest verified revision of an SOS. The object persists across revisions. */
export interface CarriedMessage extends Envelope {
  /** The `nodeId` of the first supplier, or null for this node's own SOS. */
  sourceId: number | null;
  /** A relaying neighbor has confirmed that it holds this revision. */
  isAcknowledged: boolean;
  /** By `signerId`. */
  receipts: Map<string, HeldReceipt>;
  /** The key of this node's receipt, once it has signed one. */
  receiptKey: Uint8Array | null;
}

export type MeshEvent =
  | {
      /** `accepted`: a new SOS or revision. `updated`: its note or ttl. `confirmed`: its receipts or acknowledgment. */
      kind:
        | 'accepted'
        | 'updated'
        | 'confirmed'
        | 'relayed'
        | 'expired'
        | 'evicted';
      message: CarriedMessage;
    }
  | { kind: 'unverified'; message: Envelope };

export interface MeshContext {
  clock: Clock;
  cryptography: Cryptography;
  scope: Scope;
  emitEvent(event: MeshEvent): void;
}
