import fc from 'fast-check';
import { runCleanups } from '../support/cleanups';
import { HOUR_MS, MINUTE_MS } from '../support/meshWorld';
import { EVENTS, PHONE_COUNT, SosModel } from './SosModel';

const stepArbitrary = fc.record({
  event: fc.oneof(
    fc.constantFrom('sendSos', 'cancelSos', 'toggleBluetooth'),
    fc.constantFrom(...Object.keys(EVENTS)),
  ),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  delayMs: fc.oneof(
    { weight: 14, arbitrary: fc.constantFrom(0, 300, 2000, 12_000, 40_000) },
    { weight: 1, arbitrary: fc.constantFrom(11 * MINUTE_MS, HOUR_MS) },
  ),
});

const roundArbitrary = fc.array(stepArbitrary, { maxLength: 12, size: 'max' });

async function runRound(model, steps) {
  for (const step of steps) {
    await model.runStep(step);
    model.expectTruthfulState();
  }
  await model.restoreConnectivity();
  model.expectTruthfulState();
  model.expectDelivery();
}

test('the SOS invariants hold through any sequence of ordinary events', async () => {
  const property = fc.asyncProperty(
    fc.array(roundArbitrary, { minLength: 1, maxLength: 12, size: 'max' }),
    async rounds => {
      const model = await SosModel.start();
      for (const steps of rounds) {
        await runRound(model, steps);
      }
    },
  );

  await fc.assert(property.afterEach(runCleanups), { numRuns: 5 });
}, 120_000);
