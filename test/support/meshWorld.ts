import { nodeCryptography as cryptography } from '../../dev/node/nodeCryptography';
import { VirtualClock } from '../../dev/node/VirtualClock';
import { offsetPosition } from '../../dev/standIns/offsetPosition';
import { RadioMedium } from '../../dev/standIns/RadioMedium';
import { DEFAULT_POSITION } from '../../dev/standIns/simulatedPhone';
import { signRecord } from '../../src/services/mesh/sosRecord';
import {
  createReassembler,
  splitIntoFragments,
} from '../../src/services/mesh/wire/framing';
import {
  decodePacket,
  encodePacket,
} from '../../src/services/mesh/wire/packets';
import {
  CANCEL_REVISION,
  MESH_PROFILE,
} from '../../src/services/mesh/wire/protocol';
import { GRANTED_PERMISSIONS, startTestApp } from './startTestApp';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const getPosition = eastMeters =>
  offsetPosition(DEFAULT_POSITION, { eastMeters });
export const moveApp = (app, eastMeters) =>
  app.phone.setState({ position: getPosition(eastMeters) });
export const getOutgoing = app => app.core.sos.store.getState().outgoing;
export const getIncoming = app =>
  app.core.incomingSos.store.getState().messages;

/** Signs revisions of one SOS, as a phone outside the test would. */
export function createSosAuthor(clock = new VirtualClock()) {
  const privateKey = cryptography.getRandomBytes(32);
  const nowSeconds = Math.floor(clock.getTime() / 1000);
  const signSos = (overrides = {}) =>
    signRecord(cryptography, privateKey, {
      type: 'medical',
      revision: 1,
      nonce: new Uint8Array(8),
      sentAtSeconds: nowSeconds,
      signedAtSeconds: nowSeconds,
      location: null,
      note: null,
      ...overrides,
    });
  return {
    signSos,
    signCancel: (overrides = {}) =>
      signSos({ type: 'safe', revision: CANCEL_REVISION, ...overrides }),
  };
}

/** Exchanges raw packets on `link` and records those that arrive. */
export function createScriptedPeer(link, onPacket = _packet => {}) {
  const addFragment = createReassembler();
  const packets = [];
  link.startListening({
    onClose() {},
    onValue(value) {
      const bytes = addFragment(value);
      if (bytes) {
        packets.push(decodePacket(bytes));
        onPacket(packets.at(-1));
      }
    },
  });
  const sendPacket = async packet => {
    for (const fragment of splitIntoFragments(
      encodePacket(packet),
      link.maxValueLength,
    )) {
      await link.sendValue(fragment);
    }
  };
  return {
    sendPacket,
    sendRecord: (record, overrides = {}) =>
      sendPacket({
        kind: 'record',
        ttl: 6,
        ageSeconds: 0,
        record,
        ...overrides,
      }),
    getPackets: kind => packets.filter(packet => packet.kind === kind),
  };
}

/** Phones on a west-east line that share a virtual clock and a radio medium with a 50 m range. */
export function createMeshWorld() {
  const clock = new VirtualClock();
  const radioMedium = new RadioMedium(clock);
  let nextNodeId = 1;
  const attachNode = eastMeters =>
    radioMedium.attachNode({
      maxValueLength: 20,
      getPosition: () => getPosition(eastMeters),
    });
  return {
    clock,
    radioMedium,
    attachNode,
    advanceTime: (durationMs = 5000) => clock.advanceTime(durationMs),
    startApp: (eastMeters, phoneState = {}, options = {}) =>
      startTestApp({
        clock,
        radioMedium,
        phoneState: {
          isAirplaneMode: true,
          permissions: GRANTED_PERMISSIONS,
          position: getPosition(eastMeters),
          ...phoneState,
        },
        ...options,
        deviceOverrides: { cryptography, ...options.deviceOverrides },
      }),
    /** Connects to the one app in range of `eastMeters` and completes the handshake. */
    async connectScriptedPeer(eastMeters, onPacket?) {
      const node = attachNode(eastMeters);
      let deviceId;
      node.startScan({
        serviceUuids: [MESH_PROFILE.serviceUuid],
        onAdvertisement: advertisement => (deviceId = advertisement.deviceId),
      });
      node.pollSurroundings();
      const peer = createScriptedPeer(
        node.connectToDevice(deviceId, MESH_PROFILE.serviceUuid),
        packet => onPacket?.(packet, peer),
      );
      await peer.sendPacket({
        kind: 'hello',
        version: 1,
        isRelay: true,
        nodeId: nextNodeId++,
      });
      await clock.advanceTime(0);
      return peer;
    },
  };
}
