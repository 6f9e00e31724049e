import { createMeshWorld, getOutgoing } from '../support/meshWorld';

let world, clock, app;
beforeEach(async () => {
  world = createMeshWorld();
  clock = Object.create(world.clock);
  app = await world.startApp(0, {}, { clock });
});

async function holdButton(durationMs) {
  app.core.sos.beginHold();
  await world.advanceTime(durationMs);
  app.core.sos.endHold();
  await world.advanceTime();
}

test('a hold of 2999 ms sends nothing', async () => {
  await holdButton(2999);

  expect(getOutgoing(app)).toBeNull();
});

test('a hold of 3000 ms sends', async () => {
  await holdButton(3000);

  expect(getOutgoing(app)).toMatchObject({ phase: 'broadcasting' });
});

test('late ticks on a busy JS thread do not add up', async () => {
  clock.setTimer = (callback, delayMs) =>
    world.clock.setTimer(callback, delayMs + 200);
  await holdButton(3200);

  expect(getOutgoing(app)).toMatchObject({ phase: 'broadcasting' });
});

test('leaving the foreground ends a hold whose release never arrives', async () => {
  app.core.sos.beginHold();
  await world.advanceTime(1000);
  app.phone.setState({ isForeground: false });
  await world.advanceTime();

  expect(getOutgoing(app)).toBeNull();
});

test('a hold gives a haptic tick each second and one on sending', async () => {
  await holdButton(3000);

  expect(app.phone.getState().hapticCount).toBe(4);
});
