import { inspect } from 'node:util';
import { z } from 'zod';
import { writeDocument } from '../../src/storage/queries/documents';
import { createCrashReporter } from '../support/crashReporter';
import { startTestApp } from '../support/startTestApp';

const MARKER = 'penicillin';

async function startApp(settings = {}) {
  const app = await startTestApp({
    crashReporter: createCrashReporter(),
    diagnostics: { logError() {}, subscribeToUncaughtErrors: () => () => {} },
  });
  await app.core.settings.updateSettings(settings);
  return app;
}

const restartApp = app =>
  app.restartApp({ crashReporter: createCrashReporter() });
const setAnalytics = (app, analytics) =>
  app.core.settings.updateSettings({ analytics });
const reportCrash = app => app.core.scope.reportError(new RangeError('Crash'));

test('a new install never enables the reporter', async () => {
  const app = await startApp();

  expect(app.crashReporter.enabledValues).not.toContain(true);
});

test('a crash with analytics on is recorded with its type and frames', async () => {
  const app = await startApp({ analytics: true });
  reportCrash(app);

  expect(app.crashReporter.reports).toHaveLength(1);
  expect(app.crashReporter.reports[0].stack).toMatch(
    /^RangeError: .*\n {4}at reportCrash /,
  );
});

test('a crash from before consent is not recorded after it', async () => {
  const app = await startApp();
  reportCrash(app);
  await setAnalytics(app, true);

  expect(app.crashReporter.reports).toEqual([]);
});

test('turning analytics off takes effect before the save completes', async () => {
  const app = await startApp({ analytics: true });
  const save = setAnalytics(app, false);
  reportCrash(app);

  expect(app.crashReporter.enabledValues.at(-1)).toBe(false);
  expect(app.crashReporter.reports).toEqual([]);
  await save;
});

test('a launch with stored consent never disables the reporter', async () => {
  const app = await restartApp(await startApp({ analytics: true }));

  expect(app.crashReporter.enabledValues).toEqual([true]);
});

test('analytics turned off on a full disk stays off after a restart', async () => {
  const app = await startApp({ analytics: true });
  app.phone.setState({ freeBytes: 0 });
  await setAnalytics(app, false);

  expect((await restartApp(app)).crashReporter.enabledValues).toEqual([false]);
});

test('the last of two concurrent toggles is stored', async () => {
  const app = await startApp();
  await Promise.all([setAnalytics(app, true), setAnalytics(app, false)]);

  expect((await restartApp(app)).crashReporter.enabledValues).toEqual([false]);
});

test('the reporter is not started while storage is locked', async () => {
  const app = await startApp({ analytics: true });
  app.phone.setState({ isKeystoreLocked: true });

  expect((await restartApp(app)).crashReporter.enabledValues).toEqual([]);
});

test.each([
  ['Drizzle', orm => writeDocument(orm, 'profile', { allergies: MARKER })],
  ['zod', async () => z.strictObject({}).parse({ [MARKER]: true })],
  ['JSON', async () => JSON.parse(MARKER)],
])(
  'a report omits the user text that a %s error quotes',
  async (_name, fail) => {
    const app = await startApp({ analytics: true });
    app.phone.setState({ freeBytes: 0 });
    const error = await fail(app.services.storage.database.orm).catch(
      thrownError => thrownError,
    );
    app.core.scope.reportError(error);

    expect(error.message).toContain(MARKER);
    expect(app.crashReporter.reports).not.toEqual([]);
    expect(inspect(app.crashReporter.reports)).not.toContain(MARKER);
  },
);
