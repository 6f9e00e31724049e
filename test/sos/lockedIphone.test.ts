import { createSimulatedPhone } from '../../dev/standIns/simulatedPhone';
import { createSystem } from '../../dev/standIns/system';
import {
  createMeshWorld,
  getOutgoing,
  getPosition,
  moveApp,
} from '../support/meshWorld';
import { GRANTED_PERMISSIONS } from '../support/startTestApp';

let world, app;
beforeEach(async () => {
  world = createMeshWorld();
  const phone = createSimulatedPhone({
    isAirplaneMode: true,
    permissions: GRANTED_PERMISSIONS,
  });
  const system = { ...createSystem(phone), platform: 'ios' };
  app = await world.startApp(0, {}, { phone, deviceOverrides: { system } });
  app.core.sos.sendSos();
  await world.advanceTime();
  phone.setState({ isForeground: false });
});

test('the SOS follows the position', () => {
  moveApp(app, 100);

  expect(getOutgoing(app)).toMatchObject(getPosition(100));
});

test('the location watch ends with the SOS', async () => {
  app.core.sos.cancelSos();
  await world.advanceTime();
  moveApp(app, 100);

  expect(app.core.location.store.getState().fix).toMatchObject(getPosition(0));
});

test('with Keep sending, the location watch outlasts Bluetooth being off', async () => {
  app.core.sos.setKeepSending(true);
  app.phone.setState({ isBluetoothOn: false });
  await world.advanceTime();
  moveApp(app, 100);

  expect(app.core.location.store.getState().fix).toMatchObject(
    getPosition(100),
  );
});
