import { createBlePeripheral } from '../../src/native/blePeripheral';
import { MESH_PROFILE } from '../../src/services/mesh/wire/protocol';
import {
  createMeshWorld,
  getIncoming,
  HOUR_MS,
  MINUTE_MS,
} from '../support/meshWorld';
import { GRANTED_PERMISSIONS, startTestApp } from '../support/startTestApp';

let world;
beforeEach(() => {
  world = createMeshWorld();
});

/** Records each scan that starts from now on. */
function recordScans({ device, clock }) {
  const { startScan } = device.radio;
  const scans = [];
  device.radio.startScan = options => {
    const scan = { options, startTime: clock.getTime(), endTime: Infinity };
    const stopScan = startScan(options);
    scans.push(scan);
    return () => {
      scan.endTime = clock.getTime();
      stopScan();
    };
  };
  return scans;
}

function sumScanMs(scans) {
  return scans.reduce(
    (sum, scan) =>
      sum + Math.min(scan.endTime, world.clock.getTime()) - scan.startTime,
    0,
  );
}

test('the radio is not used before the permission is granted', async () => {
  const radio = { subscribeToState: jest.fn() };
  const app = await startTestApp({ deviceOverrides: { radio } });
  await app.clock.advanceTime(MINUTE_MS);

  expect(radio.subscribeToState).not.toHaveBeenCalled();
});

test('a queued SOS goes out when the permission is granted in the system settings', async () => {
  const sender = await world.startApp(0, {
    permissions: { ...GRANTED_PERMISSIONS, bluetooth: 'blocked' },
  });
  const receiver = await world.startApp(40);
  sender.core.sos.sendSos();
  await world.advanceTime();
  sender.phone.setState({
    permissions: GRANTED_PERMISSIONS,
    isForeground: false,
  });
  await world.advanceTime();

  expect(getIncoming(receiver)).toHaveLength(1);
});

describe('the scan', () => {
  test.each([
    [false, 6],
    [true, 2],
  ])(
    'of an idle background app with isLowBatteryMode %p runs %i minutes an hour',
    async (isLowBatteryMode, expectedMinutes) => {
      const app = await world.startApp(0);
      await app.core.settings.updateSettings({ isLowBatteryMode });
      const scans = recordScans(app);
      app.phone.setState({ isForeground: false });
      await world.advanceTime(HOUR_MS);

      expect(sumScanMs(scans)).toBe(expectedMinutes * MINUTE_MS);
    },
  );

  test('never pauses during an SOS in low battery mode', async () => {
    const app = await world.startApp(0, { isForeground: false });
    await app.core.settings.updateSettings({ isLowBatteryMode: true });
    const scans = recordScans(app);
    app.core.sos.sendSos();
    await world.advanceTime(10 * MINUTE_MS);

    expect(sumScanMs(scans)).toBe(10 * MINUTE_MS);
  });

  test("stays within Android's five starts in 30 s", async () => {
    const app = await world.startApp(0, { isBluetoothOn: false });
    const scans = recordScans(app);
    app.core.sos.sendSos();
    for (let count = 0; count < 20; count += 1) {
      app.phone.setState({ isBluetoothOn: count % 2 === 1 });
      await world.advanceTime(1000);
    }

    expect(scans).toHaveLength(5);
  });

  test('restarts after an error', async () => {
    const app = await world.startApp(0);
    const scans = recordScans(app);
    app.core.sos.sendSos();
    scans[0].options.onError(new Error('Location services are disabled'));
    await world.advanceTime(10_000);

    expect(scans).toHaveLength(2);
  });
});

describe('with background relaying off', () => {
  let app;
  beforeEach(async () => {
    app = await world.startApp(0);
    await app.core.settings.updateSettings({ isBackgroundRelayEnabled: false });
  });

  test('the foreground service stops', async () => {
    await world.advanceTime();

    expect(app.phone.getState().foregroundService).toBeNull();
  });

  test("the user's own SOS keeps the foreground service running", async () => {
    app.core.sos.sendSos();
    app.phone.setState({ isForeground: false });
    await world.advanceTime();

    expect(app.phone.getState().foregroundService).toEqual({
      title: 'Sending SOS',
      body: 'Nobody has received it yet.',
      usesLocation: true,
      keepsCpuAwake: true,
    });
  });
});

describe('the peripheral adapter', () => {
  function subscribeCentral(maxValueLength = 20) {
    const emitters = {};
    const listener = { onValue: jest.fn(), onClose: jest.fn() };
    let link;
    createBlePeripheral({
      startServer: async () => {},
      onSubscribe: emit => (emitters.emitSubscribe = emit),
      onUnsubscribe: emit => (emitters.emitUnsubscribe = emit),
      onWrite: emit => (emitters.emitWrite = emit),
    }).startPeripheral(MESH_PROFILE, newLink => {
      link = newLink;
      link.startListening(listener);
    });
    emitters.emitSubscribe({ centralId: 'first', maxValueLength });
    return { ...emitters, link, listener };
  }

  test("delivers only its own central's writes to a link", () => {
    const { emitWrite, listener } = subscribeCentral();
    emitWrite({ centralId: 'first', valueBase64: 'AQI=' });
    emitWrite({ centralId: 'second', valueBase64: 'AwQ=' });

    expect(listener.onValue.mock.calls).toEqual([[Uint8Array.of(1, 2)]]);
  });

  test('closes a link once', () => {
    const { emitUnsubscribe, listener } = subscribeCentral();
    emitUnsubscribe({ centralId: 'first' });
    emitUnsubscribe({ centralId: 'first' });

    expect(listener.onClose).toHaveBeenCalledTimes(1);
  });

  test('limits values to 512 bytes at an MTU of 517', () => {
    expect(subscribeCentral(514).link.maxValueLength).toBe(512);
  });
});
