import {
  createMeshWorld,
  getIncoming,
  getOutgoing,
  getPosition,
  HOUR_MS,
  MINUTE_MS,
  moveApp,
} from '../support/meshWorld';

const LIFETIME_MS = HOUR_MS + 10 * MINUTE_MS;

let world, sender, receiver;
beforeEach(async () => {
  world = createMeshWorld();
  receiver = await startAppWithOwnClock(40);
  sender = await startAppWithOwnClock(0);
  await sendSos();
});

const startAppWithOwnClock = eastMeters =>
  world.startApp(eastMeters, {}, { clock: Object.create(world.clock) });
const shiftClock = ({ clock }, shiftMs) =>
  clock.setTime(clock.getTime() + shiftMs);

async function sendSos() {
  sender.core.sos.sendSos();
  await world.advanceTime();
}

describe('an expired SOS', () => {
  beforeEach(() => world.advanceTime(LIFETIME_MS));

  test('is not restarted by editing the note', () => {
    sender.core.sos.setDetails({ type: 'fire', note: 'Kitchen' });

    expect(getOutgoing(sender).phase).toBe('expired');
  });

  test('raises a new alarm when it is sent again', async () => {
    await sendSos();

    expect(receiver.getActivity('Notified')).toHaveLength(2);
  });

  test('restarted by Keep sending has the note that was edited meanwhile', async () => {
    sender.core.sos.setDetails({ type: 'fire', note: 'Kitchen' });
    sender.core.sos.setKeepSending(true);
    await world.advanceTime();

    expect(getIncoming(receiver)[0].note).toBe('Kitchen');
  });

  test('sent again with Bluetooth off has the new position for a text message', async () => {
    sender.phone.setState({ isBluetoothOn: false });
    moveApp(sender, 5000);
    await sendSos();

    expect(getOutgoing(sender)).toMatchObject(getPosition(5000));
  });

  test('sent again after the clock was set back counts no old receipt', async () => {
    moveApp(receiver, 1000);
    shiftClock(sender, -2 * HOUR_MS);
    await sendSos();

    expect(getOutgoing(sender).peerCount).toBe(0);
  });
});

describe('an SOS that Bluetooth paused for over an hour', () => {
  beforeEach(async () => {
    sender.phone.setState({ isBluetoothOn: false, hasGpsSignal: false });
    await world.advanceTime(LIFETIME_MS);
  });

  test('raises its new alarm without the old position', async () => {
    sender.phone.setState({ isBluetoothOn: true });
    await world.advanceTime();

    expect(receiver.phone.getState().notifications).toMatchObject([
      { body: expect.stringContaining('Location unknown') },
    ]);
  });

  test('has the new position for a text message', async () => {
    moveApp(sender, 5000);
    sender.phone.setState({ hasGpsSignal: true });
    await world.advanceTime(5 * MINUTE_MS);

    expect(getOutgoing(sender)).toMatchObject(getPosition(5000));
  });
});

describe.each([-2, 2, 48])(
  "after the receiver's clock shifts by %i hours",
  hours => {
    beforeEach(() => shiftClock(receiver, hours * HOUR_MS));

    test('the SOS shows its real age within a minute', async () => {
      await world.advanceTime(MINUTE_MS);

      expect(getIncoming(receiver)).toMatchObject([
        {
          isExpired: false,
          sentAt: expect.closeTo(receiver.clock.getTime() - 65_000, -4),
        },
      ]);
    });

    test('the SOS expires after its hour', async () => {
      moveApp(sender, 1000);
      await world.advanceTime(HOUR_MS);

      expect(getIncoming(receiver)).toMatchObject([{ isExpired: true }]);
    });
  },
);

test("a live SOS stays active when the receiver's clock was set forward across a restart", async () => {
  shiftClock(receiver, 2 * HOUR_MS);
  receiver = await receiver.restartApp();
  await world.advanceTime();

  expect(getIncoming(receiver)).toMatchObject([{ isExpired: false }]);
});
