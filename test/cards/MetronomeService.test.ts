import { VirtualClock } from '../../dev/node/VirtualClock';
import { startTestApp } from '../support/startTestApp';

class DelayedClock extends VirtualClock {
  latencyMs = 0;

  setTimer(callback, delayMs) {
    return super.setTimer(callback, delayMs + this.latencyMs);
  }
}

async function startMetronome(latencyMs = 0) {
  const app = await startTestApp({ clock: new DelayedClock() });
  app.clock.latencyMs = latencyMs;
  app.core.metronome.startBeat();
  return {
    app,
    metronome: app.core.metronome,
    getHapticCount: () => app.phone.getState().hapticCount,
  };
}

test('plays 1,100 beats in ten minutes when every timer is 40 ms late', async () => {
  const { app, getHapticCount } = await startMetronome(40);
  await app.clock.advanceTime(600_000);

  expect(getHapticCount()).toBe(1100);
});

test('skips the beats missed during a suspension', async () => {
  const { app, metronome, getHapticCount } = await startMetronome(60_000);
  app.clock.latencyMs = 0;
  await app.clock.advanceTime(60_600);

  expect(getHapticCount()).toBe(2);
  expect(metronome.store.getState().beatIndex).toBe(111);
});

test('starting twice does not double the rate', async () => {
  const { app, metronome, getHapticCount } = await startMetronome();
  metronome.startBeat();
  const initialCount = getHapticCount();
  await app.clock.advanceTime(60_100);

  expect(getHapticCount() - initialCount).toBe(110);
});

test('stops only when the last card closes', async () => {
  const { metronome } = await startMetronome();
  const closeFirstCard = metronome.registerCard();
  const closeSecondCard = metronome.registerCard();

  closeSecondCard();
  expect(metronome.store.getState().beatIndex).toBe(0);
  closeFirstCard();
  expect(metronome.store.getState().beatIndex).toBeNull();
});
