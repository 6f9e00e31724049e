import {
  createMeshWorld,
  getIncoming,
  getOutgoing,
  HOUR_MS,
} from '../support/meshWorld';

let world, sender, receiver;
beforeEach(async () => {
  world = createMeshWorld();
  receiver = await world.startApp(40);
  sender = await world.startApp(0);
});
afterEach(() => jest.restoreAllMocks());

async function sendSos() {
  sender.core.sos.sendSos();
  await world.advanceTime();
}

async function restartSender(phoneState = {}) {
  sender.phone.setState(phoneState);
  sender = await sender.restartApp();
  await world.advanceTime();
}

async function unlockStorage() {
  sender.phone.setState({ isKeystoreLocked: false });
  await sender.application.openStorage();
  await world.advanceTime();
}

test('a killed app resumes the same SOS with its receipts', async () => {
  await sendSos();
  const { id, sentAt } = getOutgoing(sender);
  await restartSender();

  expect(getOutgoing(sender)).toMatchObject({
    id,
    sentAt,
    phase: 'broadcasting',
    peerCount: 1,
  });
});

test('a killed app does not resume a cancelled SOS', async () => {
  await sendSos();
  sender.core.sos.cancelSos();
  await world.advanceTime();
  await restartSender();

  expect(getOutgoing(sender).phase).toBe('cancelled');
});

test('an SOS that expired while the app was closed is not sent again', async () => {
  await sendSos();
  world.clock.setTime(world.clock.getTime() + 48 * HOUR_MS);
  await restartSender({ position: { lat: 0, lon: 0 } });

  expect(getOutgoing(sender).phase).toBe('expired');
});

test('a restarted receiver keeps the SOS without a second alarm', async () => {
  await sendSos();
  receiver = await receiver.restartApp();
  await world.advanceTime(30_000);

  expect(getIncoming(receiver)).toHaveLength(1);
  expect(receiver.getActivity('Notified')).toHaveLength(1);
});

test('a failed write does not stop a send', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  sender.phone.setState({ freeBytes: 0 });
  await sendSos();

  expect(consoleError).toHaveBeenCalled();
  expect(getIncoming(receiver)).toHaveLength(1);
});

test('a wipe stops the SOS and never declares the sender safe', async () => {
  await sendSos();
  await sender.application.wipeAllData();
  await world.advanceTime();

  expect(getOutgoing(sender)).toBeNull();
  expect(getIncoming(receiver)).toMatchObject([{ type: 'other' }]);
});

describe('without storage', () => {
  test('an SOS is signed and delivered', async () => {
    await restartSender({ isKeystoreLocked: true });
    await sendSos();

    expect(getIncoming(receiver)).toMatchObject([{ isVerified: true }]);
  });

  test('an SOS can be cancelled after storage opens and the app restarts', async () => {
    await restartSender({ isKeystoreLocked: true });
    await sendSos();
    await unlockStorage();
    await restartSender();
    sender.core.sos.cancelSos();
    await world.advanceTime();

    expect(getIncoming(receiver)).toMatchObject([{ status: 'cancelled' }]);
  });

  test('one cancel ends both a stored SOS and one begun before storage opened', async () => {
    await sendSos();
    await restartSender({ isKeystoreLocked: true });
    await sendSos();
    await unlockStorage();
    sender.core.sos.cancelSos();
    await world.advanceTime();

    expect(getIncoming(receiver).map(sos => sos.status)).toEqual([
      'cancelled',
      'cancelled',
    ]);
  });

  test("the user's own SOS stops showing as incoming once storage opens", async () => {
    await sendSos();
    await restartSender({ isKeystoreLocked: true });
    await unlockStorage();

    expect(getIncoming(sender)).toEqual([]);
    expect(getOutgoing(sender).peerCount).toBe(1);
  });
});
