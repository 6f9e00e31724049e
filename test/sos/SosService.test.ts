import {
  createMeshWorld,
  getIncoming,
  getOutgoing,
  getPosition,
  HOUR_MS,
  MINUTE_MS,
  moveApp,
} from '../support/meshWorld';

let world, sender, receiver;
beforeEach(async () => {
  world = createMeshWorld();
  receiver = await world.startApp(40);
});

async function startSender(phoneState?, options?) {
  sender = await world.startApp(0, phoneState, options);
  await world.advanceTime();
}

async function sendSos() {
  sender.core.sos.sendSos();
  await world.advanceTime();
}

async function cancelSos() {
  sender.core.sos.cancelSos();
  await world.advanceTime();
}

describe('the note', () => {
  test('carries 140 emoji through 20-byte writes', async () => {
    await startSender();
    sender.core.sos.setDetails({ type: 'fire', note: '🔥'.repeat(140) });
    await sendSos();

    expect(getIncoming(receiver)).toMatchObject([
      { type: 'fire', note: '🔥'.repeat(140) },
    ]);
  });

  test('is refused at 141 characters', async () => {
    await startSender();

    expect(() =>
      sender.core.sos.setDetails({ type: 'fire', note: 'a'.repeat(141) }),
    ).toThrow('the limit is 140');
  });

  test('added after sending arrives without a second alarm', async () => {
    await startSender();
    await sendSos();
    sender.core.sos.setDetails({
      type: 'trapped',
      note: ' Cafe\u0301\r\n basement ',
    });
    await world.advanceTime(MINUTE_MS);

    expect(getIncoming(receiver)).toMatchObject([
      { type: 'trapped', note: 'Café basement' },
    ]);
    expect(receiver.getActivity('Notified')).toHaveLength(1);
  });
});

describe('the position', () => {
  test.each([
    [14, getPosition(0).lat],
    [16, null],
  ])(
    'of a fix %i minutes old is sent as latitude %p',
    async (minutes, expectedLat) => {
      await startSender();
      sender.phone.setState({ hasGpsSignal: false });
      await world.advanceTime(minutes * MINUTE_MS);
      await sendSos();

      expect(getIncoming(receiver)).toMatchObject([{ lat: expectedLat }]);
    },
  );

  test('follows as a revision when a locked phone finds it after sending', async () => {
    await startSender({ hasGpsSignal: false, isForeground: false });
    await sendSos();
    await world.advanceTime(3 * MINUTE_MS);
    sender.phone.setState({ hasGpsSignal: true });
    await world.advanceTime();

    expect(getIncoming(receiver)).toMatchObject([
      { ...getPosition(0), isVerified: true },
    ]);
  });

  test('replaces an old fix when the first request of a locked phone timed out', async () => {
    await startSender();
    sender.phone.setState({ hasGpsSignal: false, isForeground: false });
    await world.advanceTime(14 * MINUTE_MS);
    moveApp(sender, 80);
    await sendSos();
    await world.advanceTime(3 * MINUTE_MS);
    sender.phone.setState({ hasGpsSignal: true });
    await world.advanceTime(MINUTE_MS);

    expect(getIncoming(receiver)[0].lon).toBeCloseTo(getPosition(80).lon, 6);
  });

  test('is not replaced by a coarse fix that agrees with it', async () => {
    await startSender();
    await sendSos();
    sender.device.geolocation.requestFix = async () => ({
      ...getPosition(600),
      accuracyMeters: 2000,
      measuredAt: world.clock.getTime(),
    });
    await world.advanceTime(6 * MINUTE_MS);

    expect(getIncoming(receiver)).toMatchObject([{ accuracyMeters: 8 }]);
  });

  test('is sent when it was first found after the repeats, with Bluetooth off', async () => {
    await startSender({ hasGpsSignal: false, isForeground: false });
    await sendSos();
    await world.advanceTime(12 * MINUTE_MS);
    sender.phone.setState({ isBluetoothOn: false });
    sender.phone.setState({ hasGpsSignal: true, isForeground: true });
    await world.advanceTime();
    sender.phone.setState({ isBluetoothOn: true });
    await world.advanceTime();

    expect(getIncoming(receiver)).toMatchObject([getPosition(0)]);
  });
});

describe('repeats', () => {
  async function connectAcknowledgingPeer() {
    await startSender({ hasGpsSignal: false });
    return world.connectScriptedPeer(
      -40,
      (packet, peer) =>
        packet.kind === 'offer' && peer.sendPacket({ ...packet, kind: 'ack' }),
    );
  }

  test('come every 30 s for 10 minutes', async () => {
    const peer = await connectAcknowledgingPeer();
    await sendSos();
    await world.advanceTime(15 * MINUTE_MS);

    expect(peer.getPackets('offer')).toHaveLength(20);
    expect(getOutgoing(sender).phase).toBe('offering');
  });

  test('stop on cancel', async () => {
    const peer = await connectAcknowledgingPeer();
    await sendSos();
    await cancelSos();
    await world.advanceTime(2 * MINUTE_MS);

    expect(peer.getPackets('offer')).toHaveLength(1);
  });

  test('with Keep sending reach a new phone three hours on, with a fresh position', async () => {
    await startSender({ isForeground: false, position: getPosition(-1000) });
    await sendSos();
    sender.core.sos.setKeepSending(true);
    moveApp(sender, -500);
    await world.advanceTime(3 * HOUR_MS);
    moveApp(receiver, -480);
    await world.advanceTime();

    expect(getIncoming(receiver)).toMatchObject([
      { isExpired: false, lon: expect.closeTo(getPosition(-500).lon, 6) },
    ]);
  });
});

describe('a cancel', () => {
  test('marks the sender safe and removes the notification', async () => {
    await startSender();
    await sendSos();
    await cancelSos();

    expect(getIncoming(receiver)).toMatchObject([
      { type: 'safe', status: 'cancelled' },
    ]);
    expect(receiver.phone.getState().notifications).toEqual([]);
  });

  test('is acknowledged only once a phone holds it', async () => {
    await startSender();
    await sendSos();
    moveApp(receiver, 1000);
    await cancelSos();
    expect(getOutgoing(sender).isCancelAcknowledged).toBe(false);

    moveApp(receiver, 40);
    await world.advanceTime();
    expect(getOutgoing(sender).isCancelAcknowledged).toBe(true);
  });
});

describe.each([-2, 2])("with the sender's clock off by %i hours", hours => {
  beforeEach(async () => {
    const clock = Object.create(world.clock);
    clock.getTime = () => world.clock.getTime() + hours * HOUR_MS;
    await startSender({}, { clock });
  });

  test("the SOS arrives with its time on the receiver's clock", async () => {
    const sendTime = world.clock.getTime();
    await sendSos();

    expect(getIncoming(receiver)).toMatchObject([
      { sentAt: sendTime, isExpired: false, hasClockMismatch: true },
    ]);
  });

  test('the cancel arrives', async () => {
    await sendSos();
    await cancelSos();

    expect(getIncoming(receiver)).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe('with Bluetooth off', () => {
  beforeEach(async () => {
    await startSender({ isBluetoothOn: false });
    await sendSos();
  });

  test('the SOS is queued and the user is asked to turn it on', () => {
    expect(getOutgoing(sender).phase).toBe('queued');
    expect(sender.phone.getState().isBluetoothPromptOpen).toBe(true);
  });

  test('for over an hour, the SOS then goes out with its press time and without the stale fix', async () => {
    const { sentAt } = getOutgoing(sender);
    sender.phone.setState({ hasGpsSignal: false });
    await world.advanceTime(HOUR_MS + MINUTE_MS);
    sender.phone.setState({ isBluetoothOn: true });
    await world.advanceTime();

    expect(getIncoming(receiver)).toMatchObject([
      { sentAt, lat: null, isExpired: false },
    ]);
    expect(getOutgoing(sender).remainingBroadcastMs).toBe(10 * MINUTE_MS);
  });

  test('a cancelled SOS never goes out', async () => {
    await cancelSos();
    sender.phone.setState({ isBluetoothOn: true });
    await world.advanceTime();

    expect(receiver.core.mesh.node.messages.listMessages()).toEqual([]);
  });
});
