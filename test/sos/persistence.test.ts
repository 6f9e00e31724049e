import {
  createMeshWorld,
  getIncoming,
  getOutgoing,
  HOUR_MS,
  MINUTE_MS,
  moveApp,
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

test('a cancel that a full disk refused is saved once there is space', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await sendSos();
  moveApp(receiver, 1000);
  const { freeBytes } = sender.phone.getState();
  sender.phone.setState({ freeBytes: 0 });
  sender.core.sos.cancelSos();
  await world.advanceTime();
  sender.phone.setState({ freeBytes, isForeground: false });
  await world.advanceTime();
  await restartSender();

  expect(getOutgoing(sender).phase).toBe('cancelled');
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

  test('an SOS that a neighbor returned first still counts new receipts', async () => {
    await sendSos();
    await world.advanceTime(11 * MINUTE_MS);
    await restartSender({ isKeystoreLocked: true });
    await unlockStorage();
    await world.startApp(80);
    await world.advanceTime();

    expect(getOutgoing(sender).peerCount).toBe(2);
  });

  test('cancelling a queued SOS also ends the stored one', async () => {
    await sendSos();
    await restartSender({ isKeystoreLocked: true, isBluetoothOn: false });
    await sendSos();
    sender.core.sos.cancelSos();
    sender.phone.setState({ isBluetoothOn: true });
    await unlockStorage();

    expect(getIncoming(receiver)).toMatchObject([{ status: 'cancelled' }]);
  });

  test('the status follows a stored SOS that keeps sending after a newer one has stopped', async () => {
    await sendSos();
    sender.core.sos.setKeepSending(true);
    await world.advanceTime();
    await restartSender({ isKeystoreLocked: true });
    await sendSos();
    await unlockStorage();
    await world.advanceTime(HOUR_MS + 11 * MINUTE_MS);

    expect(getOutgoing(sender).phase).toBe('broadcasting');
  });

  test('a cancel received before storage opens ends the stored SOS', async () => {
    await sendSos();
    receiver.phone.setState({ isKeystoreLocked: true });
    receiver = await receiver.restartApp();
    sender.core.sos.cancelSos();
    await world.advanceTime();
    receiver.phone.setState({ isKeystoreLocked: false });
    await receiver.application.openStorage();

    expect(getIncoming(receiver)).toMatchObject([{ status: 'cancelled' }]);
  });
});
