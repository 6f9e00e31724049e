// The files in this directory also run on Espruino.

export const STICK_PROTOCOL_VERSION = 1;
export const KEY_LENGTH = 32;
export const NONCE_LENGTH = 16;

export const STICK_PROFILE = {
  serviceUuid: '8f3a0101-6c1d-4b7e-9a52-d40b7e61c9f4',
  writeUuid: '8f3a0102-6c1d-4b7e-9a52-d40b7e61c9f4',
  notifyUuid: '8f3a0103-6c1d-4b7e-9a52-d40b7e61c9f4',
};

export const SOS_PHASES = { none: 0, active: 1, expired: 2 };

/** Each packet's fields in wire order. Its kind byte is its position here, from 1. */
export const PACKET_LAYOUTS = {
  hello: { version: 'uint8', nonce: 'bytes' },
  challenge: {
    version: 'uint8',
    nonce: 'bytes',
    proof: 'bytes',
    firmware: 'text',
  },
  pair: { key: 'bytes' },
  authenticate: { proof: 'bytes', timeSeconds: 'uint32' },
  page: {
    index: 'uint8',
    count: 'uint8',
    highlightStart: 'uint8',
    highlightEnd: 'uint8',
    text: 'text',
  },
  note: { note: 'bytes' },
  sos: {
    acknowledgedPressId: 'uint32',
    phase: 'uint8',
    peerCount: 'uint8',
    ageSeconds: 'uint32',
    record: 'bytes',
  },
  clear: {},
  accepted: {},
  refused: {},
  status: {
    batteryPercent: 'uint8',
    pressId: 'uint32',
    pressedAtSeconds: 'uint32',
    askCount: 'uint8',
  },
  statusAck: {},
} as const;

export interface FieldValues {
  uint8: number;
  uint32: number;
  bytes: number[];
  /** ISO 8859-1. */
  text: string;
}

type Layouts = typeof PACKET_LAYOUTS;
export type PacketKind = keyof Layouts;

export type PacketOfKind<Kind extends PacketKind> = { kind: Kind } & {
  [Name in keyof Layouts[Kind]]: FieldValues[Layouts[Kind][Name] &
    keyof FieldValues];
};

export type StickPacket = {
  [Kind in PacketKind]: PacketOfKind<Kind>;
}[PacketKind];

export interface SequencedPacket {
  /** A response repeats the sequence number of its request. */
  sequence: number;
  packet: StickPacket;
}
