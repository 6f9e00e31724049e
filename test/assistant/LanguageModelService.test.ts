import { startTestApp } from '../support/startTestApp';
import { waitUntil } from '../support/waitUntil';
import {
  createScriptedRuntime,
  describeModelFile,
  getModel,
  MODELS,
  startWithModel,
} from './support';

const waitForever = () => new Promise(() => {});

async function restartApp(app, options?) {
  const restartedApp = await app.restartApp(options);
  await restartedApp.services.languageModels.initialLoad;
  return restartedApp;
}

function listModelFiles(app) {
  return [...app.disk.fileContents.keys()].filter(path =>
    path.startsWith('models/'),
  );
}

/** A call that never settles, followed by a restart, is how a killed process looks on disk. */
async function restartAfterCrash(createRuntime) {
  const crashProcess = jest.fn(waitForever);
  const app = await startWithModel('instruct', {
    modelRuntime: createRuntime(crashProcess),
  });
  app.services.languageModels.generateText({});
  await waitUntil(() => crashProcess.mock.calls.length);
  return restartApp(app, { modelRuntime: createScriptedRuntime() });
}

test('a build without models lists none', async () => {
  const { languageModels } = (await startTestApp()).services;
  await languageModels.downloadMissingModels();

  expect(languageModels.store.getState()).toEqual({
    isLoaded: true,
    models: [],
    embedderId: null,
    canGenerate: false,
  });
});

test('a downloaded model survives a restart and is not loaded at launch', async () => {
  const app = await restartApp(await startWithModel('instruct'));

  expect(getModel(app)).toMatchObject({ state: 'installed', storedBytes: 8 });
  expect(app.modelRuntime.loadedPaths.size).toBe(0);
});

test('a file with another checksum is not installed', async () => {
  const app = await startWithModel('instruct', {
    models: { instruct: { ...MODELS.instruct, sha256: '0'.repeat(64) } },
  });

  expect(getModel(app).failure).toBe('checksumMismatch');
  expect(listModelFiles(app)).toEqual([]);
});

test('deleting a model unloads it and removes its file', async () => {
  const app = await startWithModel('instruct');
  await app.services.languageModels.generateText({});
  await app.services.languageModels.deleteModel('instruct');

  expect(app.modelRuntime.loadedPaths.size).toBe(0);
  expect(listModelFiles(app)).toEqual([]);
});

test.each([
  ['another model', { instruct: describeModelFile('successor') }],
  ['no model', {}],
])('a build that configures %s deletes the old file', async (_name, models) => {
  const app = await restartApp(await startWithModel('instruct'), { models });

  expect(listModelFiles(app)).toEqual([]);
});

test.each([
  ['the background', app => app.phone.setState({ isForeground: false })],
  [
    'low battery mode',
    app => app.core.settings.updateSettings({ isLowBatteryMode: true }),
  ],
  ['a wipe', app => app.application.wipeAllData()],
])('%s unloads the instruct model', async (_name, changeState) => {
  const app = await startWithModel('instruct');
  await app.services.languageModels.generateText({});
  expect(app.modelRuntime.loadedPaths.size).toBe(1);

  await changeState(app);
  await app.clock.advanceTime(0);

  expect(app.modelRuntime.loadedPaths.size).toBe(0);
});

test('no model loads in the background', async () => {
  const app = await startWithModel('embedder');
  app.phone.setState({ isForeground: false });

  await expect(
    app.services.languageModels.embedTexts(['burn'], 'query'),
  ).rejects.toThrow('isActive=false');
});

test.each([
  ['loading', loadModel => ({ loadModel })],
  ['the first generation', createScriptedRuntime],
])(
  'after a crash during %s, the next launch skips the model',
  async (_name, createRuntime) => {
    const app = await restartAfterCrash(createRuntime);

    await expect(app.services.languageModels.generateText({})).rejects.toThrow(
      'state=loadFailed',
    );
  },
);

test('the user can turn a crashed model back on', async () => {
  const app = await restartAfterCrash(createScriptedRuntime);
  await app.services.languageModels.clearLoadFailure('instruct');

  expect(app.services.languageModels.store.getState().canGenerate).toBe(true);
});

test('a model that ran is still on after a restart', async () => {
  const app = await startWithModel('instruct');
  await app.services.languageModels.generateText({});

  expect(getModel(await restartApp(app)).state).toBe('installed');
});

test('queries and documents get their own prefixes', async () => {
  const app = await startWithModel('embedder');
  await app.services.languageModels.embedTexts(['burn'], 'query');
  await app.services.languageModels.embedTexts(['Cool it.'], 'document');

  expect(app.modelRuntime.embeddedTexts).toEqual([
    'query: burn',
    'passage: Cool it.',
  ]);
});
