import { getOutgoing, HOUR_MS, MINUTE_MS, moveApp } from '../support/meshWorld';
import {
  createPairedWorld,
  createUnpairedWorld,
  OUT_OF_RANGE_METERS,
  startPairing,
} from './support';

async function pressOutOfRange() {
  const { world, owner, stick } = await createPairedWorld();
  moveApp(owner, OUT_OF_RANGE_METERS);
  await world.advanceTime();
  const pressedAt = world.clock.getTime();
  await stick.pressButton();
  return { world, owner, stick, pressedAt };
}

async function returnToRange(world, owner) {
  moveApp(owner, 0);
  await world.advanceTime();
}

function expectSentAt(owner, expectedTime) {
  expect(
    Math.abs(getOutgoing(owner).sentAt - expectedTime),
  ).toBeLessThanOrEqual(1000);
}

describe('in range', () => {
  test('a press creates an SOS with the time of the press', async () => {
    const { world, owner, stick } = await createPairedWorld();
    const pressedAt = world.clock.getTime();
    await stick.pressButton();

    expect(getOutgoing(owner).phase).toBe('broadcasting');
    expectSentAt(owner, pressedAt);
  });

  test("a press keeps its real time when the phone's clock has changed since connecting", async () => {
    const { world, owner, stick } = await createPairedWorld();
    const clock = Object.create(world.clock);
    const restartedOwner = await owner.restartApp({ clock });
    await world.advanceTime();
    clock.setTime(clock.getTime() + 2 * HOUR_MS);
    const pressedAt = clock.getTime();
    await stick.pressButton();

    expectSentAt(restartedOwner, pressedAt);
  });

  test('a press works with both the stick and the phone locked', async () => {
    const { world, owner, stick } = await createPairedWorld();
    owner.phone.setState({ isForeground: false });
    await world.advanceTime(5 * MINUTE_MS);
    expect(stick.bangle.getState().isLocked).toBe(true);
    await stick.pressButton();

    expect(getOutgoing(owner).phase).toBe('broadcasting');
  });

  test('the stick says that nobody has the SOS while no receipt exists', async () => {
    const { stick } = await createPairedWorld();
    await stick.pressButton();

    expect(stick.getScreenText()).toContain(
      'SENT TO PHONE\nPhone has it, nobody yet',
    );
  });

  test('the stick says received once another phone has signed a receipt', async () => {
    const { world, stick } = await createPairedWorld();
    await world.startApp(30);
    await stick.pressButton();

    expect(stick.getScreenText()).toContain(
      'SOS RECEIVED\nOther phones reached: 1',
    );
  });

  test('a press is shown as not sent until a repeat of it gets through', async () => {
    const { world, stick } = await createPairedWorld();
    stick.hardware.nrf.shouldDropNotification = () => true;
    await stick.pressButton();
    expect(stick.getScreenText()).toContain('SOS NOT SENT');

    stick.hardware.nrf.shouldDropNotification = () => false;
    await world.advanceTime();
    expect(stick.getScreenText()).toContain('SENT TO PHONE');
  });

  test('a press after a cancel starts a new SOS', async () => {
    const { owner, stick } = await createPairedWorld();
    await stick.pressButton();
    owner.core.sos.cancelSos();
    await stick.pressButton();

    expect(getOutgoing(owner).phase).toBe('broadcasting');
  });

  test('a press from before pairing sends nothing', async () => {
    const { world, owner, stick } = await createUnpairedWorld();
    await stick.pressButton();
    await startPairing(world, owner);
    await stick.tapText('Pair');

    expect(getOutgoing(owner)).toBeNull();
  });
});

describe('out of range', () => {
  test('the stick says that the phone is unreachable', async () => {
    const { stick } = await pressOutOfRange();

    expect(stick.getScreenText()).toContain('SOS NOT SENT\nPhone unreachable');
  });

  test.each([
    ['waiting', () => {}],
    ['a reboot', stick => stick.reboot()],
    ['a flat battery', stick => stick.rechargeFromFlat()],
    ['a second press', stick => stick.pressButton()],
  ])(
    'the press arrives with its real time after %s',
    async (_name, interrupt) => {
      const { world, owner, stick, pressedAt } = await pressOutOfRange();
      await world.advanceTime(2 * MINUTE_MS);
      await interrupt(stick);
      await returnToRange(world, owner);

      expectSentAt(owner, pressedAt);
    },
  );

  test('a press made while the clock reads 1970 arrives with its real time', async () => {
    const { world, owner, stick } = await createPairedWorld();
    moveApp(owner, OUT_OF_RANGE_METERS);
    stick.rechargeFromFlat();
    const pressedAt = world.clock.getTime();
    await stick.pressButton();
    await world.advanceTime(2 * MINUTE_MS);
    await returnToRange(world, owner);

    expectSentAt(owner, pressedAt);
  });

  test('a press whose acknowledgment was lost does not restart a canceled SOS', async () => {
    const { world, owner, stick } = await pressOutOfRange();
    const { files: filesWithPress } = stick.bangle.getState();
    await returnToRange(world, owner);
    owner.core.sos.cancelSos();
    await world.advanceTime();
    stick.bangle.setState({ files: filesWithPress });
    stick.reboot();
    const restartedOwner = await owner.restartApp();
    await world.advanceTime();

    expect(getOutgoing(restartedOwner).phase).toBe('cancelled');
    expect(stick.getScreenText()).toContain('READY');
  });

  test('a press canceled on the stick sends nothing', async () => {
    const { world, owner, stick } = await pressOutOfRange();
    await stick.tapText('Cancel SOS');
    await stick.tapText('Yes, cancel');
    await returnToRange(world, owner);

    expect(stick.getScreenText()).toContain('READY');
    expect(getOutgoing(owner)).toBeNull();
  });

  test('an unconfirmed cancel keeps the press', async () => {
    const { world, owner, stick } = await pressOutOfRange();
    await stick.tapText('Cancel SOS');
    await returnToRange(world, owner);

    expect(stick.getScreenText()).toContain('SENT TO PHONE');
  });
});

describe('voice-ask', () => {
  test('a tap on a locked stick opens the assistant without an SOS', async () => {
    const { world, owner, stick } = await createPairedWorld();
    await world.advanceTime(MINUTE_MS);
    await stick.tapText('Ask');

    expect(owner.core.system.store.getState().pendingDestination).toEqual({
      kind: 'voiceQuestion',
    });
    expect(getOutgoing(owner)).toBeNull();
  });

  test('the heartbeat does not repeat a request', async () => {
    const { world, owner, stick } = await createPairedWorld();
    await stick.tapText('Ask');
    owner.core.system.setPendingDestination(null);
    await world.advanceTime(2 * MINUTE_MS);

    expect(owner.core.system.store.getState().pendingDestination).toBeNull();
  });

  test('a phone in the background shows a notification instead', async () => {
    const { owner, stick } = await createPairedWorld();
    owner.phone.setState({ isForeground: false });
    await stick.tapText('Ask');

    expect(owner.phone.getState().notifications).toMatchObject([
      { destination: { kind: 'voiceQuestion' } },
    ]);
    expect(owner.core.system.store.getState().pendingDestination).toBeNull();
  });
});
