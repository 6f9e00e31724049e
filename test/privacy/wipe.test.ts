import { isEqual } from 'es-toolkit';
import { PARK_BBOX, startMapApp } from '../maps/support';
import { createCrashReporter } from '../support/crashReporter';
import {
  createMeshWorld,
  getIncoming,
  getOutgoing,
} from '../support/meshWorld';
import { GRANTED_PERMISSIONS, startTestApp } from '../support/startTestApp';
import { waitUntil } from '../support/waitUntil';

async function startAppWithData() {
  const app = await startTestApp({
    crashReporter: createCrashReporter(),
    phoneState: { permissions: GRANTED_PERMISSIONS, isAirplaneMode: true },
  });
  await app.core.settings.updateSettings({ analytics: true, theme: 'dark' });
  await app.services.storage.encryptedFiles.writeFile('note', Uint8Array.of(1));
  await app.device.notifications.showNotification({ id: 'flood' });
  return { app, oldKeys: Object.values(app.phone.getState().secrets) };
}

function listRemainingData(app, oldKeys) {
  const { secrets, notifications } = app.phone.getState();
  const { analytics, theme } = app.core.settings.store.getState();
  return [
    ...app.disk.fileContents.keys(),
    ...notifications,
    ...Object.values(secrets).filter(key => oldKeys.includes(key)),
    ...(isEqual([analytics, theme], [false, 'system']) ? [] : ['settings']),
  ];
}

test('a wipe leaves no file, notification, key or setting', async () => {
  const { app, oldKeys } = await startAppWithData();
  await app.application.wipeAllData();

  expect(listRemainingData(app, oldKeys)).toEqual([]);
});

test.each([
  ['notifications', 'cancelAllNotifications'],
  ['keystore', 'deleteAllSecrets'],
  ['fileSystem', 'deletePath'],
  ['keystore', 'writeSecret'],
])(
  'a wipe killed in %s.%s finishes at the next launch',
  async (capability, method) => {
    const { app, oldKeys } = await startAppWithData();
    const { deleteDatabase } = app.device.databaseDriver;
    await new Promise(onKilled => {
      app.device.databaseDriver.deleteDatabase = () => {
        app.device[capability][method] = () => new Promise(() => onKilled());
        return deleteDatabase();
      };
      app.application.wipeAllData();
    });

    expect(listRemainingData(await app.restartApp(), oldKeys)).toEqual([]);
  },
);

test('a keystore failure rejects the wipe and does not spare the files', async () => {
  const { app } = await startAppWithData();
  app.device.keystore.deleteAllSecrets = () =>
    Promise.reject(new Error('Locked'));

  await expect(app.application.wipeAllData()).rejects.toThrow('incomplete');
  expect(app.disk.fileContents.size).toBe(0);
});

test('a cleanup that throws does not stop the wipe', async () => {
  const { app, oldKeys } = await startAppWithData();
  app.device.diagnostics.logError = () => {};
  app.core.scope.addCleanup(() => JSON.parse(''));
  await app.application.wipeAllData();

  expect(listRemainingData(app, oldKeys)).toEqual([]);
});

test('a wipe disables the crash reporter', async () => {
  const { app } = await startAppWithData();
  await app.application.wipeAllData();

  expect(app.crashReporter.enabledValues.at(-1)).toBe(false);
});

test('a wipe clears the system caches', async () => {
  const { app } = await startAppWithData();
  app.device.system.clearCaches = jest.fn(async () => {});
  await app.application.wipeAllData();

  expect(app.device.system.clearCaches).toHaveBeenCalled();
});

test('a wipe aborts a running download', async () => {
  const responses = [];
  const { app } = await startMapApp({
    handleTile: (_request, response) => responses.push(response),
  });
  await app.services.regions.addRegion('Park', PARK_BBOX);
  await waitUntil(() => responses.length > 0);
  await app.application.wipeAllData();
  await waitUntil(() => responses.every(response => response.closed));

  expect(app.disk.fileContents.size).toBe(0);
});

test('a wipe stops speech', async () => {
  const { app } = await startAppWithData();
  const signal = await new Promise(onSpeech => {
    app.device.speechOutput.speakText = (_text, _voiceId, speechSignal) =>
      new Promise(() => onSpeech(speechSignal));
    app.core.readAloud.startPlayback('Trapped in the basement');
  });
  await app.application.wipeAllData();

  expect(signal.aborted).toBe(true);
});

describe('during an SOS', () => {
  async function wipeDuringSos() {
    const world = createMeshWorld();
    const sender = await world.startApp(0);
    const receiver = await world.startApp(20);
    sender.core.sos.setDetails({ type: 'trapped', note: 'Basement' });
    sender.core.sos.sendSos();
    await world.advanceTime();
    await sender.application.wipeAllData();
    await world.advanceTime(30_000);
    return { world, sender, receiver };
  }

  test('a wipe clears the SOS and its note from memory', async () => {
    const { sender } = await wipeDuringSos();

    expect(getOutgoing(sender)).toBeNull();
    expect(sender.core.sos.store.getState().details.note).toBe('');
  });

  test('a wipe does not declare the sender safe', async () => {
    const { receiver } = await wipeDuringSos();

    expect(getIncoming(receiver)[0].status).not.toBe('cancelled');
  });

  test('a neighbor does not hand the SOS back to the wiped phone', async () => {
    const { sender } = await wipeDuringSos();

    expect(getIncoming(sender)).toEqual([]);
  });

  test('a wipe stops the foreground service', async () => {
    const { sender } = await wipeDuringSos();

    expect(sender.phone.getState().foregroundService).toBeNull();
  });

  test('a new SOS goes out before first run has finished', async () => {
    const { world, sender, receiver } = await wipeDuringSos();
    sender.core.sos.sendSos();
    await world.advanceTime(30_000);

    expect(getIncoming(receiver)).toHaveLength(2);
  });

  test('finishing first run restarts the foreground service', async () => {
    const { world, sender } = await wipeDuringSos();
    await sender.core.settings.updateSettings({ isOnboarded: true });
    await world.advanceTime(0);

    expect(sender.phone.getState().foregroundService).not.toBeNull();
  });
});

test('a wipe killed while it waits for the stick finishes at the next launch', async () => {
  const { app, oldKeys } = await startAppWithData();
  await new Promise(onKilled => {
    app.core.stick.unpairStick = () => new Promise(() => onKilled());
    app.application.wipeAllData();
  });

  expect(listRemainingData(await app.restartApp(), oldKeys)).toEqual([]);
});
