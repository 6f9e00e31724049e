import { createNwsFeed, NWS_PATH, startAlertApp } from '../alerts/support';
import {
  createScriptedRuntime,
  getModel,
  startWithModel,
} from '../assistant/support';
import {
  createMeshWorld,
  getIncoming,
  getOutgoing,
  moveApp,
} from '../support/meshWorld';
import { GRANTED_PERMISSIONS } from '../support/startTestApp';
import { waitUntil } from '../support/waitUntil';

test('after a crash while loading a model, the next launch resumes the SOS without the model', async () => {
  const loadModel = jest.fn(() => new Promise(() => {}));
  const crashedApp = await startWithModel('instruct', {
    modelRuntime: { loadModel },
    phoneState: { permissions: GRANTED_PERMISSIONS },
  });
  crashedApp.core.sos.sendSos();
  crashedApp.services.languageModels.generateText({});
  await waitUntil(() => loadModel.mock.calls.length);

  const app = await crashedApp.restartApp({
    modelRuntime: createScriptedRuntime(),
  });
  await app.clock.advanceTime(0);

  expect(getModel(app).state).toBe('loadFailed');
  expect(getOutgoing(app)).toMatchObject({
    id: getOutgoing(crashedApp).id,
    phase: 'broadcasting',
  });
});

test.each([
  ['isBluetoothOn', 'hasGpsSignal'],
  ['hasGpsSignal', 'isBluetoothOn'],
])(
  'a queued SOS arrives with its position after %s and then %s become true',
  async (firstSetting, lastSetting) => {
    const world = createMeshWorld();
    const sender = await world.startApp(0, {
      isBluetoothOn: false,
      hasGpsSignal: false,
    });
    const receiver = await world.startApp(20);
    sender.core.sos.sendSos();
    for (const setting of [firstSetting, lastSetting]) {
      await world.advanceTime(60_000);
      sender.phone.setState({ [setting]: true });
    }
    await world.advanceTime(30_000);

    expect(getIncoming(receiver)).toMatchObject([{ lat: expect.any(Number) }]);
  },
);

test('a phone that has left range no longer counts as nearby', async () => {
  const world = createMeshWorld();
  const app = await world.startApp(0);
  const neighbor = await world.startApp(20);
  const getPeerCount = () => app.core.mesh.store.getState().peerCount;
  await world.advanceTime();
  expect(getPeerCount()).toBe(1);

  moveApp(neighbor, 500);
  await world.advanceTime();

  expect(getPeerCount()).toBe(0);
});

test('an all-clear for an alert that never arrived is not active', async () => {
  const app = await startAlertApp({
    [NWS_PATH]: createNwsFeed(
      { id: 'cancel', messageType: 'Cancel' },
      { id: 'clear', messageType: 'Update', response: 'AllClear' },
    ),
  });

  expect(app.getProvider('nws').lastError).toBeNull();
  expect(app.getAlerts()).toEqual([]);
});
