export const PROTOCOL_VERSION = 1;
export const INITIAL_TTL = 6;
export const MAX_AGE_MS = 3600 * 1000;
/** Reserved for the cancel, so that it outranks every other revision. */
export const CANCEL_REVISION = 0xffffffff;
export const TAG_LENGTH = 8;

export const MESH_PROFILE = {
  serviceUuid: '8f3a0001-6c1d-4b7e-9a52-d40b7e61c9f4',
  writeUuid: '8f3a0002-6c1d-4b7e-9a52-d40b7e61c9f4',
  notifyUuid: '8f3a0003-6c1d-4b7e-9a52-d40b7e61c9f4',
};

/** What a node holds of one SOS. */
export interface Summary {
  /** The short form of the SOS's id, as 16 lowercase hex digits. */
  tag: string;
  /** 0 when the node holds nothing. */
  revision: number;
  ttl: number;
  needsNote: boolean;
  isExpired: boolean;
}

export interface HelloPacket {
  kind: 'hello';
  version: number;
  /** False for a node that only offers its owner's SOS, such as the stick. */
  isRelay: boolean;
  nodeId: number;
}

export interface SummaryPacket {
  kind: 'offer' | 'ack';
  summaries: Summary[];
}

export interface RecordPacket {
  kind: 'record';
  /** The sending node's own ttl; the receiver subtracts one. */
  ttl: number;
  ageSeconds: number;
  record: Uint8Array;
}

export interface NotePacket {
  kind: 'note';
  tag: string;
  note: Uint8Array;
}

export interface ReceiptsPacket {
  kind: 'receipts';
  tag: string;
  sequence: number;
  receipts: Uint8Array;
}

export type Packet =
  | HelloPacket
  | SummaryPacket
  | RecordPacket
  | NotePacket
  | ReceiptsPacket
  | { kind: 'receiptsAck'; sequence: number }
  | { kind: 'ping' | 'close' };
