import { createMemoryDisk } from '../../dev/node/memoryDisk';
import { readBundledContent } from '../../dev/node/readBundledContent';
import { VirtualClock } from '../../dev/node/VirtualClock';
import { createStandInDevice } from '../../dev/standIns/createStandInDevice';
import { createSimulatedPhone } from '../../dev/standIns/simulatedPhone';
import { Application } from '../../src/services/app/Application';
import { addCleanup } from './cleanups';
import { startServer } from './startServer';

export const GRANTED_PERMISSIONS = {
  location: 'granted',
  backgroundLocation: 'granted',
  bluetooth: 'granted',
  notifications: 'granted',
  microphone: 'granted',
};

/**
 * Starts the real services on stand-ins and a virtual clock.
 * `options`: `phoneState`, `deviceOverrides`, and any of StandInOptions.
 */
export async function startTestApp(options = {}) {
  const standIns = {
    phone: createSimulatedPhone(options.phoneState),
    disk: createMemoryDisk(),
    clock: new VirtualClock(),
    bundledContent: options.bundledContent ?? readBundledContent(),
    servicesUrl:
      options.servicesUrl ??
      (await startServer((_request, response) =>
        response.writeHead(404).end(),
      )),
    ...options,
  };
  const device = {
    ...createStandInDevice(standIns),
    ...options.deviceOverrides,
  };
  const application = new Application(device);
  addCleanup(() => application.stopServices());
  await application.openStorage();
  return {
    ...standIns,
    device,
    application,
    get core() {
      return application.store.getState().core;
    },
    get services() {
      return application.store.getState().services;
    },
    getActivity: kind =>
      standIns.phone
        .getState()
        .activity.filter(entry => entry.kind === kind)
        .map(entry => entry.detail),
    /** Stops this app and starts another on the same phone and disk. */
    async restartApp(changedOptions = {}) {
      await application.stopServices();
      return startTestApp({ ...standIns, ...changedOptions });
    },
  };
}
