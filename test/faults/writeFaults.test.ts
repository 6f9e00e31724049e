import { runCleanups } from '../support/cleanups';
import { FaultInjector } from './FaultInjector';
import { SCENARIOS } from './scenarios';
import {
  createInstallation,
  expectLoadingFinished,
  expectSosAndCardsWork,
  getStorageFailure,
  OFFLINE_NETWORK,
  waitForIdle,
} from './support';

/** Resolves to the outcome that the user last saw. The screens show a rejected action as failed. */
async function runActionWithFault(scenario, app, injector, fault) {
  let outcomeAtKill;
  injector.armFault({
    ...fault,
    onKill() {
      outcomeAtKill = scenario.getOutcome(app);
      app.core.scope.close();
    },
  });
  const [{ status }] = await Promise.allSettled([scenario.runAction(app)]);
  await waitForIdle(app);
  return (
    outcomeAtKill ??
    (status === 'rejected' ? 'failed' : scenario.getOutcome(app))
  );
}

async function expectRecovery(scenario, installation, previousApp, outcome) {
  await previousApp.application.stopServices();
  installation.phone.setState({ freeBytes: 20e9 });
  // Offline, so that a new download cannot hide the loss of confirmed data.
  const app = await installation.launchApp(
    outcome === 'confirmed' ? { network: OFFLINE_NETWORK } : {},
  );

  expect(getStorageFailure(app)).toBeNull();
  await scenario.expectRecovery(app, outcome, previousApp);
  return app;
}

/** Runs `scenario` once for each of its writes, with a fault of `kind` at that write. */
async function injectAtEveryWrite(scenario, kind, checkResult) {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const installation = createInstallation();
    const injector = new FaultInjector(installation.phone, installation.disk);
    const app = await scenario.prepareApp(
      installation,
      injector.createDeviceOverrides(),
    );
    const outcome = await runActionWithFault(scenario, app, injector, {
      kind,
      faultIndex,
    });
    if (!injector.interruptedWrite) {
      expect(faultIndex).toBeGreaterThan(1);
      expect(outcome).toBe('confirmed');
      return;
    }
    try {
      await checkResult({ installation, app, outcome });
    } catch (error) {
      throw new Error(
        `${kind} at write ${faultIndex} (${injector.interruptedWrite}): ${error.stack}`,
      );
    }
    await runCleanups();
  }
}

describe.each(Object.entries(SCENARIOS))('%s', (_name, scenario) => {
  test('recovers from a kill at every write', () =>
    injectAtEveryWrite(
      scenario,
      'kill',
      async ({ installation, app, outcome }) => {
        const nextApp = await expectRecovery(
          scenario,
          installation,
          app,
          outcome,
        );
        await expectLoadingFinished(nextApp);
        await expectSosAndCardsWork(installation, nextApp);
      },
    ));

  test('recovers from a full disk at every write', () =>
    injectAtEveryWrite(
      scenario,
      'diskFull',
      async ({ installation, app, outcome }) => {
        expect(outcome).not.toBe('pending');
        await app.application.stopServices();

        const appOnFullDisk = await installation.launchApp();
        await expectLoadingFinished(appOnFullDisk);
        await expectSosAndCardsWork(installation, appOnFullDisk);
        await runCleanups();

        await expectRecovery(scenario, installation, app, outcome);
      },
    ));
});
