import fc from 'fast-check';
import { runCleanups } from '../support/cleanups';
import { HOUR_MS, MINUTE_MS } from '../support/meshWorld';
import { EVENTS, PHONE_COUNT, SosModel } from './SosModel';

const stepArbitrary = fc.record({
  event: fc.oneof(
    {
      weight: 1,
      arbitrary: fc.constantFrom('sendSos', 'cancelSos', 'openStorage'),
    },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(EVENTS)) },
  ),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  delayMs: fc.oneof(
    { weight: 14, arbitrary: fc.constantFrom(0, 300, 2000, 12_000, 40_000) },
    { weight: 1, arbitrary: fc.constantFrom(11 * MINUTE_MS, HOUR_MS) },
  ),
});

test('the SOS invariants hold through any sequence of ordinary events', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 1, maxLength: 50, size: 'max' }),
    async steps => {
      const model = await SosModel.start();
      for (const step of steps) {
        await model.runStep(step);
        model.expectTruthfulState();
      }
      await model.gatherPhones();
      model.expectTruthfulState();
      model.expectDelivery();
    },
  );

  await fc.assert(property.afterEach(runCleanups), { numRuns: 10 });
}, 120_000);
