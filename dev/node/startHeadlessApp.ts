import type { Device } from '../../src/device';
import { Application } from '../../src/services/app/Application';
import {
  createStandInDevice,
  type StandInOptions,
} from '../standIns/createStandInDevice';
import { createSimulatedPhone } from '../standIns/simulatedPhone';
import { createMemoryDisk } from './memoryDisk';
import { readBundledContent } from './readBundledContent';

/** Starts the shipped services in Node, for tools. Without `servicesUrl` the phone is offline. */
export async function startHeadlessApp(
  options: Partial<StandInOptions> = {},
  deviceOverrides: Partial<Device> = {},
) {
  const device = createStandInDevice({
    phone: createSimulatedPhone({ isAirplaneMode: !options.servicesUrl }),
    disk: createMemoryDisk(),
    bundledContent: readBundledContent(),
    servicesUrl: '',
    ...options,
  });
  const application = new Application({ ...device, ...deviceOverrides });
  await application.openStorage();
  const { services, storageFailure } = application.store.getState();
  if (!services) {
    throw new Error(`Storage did not open: ${storageFailure}`);
  }
  return { application, services };
}
