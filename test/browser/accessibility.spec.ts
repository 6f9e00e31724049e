import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from './support/fixtures';
import {
  configureDisplay,
  inspectLayout,
  inspectThemes,
} from './tour/inspectScreen';
import { SCENARIOS } from './tour/scenarios';

const OVERLAY_PATTERN = /<(Dialog|BottomSheet)\s|useConfirmation\(/;

function readComponents(directory) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith('.tsx'))
    .map(path => ({
      name: basename(path, '.tsx'),
      source: readFileSync(join(directory, path), 'utf8'),
    }));
}

test('the tour has a step for every route, dialog and sheet', () => {
  const routeNames = readComponents('src/navigation').flatMap(({ source }) =>
    [...source.matchAll(/\.Screen\s+name="(\w+)"/g)].map(match => match[1]),
  );
  const overlayNames = readComponents('src')
    .filter(({ name }) => name !== 'useConfirmation')
    .filter(({ source }) => OVERLAY_PATTERN.test(source))
    .map(({ name }) => name);
  const stepTargets = Object.values(SCENARIOS)
    .flatMap(Object.keys)
    .map(stepName => stepName.split(':')[0]);

  expect(new Set(stepTargets)).toEqual(
    new Set([...routeNames, ...overlayNames]),
  );
});

async function runScenario(steps, phone, consoleErrors, findFaults) {
  for (const [stepName, runStep] of Object.entries(steps)) {
    await test.step(stepName, () => runStep(phone));
    expect.soft(await findFaults(phone), stepName).toEqual([]);
    // A screen that crashed would otherwise pass as the recovery screen.
    const stepErrors = consoleErrors.splice(0);
    if (stepName !== 'Home: crashed') {
      expect(stepErrors, stepName).toEqual([]);
    }
  }
}

for (const [scenarioName, steps] of Object.entries(SCENARIOS)) {
  test.describe(scenarioName, () => {
    test.slow();

    test('is accessible in both themes', async ({ phone, consoleErrors }) => {
      // axe skips content that is scrolled out of view.
      await configureDisplay(phone, { width: 390, height: 1800, fontScale: 1 });
      await runScenario(steps, phone, consoleErrors, async () => [
        ...(await inspectLayout(phone)),
        ...(await inspectThemes(phone)),
      ]);
    });

    test('fits 320 by 640 with text at 200%', async ({
      phone,
      consoleErrors,
    }) => {
      await configureDisplay(phone, { width: 320, height: 640, fontScale: 2 });
      await runScenario(steps, phone, consoleErrors, inspectLayout);
    });
  });
}
