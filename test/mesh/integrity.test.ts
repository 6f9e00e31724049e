import { cryptography } from '../../dev/standIns/cryptography';
import { MAX_MESSAGE_COUNT } from '../../src/services/mesh/MessageStore';
import { signReceipt } from '../../src/services/mesh/receipt';
import { MAX_UNVERIFIED_COUNT } from '../../src/services/sos/IncomingSosService';
import { convertToBytes } from '../../src/utils/bytes';
import {
  createMeshWorld,
  createSosAuthor,
  getIncoming,
  getOutgoing,
} from '../support/meshWorld';

let world, app, peer, author;
beforeEach(async () => {
  world = createMeshWorld();
  app = await world.startApp(0);
  peer = await world.connectScriptedPeer(10);
  author = createSosAuthor();
});

const corruptByte = (bytes, index) => bytes.with(index, bytes.at(index) ^ 1);
const signDistinctSos = index =>
  author.signSos({
    type: 'other',
    nonce: new Uint8Array(Uint32Array.of(index, 1).buffer),
  });

async function sendRecords(...records) {
  for (const bytes of records) {
    await peer.sendRecord(bytes);
  }
  await world.advanceTime(0);
}

describe('a cancel', () => {
  test('signed by another key does not end the SOS', async () => {
    await sendRecords(
      author.signSos().bytes,
      createSosAuthor().signCancel().bytes,
    );

    expect(getIncoming(app)).toMatchObject([{ status: 'sending' }]);
  });

  test("with the sender's key and a wrong signature does not end the SOS", async () => {
    await sendRecords(
      author.signSos().bytes,
      corruptByte(author.signCancel().bytes, -10),
    );

    expect(getIncoming(app)).toMatchObject([
      { status: 'sending', isVerified: true },
    ]);
  });

  test('wins when it arrives before its SOS', async () => {
    await sendRecords(author.signCancel().bytes, author.signSos().bytes);

    expect(getIncoming(app)).toEqual([]);
  });

  test('answers a stale offer even with no ttl left', async () => {
    const cancel = author.signCancel();
    await peer.sendRecord(cancel.bytes, { ttl: 1 });
    const stalePeer = await world.connectScriptedPeer(10);
    await stalePeer.sendPacket({
      kind: 'offer',
      summaries: [{ tag: cancel.tag, revision: 1, ttl: 3 }],
    });
    await world.advanceTime(0);

    expect(stalePeer.getPackets('record')).toMatchObject([
      { record: cancel.bytes },
    ]);
  });
});

describe('a damaged copy', () => {
  test('is shown as unverified', async () => {
    await sendRecords(corruptByte(author.signSos().bytes, -10));

    expect(getIncoming(app)).toMatchObject([{ isVerified: false }]);
  });

  test('is not relayed', async () => {
    await sendRecords(corruptByte(author.signSos().bytes, -10));
    const neighbor = await world.startApp(-40);
    await world.advanceTime();

    expect(getIncoming(neighbor)).toEqual([]);
  });

  test.each([
    ['signature', -10],
    ['nonce', 40],
  ])('with a wrong %s is replaced by the real one', async (_field, index) => {
    const { id, bytes } = author.signSos();
    await sendRecords(corruptByte(bytes, index), bytes);

    expect(getIncoming(app)).toMatchObject([{ id, isVerified: true }]);
  });

  test('with an inflated age does not block the real one', async () => {
    const { bytes } = author.signSos();
    await peer.sendRecord(bytes, { ageSeconds: 3599 });
    await world.advanceTime(2000);
    await sendRecords(bytes);

    expect(getIncoming(app)).toMatchObject([{ isExpired: false }]);
  });
});

test('a note that the sender did not sign is ignored', async () => {
  const { tag, bytes } = author.signSos({ note: convertToBytes('Basement') });
  await sendRecords(bytes);
  await peer.sendPacket({ kind: 'note', tag, note: convertToBytes('Roof') });

  expect(getIncoming(app)).toMatchObject([{ note: null }]);
});

test('a message over an hour old is ignored', async () => {
  await peer.sendRecord(author.signSos().bytes, { ageSeconds: 3601 });

  expect(getIncoming(app)).toEqual([]);
});

describe('phones reached', () => {
  let tag, receipt;
  beforeEach(async () => {
    app.core.sos.sendSos();
    await world.advanceTime(0);
    tag = peer.getPackets('offer')[0].summaries[0].tag;
    receipt = signReceipt(cryptography, new Uint8Array(32), tag, false).bytes;
  });

  test('ignores a receipt with a wrong signature', async () => {
    await peer.sendPacket({
      kind: 'receipts',
      tag,
      sequence: 1,
      receipts: corruptByte(receipt, -10),
    });

    expect(getOutgoing(app).peerCount).toBe(0);
  });

  test('counts a repeated receipt once', async () => {
    await peer.sendPacket({
      kind: 'receipts',
      tag,
      sequence: 1,
      receipts: receipt,
    });
    await peer.sendPacket({
      kind: 'receipts',
      tag,
      sequence: 2,
      receipts: receipt,
    });

    expect(getOutgoing(app).peerCount).toBe(1);
  });
});

describe('a flood', () => {
  const sendFlood = () =>
    sendRecords(
      ...Array.from({ length: 70 }, (_, index) => signDistinctSos(index).bytes),
    );

  test('is cut off at the budget of its link', async () => {
    await sendFlood();

    expect(getIncoming(app)).toHaveLength(48);
  });

  test('raises one alarm', async () => {
    await sendRecords(...[1, 2, 3].map(index => signDistinctSos(index).bytes));

    expect(app.getActivity('Notified')).toHaveLength(1);
  });

  test('of damaged records shows only a few', async () => {
    await sendRecords(
      ...Array.from({ length: 12 }, (_, index) =>
        corruptByte(signDistinctSos(index).bytes, -10),
      ),
    );

    expect(getIncoming(app)).toHaveLength(MAX_UNVERIFIED_COUNT);
  });

  test('does not starve a real SOS behind the flooded relay', async () => {
    const sender = await world.startApp(40);
    const receiver = await world.startApp(-40);
    await world.advanceTime();
    await sendFlood();
    sender.core.sos.sendSos();
    await world.advanceTime(20_000);

    expect(getIncoming(receiver).map(sos => sos.id)).toContain(
      getOutgoing(sender).id,
    );
  });

  test('that fills the store evicts only its own messages', async () => {
    const { messages } = app.core.mesh.node;
    const realRecord = author.signSos();
    await sendRecords(realRecord.bytes);
    for (let index = 0; index < MAX_MESSAGE_COUNT + 10; index += 1) {
      const tag = index.toString(16).padStart(16, '0');
      messages.acceptRecord(
        {
          record: { ...realRecord, id: tag, tag },
          note: null,
          ttl: 0,
          signedTime: 0,
        },
        99,
      );
    }

    expect(messages.listMessages()).toHaveLength(MAX_MESSAGE_COUNT);
    expect(messages.getMessage(realRecord.tag)).toBeDefined();
  });
});
