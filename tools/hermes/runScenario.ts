import { VirtualClock } from '../../dev/node/VirtualClock';
import { createStandInDevice } from '../../dev/standIns/createStandInDevice';
import { cryptography } from '../../dev/standIns/cryptography';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { createMemoryNetwork } from '../../dev/standIns/memoryNetwork';
import { offsetPosition } from '../../dev/standIns/offsetPosition';
import { RadioMedium } from '../../dev/standIns/RadioMedium';
import {
  createSimulatedPhone,
  DEFAULT_POSITION,
  type SimulatedPhone,
} from '../../dev/standIns/simulatedPhone';
import type { BundledContent } from '../../src/device/bundledContent';
import type { Cryptography } from '../../src/device/cryptography';
import type { DatabaseDriver } from '../../src/device/database';
import { Application } from '../../src/services/app/Application';
import { createHostedContent } from './createHostedContent';
import { SCENARIO_STEPS } from './scenarioSteps';

// The simulated radio reaches 50 m.
const PHONE_SPACING_METERS = 40;

/** By step name. */
export type ScenarioResults = Record<string, unknown>;

function createSeededCryptography(): Cryptography {
  let digest: Uint8Array = new Uint8Array();
  return {
    ...cryptography,
    getRandomBytes: length =>
      Uint8Array.from({ length }, () => {
        digest = cryptography.computeSha256(digest);
        return digest[0]!;
      }),
  };
}

function createPhone(index: number): SimulatedPhone {
  return createSimulatedPhone({
    position: offsetPosition(DEFAULT_POSITION, {
      eastMeters: index * PHONE_SPACING_METERS,
    }),
    permissions: {
      location: 'granted',
      bluetooth: 'granted',
      notifications: 'granted',
      microphone: 'granted',
      backgroundLocation: 'granted',
    },
  });
}

/** Deterministic, and runs in both Node and Hermes. Rejects if a service logs an error. */
export async function runScenario(
  bundledContent: BundledContent,
  databaseDriver: DatabaseDriver,
): Promise<ScenarioResults> {
  const clock = new VirtualClock();
  const loggedErrors: unknown[] = [];
  const options = {
    clock,
    bundledContent,
    servicesUrl: '',
    radioMedium: new RadioMedium(clock),
    disk: {
      databaseDriver,
      files: createMemoryFiles(new Map(), cryptography.computeSha256),
    },
    diagnostics: {
      logError: (error: unknown) => loggedErrors.push(error),
      subscribeToUncaughtErrors: () => () => {},
    },
  };
  const deviceOverrides = {
    cryptography: createSeededCryptography(),
    network: createMemoryNetwork(
      createHostedContent(bundledContent, clock.getTime()),
    ),
  };
  const createApplication = (phone: SimulatedPhone) =>
    new Application({
      ...createStandInDevice({ ...options, phone }),
      ...deviceOverrides,
    });

  const phone = createPhone(0);
  const application = createApplication(phone);
  // The relay and the distant phone never open storage.
  createApplication(createPhone(1));
  const distantCore = createApplication(createPhone(2)).store.getState().core;
  await application.openStorage();
  const { services, storageFailure } = application.store.getState();
  if (!services) {
    throw new Error(`Storage did not open: ${storageFailure}`);
  }

  const results: ScenarioResults = {};
  for (const [name, { runStep }] of Object.entries(SCENARIO_STEPS)) {
    results[name] = await runStep({ clock, phone, services, distantCore });
    if (loggedErrors.length > 0) {
      throw loggedErrors[0];
    }
  }
  await application.stopServices();
  return results;
}
