import { startTestApp } from '../support/startTestApp';

const getAppliedAt = app => app.core.tourniquet.store.getState().appliedAt;

test('the time survives a restart', async () => {
  const app = await startTestApp();
  const expected = app.clock.getTime();
  await app.core.tourniquet.recordTime();
  await app.clock.advanceTime(60_000);

  expect(getAppliedAt(await app.restartApp())).toBe(expected);
});

test('a time recorded without storage replaces the stored one when storage opens', async () => {
  const firstApp = await startTestApp();
  await firstApp.core.tourniquet.recordTime();
  await firstApp.clock.advanceTime(60_000);
  firstApp.phone.setState({ isKeystoreLocked: true });
  const app = await firstApp.restartApp();
  await app.core.tourniquet.recordTime();

  app.phone.setState({ isKeystoreLocked: false });
  await app.application.openStorage();
  await app.clock.yieldThread();

  expect(getAppliedAt(await app.restartApp())).toBe(app.clock.getTime());
});

test('a cleared time stays cleared after a restart', async () => {
  const app = await startTestApp();
  await app.core.tourniquet.recordTime();
  await app.core.tourniquet.clearTime();

  expect(getAppliedAt(await app.restartApp())).toBeNull();
});
