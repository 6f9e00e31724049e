import { readBundledContent } from '../../dev/node/readBundledContent';
import { RadioMedium } from '../../dev/standIns/RadioMedium';
import { isIncomingSosActive, isOutgoingSosActive } from '../../src/models/sos';
import { startPairing, startStick } from '../stick/support';
import {
  createMeshWorld,
  getIncoming,
  getOutgoing,
  HOUR_MS,
  MINUTE_MS,
  moveApp,
} from '../support/meshWorld';
import { buildSamplePack } from '../support/samplePacks';
import { GRANTED_PERMISSIONS } from '../support/startTestApp';

export const PHONE_COUNT = 3;
const OWNER_INDEX = 0;
const SPACING_METERS = 40;
const DISCOVERY_INTERVAL_MS = 10_000;
const BUNDLED_CONTENT = {
  ...readBundledContent(),
  ...buildSamplePack('1.0.0'),
};

/** Discovery takes seconds, as on a phone, which also makes a simulated hour cheap. */
function createSlowMedium(clock) {
  return new RadioMedium({
    setTimer: callback => clock.setTimer(callback, DISCOVERY_INTERVAL_MS),
  });
}

const toggleState = ({ app }, name) =>
  app.phone.setState(state => ({ [name]: !state[name] }));
const listActiveIds = app =>
  getIncoming(app)
    .filter(isIncomingSosActive)
    .map(({ id }) => id);

async function restartApp(user, isKeystoreLocked) {
  // A restart keeps only a saved SOS, and judges its age by the wall clock.
  if (getOutgoing(user.app)?.isUnsaved || user.hasClockShifted) {
    user.requestTime = null;
  }
  user.app.phone.setState({ isKeystoreLocked });
  user.app = await user.app.restartApp();
}

function setOutOfRange(user, isOutOfRange) {
  user.isOutOfRange = isOutOfRange;
  moveApp(user.app, user.index * SPACING_METERS + (isOutOfRange ? 1000 : 0));
}

function shiftClock(user, shiftMs) {
  user.hasClockShifted = true;
  user.app.clock.setTime(user.app.clock.getTime() + shiftMs);
}

async function openStorage({ app }) {
  app.phone.setState({ isKeystoreLocked: false });
  await app.application.openStorage();
}

/** What a user, or the system, can do to one phone. */
export const EVENTS = {
  sendSos(user, model) {
    user.app.core.sos.sendSos();
    user.requestTime = model.world.clock.getMonotonicTime();
    model.requestedIds.add(getOutgoing(user.app).id);
  },
  cancelSos(user, model) {
    const outgoing = getOutgoing(user.app);
    if (outgoing) {
      user.app.core.sos.cancelSos();
      user.requestTime = null;
      user.hasCancelled = true;
      model.cancelledIds.add(outgoing.id);
    }
  },
  editNote: ({ app }) =>
    app.core.sos.setDetails({ type: 'fire', note: `${app.clock.getTime()}` }),
  toggleKeepSending({ app }, model) {
    const outgoing = getOutgoing(app);
    if (outgoing && outgoing.phase !== 'cancelled') {
      app.core.sos.setKeepSending(!outgoing.shouldKeepSending);
      model.requestedIds.add(getOutgoing(app).id);
    }
  },
  toggleBluetooth: user => toggleState(user, 'isBluetoothOn'),
  toggleForeground: user => toggleState(user, 'isForeground'),
  toggleGps: user => toggleState(user, 'hasGpsSignal'),
  togglePermission(user) {
    const { permissions } = user.app.phone.getState();
    const bluetooth =
      permissions.bluetooth === 'granted' ? 'blocked' : 'granted';
    user.app.phone.setState({ permissions: { ...permissions, bluetooth } });
    toggleState(user, 'isForeground');
  },
  toggleRange: user => setOutOfRange(user, !user.isOutOfRange),
  setClockForward: user => shiftClock(user, 2 * HOUR_MS),
  setClockBack: user => shiftClock(user, -2 * HOUR_MS),
  restartApp: user => restartApp(user, false),
  restartWithoutStorage: user => restartApp(user, true),
  openStorage,
  async wipeData(user, model) {
    await openStorage(user);
    // The clock must run, because a wipe waits for the stick's response.
    await Promise.all([
      user.app.application.wipeAllData(),
      model.advanceTime(5000),
    ]);
    user.requestTime = null;
    await restartApp(user, false);
  },
  pressStick(_user, model) {
    model.stick.hardware.inputs.pressButton();
    model.pressCount += 1;
  },
  rebootStick: (_user, model) => model.stick.reboot(),
};

/** Phones in a line and a paired stick, with a record of what their users asked for. */
export class SosModel {
  requestedIds = new Set();
  cancelledIds = new Set();
  /** Presses that have not been matched to a new SOS. */
  pressCount = 0;
  sendersById = new Map();

  static async start() {
    const model = new SosModel();
    const world = createMeshWorld();
    world.radioMedium = createSlowMedium(world.clock);
    const users = [];
    for (let index = 0; index < PHONE_COUNT; index += 1) {
      const clock = Object.create(world.clock);
      const app = await world.startApp(
        index * SPACING_METERS,
        {},
        {
          clock,
          radioMedium: world.radioMedium,
          bundledContent: BUNDLED_CONTENT,
          servicesUrl: '',
        },
      );
      users.push({ index, app, requestTime: null, receivedIds: new Set() });
    }
    const stick = await startStick(world);
    await startPairing(world, users[OWNER_INDEX].app);
    await stick.tapText('Pair');
    return Object.assign(model, { world, users, stick });
  }

  async runStep({ event, phoneIndex, delayMs }) {
    await EVENTS[event](this.users[phoneIndex], this);
    await this.advanceTime(delayMs);
  }

  /** Removes every obstacle to delivery. */
  async restoreConnectivity() {
    for (const user of this.users) {
      user.app.phone.setState({ isForeground: false });
      await openStorage(user);
      user.previousIds = new Set(getIncoming(user.app).map(({ id }) => id));
    }
    for (const user of this.users) {
      setOutOfRange(user, false);
      user.app.phone.setState({
        isBluetoothOn: true,
        isForeground: true,
        permissions: GRANTED_PERMISSIONS,
      });
    }
    await this.advanceTime(MINUTE_MS + 500);
  }

  async advanceTime(durationMs) {
    const unsubscribes = this.users.flatMap(user => {
      const { incomingSos, sos } = user.app.core;
      const recordState = () => this.recordState(user);
      recordState();
      return [incomingSos, sos].map(({ store }) =>
        store.subscribe(recordState),
      );
    });
    await this.world.advanceTime(durationMs);
    unsubscribes.forEach(unsubscribe => unsubscribe());
  }

  recordState(user) {
    getIncoming(user.app).forEach(({ id }) => user.receivedIds.add(id));
    const id = getOutgoing(user.app)?.id;
    if (!id) {
      return;
    }
    this.sendersById.set(id, user);
    const hasPress = user.index === OWNER_INDEX && this.pressCount > 0;
    if (hasPress && !this.requestedIds.has(id)) {
      this.pressCount -= 1;
      this.requestedIds.add(id);
    }
  }

  expectTruthfulState() {
    for (const user of this.users) {
      this.expectTruthfulSender(user);
      this.expectTruthfulReceiver(user);
    }
  }

  expectTruthfulSender(user) {
    const outgoing = getOutgoing(user.app);
    const now = this.world.clock.getMonotonicTime();
    const isRequested =
      user.requestTime !== null && now - user.requestTime < HOUR_MS;
    if (isRequested && (outgoing || user.app.services)) {
      expect(isOutgoingSosActive(outgoing)).toBe(true);
    }
    if (isOutgoingSosActive(outgoing)) {
      expect(this.requestedIds).toContain(outgoing.id);
      expect(this.cancelledIds).not.toContain(outgoing.id);
    }
    if (outgoing?.shouldKeepSending) {
      expect(outgoing.phase).not.toBe('expired');
    }
    if (outgoing?.phase === 'broadcasting') {
      expect(user.app.phone.getState().isBluetoothOn).toBe(true);
    }
    if (outgoing?.peerCount > 0) {
      const receivedIds = this.listOtherUsers(user).flatMap(other => [
        ...other.receivedIds,
      ]);
      expect(receivedIds).toContain(outgoing.id);
    }
  }

  expectTruthfulReceiver({ app }) {
    for (const { id, status } of getIncoming(app)) {
      expect(this.requestedIds).toContain(id);
      if (status === 'cancelled') {
        expect(this.sendersById.get(id).hasCancelled).toBe(true);
      }
    }
    if (listActiveIds(app).length === 0) {
      expect(app.phone.getState().notifications).toEqual([]);
    }
    const { links, messages } = app.core.mesh.node;
    for (const { record } of messages.listMessages()) {
      expect(record.location?.ageSeconds ?? 0).toBeLessThanOrEqual(15 * 60);
    }
    expect(links.sessions.length).toBeLessThan(2 * PHONE_COUNT);
    expect(messages.listMessages().length).toBeLessThanOrEqual(
      this.requestedIds.size,
    );
  }

  /** Call after `restoreConnectivity`. */
  expectDelivery() {
    for (const user of this.users) {
      const outgoing = getOutgoing(user.app);
      for (const { app, previousIds } of this.listOtherUsers(user)) {
        if (isOutgoingSosActive(outgoing)) {
          const { id, type, note } = outgoing;
          expect(getIncoming(app)).toContainEqual(
            expect.objectContaining({ id, type, note, isExpired: false }),
          );
          if (!previousIds.has(id)) {
            expect(app.phone.getState().notifications).toHaveLength(1);
          }
        } else if (outgoing?.phase === 'cancelled') {
          expect(listActiveIds(app)).not.toContain(outgoing.id);
        }
      }
    }
    const isOwnerSending = isOutgoingSosActive(
      getOutgoing(this.users[OWNER_INDEX].app),
    );
    const { connection } =
      this.users[OWNER_INDEX].app.core.stick.store.getState();
    if (connection === 'connected') {
      expect(this.stick.getScreenText()).toMatch(
        isOwnerSending ? /SENT TO PHONE|SOS RECEIVED/ : /READY|SOS EXPIRED/,
      );
    }
  }

  listOtherUsers(user) {
    return this.users.filter(other => other !== user);
  }
}
