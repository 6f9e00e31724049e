import { startTestApp } from '../support/startTestApp';

async function startAppWithData() {
  const app = await startTestApp();
  await app.core.settings.updateSettings({ theme: 'dark' });
  await app.services.storage.encryptedFiles.writeFile('note', Uint8Array.of(1));
  return app;
}

test.each([
  ['keystoreUnavailable', () => ({ isKeystoreLocked: true })],
  ['keyMissing', () => ({ secrets: {} })],
  [
    'databaseUnreadable',
    secrets => ({ secrets: { ...secrets, databaseKey: '00'.repeat(32) } }),
  ],
])(
  '%s neither replaces keys nor deletes data',
  async (expectedFailure, createFault) => {
    const firstRun = await startAppWithData();
    const { secrets } = firstRun.phone.getState();
    firstRun.phone.setState(createFault(secrets));
    const faultySecrets = firstRun.phone.getState().secrets;

    const app = await firstRun.restartApp();
    expect(app.application.store.getState()).toMatchObject({
      storageFailure: expectedFailure,
      services: null,
    });
    expect(app.phone.getState().secrets).toEqual(faultySecrets);

    app.phone.setState({ isKeystoreLocked: false, secrets });
    await app.application.openStorage();
    expect(app.core.settings.store.getState().theme).toBe('dark');
    expect(await app.services.storage.encryptedFiles.readFile('note')).toEqual(
      Uint8Array.of(1),
    );
  },
);

test('a wipe replaces all three keys', async () => {
  const app = await startAppWithData();
  const oldKeys = Object.values(app.phone.getState().secrets);
  await app.application.wipeAllData();

  expect(
    new Set([...oldKeys, ...Object.values(app.phone.getState().secrets)]).size,
  ).toBe(6);
});

test('a wipe deletes files and settings', async () => {
  const app = await startAppWithData();
  await app.application.wipeAllData();

  expect(app.disk.fileContents.size).toBe(0);
  expect(app.core.settings.store.getState().theme).toBe('system');
});

test('a wipe interrupted after its first step finishes at the next launch', async () => {
  const firstRun = await startAppWithData();
  await firstRun.device.databaseDriver.deleteDatabase();

  expect((await firstRun.restartApp()).disk.fileContents.size).toBe(0);
});

test('storage from before a wipe rejects writes', async () => {
  const app = await startAppWithData();
  const { encryptedFiles } = app.services.storage;
  await app.application.wipeAllData();

  await expect(
    encryptedFiles.writeFile('late', Uint8Array.of(1)),
  ).rejects.toThrow('Storage is closed');
});
