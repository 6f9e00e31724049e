import { BANGLE_ADDRESS } from '../../dev/standIns/bangle/bootBangle';
import { openChannel } from '../../src/services/stick/StickChannel';
import { getOutgoing, moveApp } from '../support/meshWorld';
import {
  createPairedWorld,
  getPairingFailure,
  getStickState,
  OUT_OF_RANGE_METERS,
  startPairing,
  waitForResult,
} from './support';

const HELLO = { kind: 'hello', version: 1, nonce: new Array(16).fill(1) };
const OTHER_KEY = new Array(32).fill(7);

async function createWorldWithOtherPhone() {
  const { world, owner, stick } = await createPairedWorld();
  moveApp(owner, OUT_OF_RANGE_METERS);
  const otherPhone = await world.startApp(5);
  await world.advanceTime();
  return { world, stick, otherPhone };
}

async function connectBondedOtherPhone() {
  const { world, stick, otherPhone } = await createWorldWithOtherPhone();
  stick.bangle.setState({
    bonds: [otherPhone.phone.getState().bluetoothIdentityKey],
  });
  const channel = await openChannel(otherPhone.core, BANGLE_ADDRESS);
  return {
    stick,
    channel,
    sendRequest: packet => waitForResult(world, channel.sendRequest(packet)),
  };
}

test('another phone cannot bond with a paired stick', async () => {
  const { world, stick, otherPhone } = await createWorldWithOtherPhone();
  await startPairing(world, otherPhone);

  expect(getPairingFailure(otherPhone)).toBe('unreachable');
  expect(stick.bangle.getState().bonds).toHaveLength(1);
});

test.each([
  { kind: 'pair', key: OTHER_KEY },
  {
    kind: 'page',
    index: 0,
    count: 1,
    highlightStart: 0,
    highlightEnd: 0,
    text: 'ALLERGIES: none',
  },
  {
    kind: 'sos',
    acknowledgedPressId: 0,
    phase: 1,
    peerCount: 9,
    ageSeconds: 0,
    record: [],
  },
  { kind: 'clear' },
])('a bonded phone without the key is refused $kind', async packet => {
  const { stick, sendRequest } = await connectBondedOtherPhone();
  const { files } = stick.bangle.getState();

  expect(await sendRequest(packet)).toEqual({ kind: 'refused' });
  expect(stick.bangle.getState().files).toEqual(files);
});

test('the stick’s own proof does not authenticate a phone', async () => {
  const { sendRequest } = await connectBondedOtherPhone();
  const { proof } = await sendRequest(HELLO);

  await expect(
    sendRequest({ kind: 'authenticate', proof, timeSeconds: 0 }),
  ).rejects.toThrow('The link closed');
});

test('a phone without the key is not told of a press', async () => {
  const { stick, channel, sendRequest } = await connectBondedOtherPhone();
  channel.onStatus = jest.fn();
  await sendRequest(HELLO);
  await stick.pressButton();

  expect(channel.onStatus).not.toHaveBeenCalled();
});

test('a device with the stick’s address but another key cannot trigger an SOS', async () => {
  const { owner, stick } = await createPairedWorld();
  stick.bangle.setState({
    files: { 'holdfast.key': JSON.stringify(OTHER_KEY) },
  });
  stick.reboot();
  await stick.pressButton();

  expect(getStickState(owner).connection).toBe('unrecognized');
  expect(getOutgoing(owner)).toBeNull();
});
