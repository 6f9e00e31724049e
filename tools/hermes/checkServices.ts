import assert from 'node:assert/strict';
import { createMemoryDisk } from '../../dev/node/memoryDisk';
import { readBundledContent } from '../../dev/node/readBundledContent';
import { createRecordingDriver, type QueryLog } from './queryLog';
import { runInHermes } from './runInHermes';
import { runScenario, type ScenarioResults } from './runScenario';
import { SCENARIO_STEPS } from './scenarioSteps';

/** Runs the services in Node on SQLite, then in Hermes on the recorded rows, and compares. */
export async function checkServices(): Promise<void> {
  const bundledContent = readBundledContent();
  const queryLog: QueryLog = {};
  const nodeResults = await runScenario(
    bundledContent,
    createRecordingDriver(createMemoryDisk().databaseDriver, queryLog),
  );
  for (const [name, { expectedText }] of Object.entries(SCENARIO_STEPS)) {
    const json = JSON.stringify(nodeResults[name] ?? null);
    assert(
      json.includes(expectedText),
      `The result of ${name} lacks ${expectedText}: ${json}`,
    );
  }
  const hermesResults = runInHermes<ScenarioResults>(
    'tools/hermes/replayScenario.ts',
    { bundledContent, queryLog },
  );
  assert.deepEqual(hermesResults, JSON.parse(JSON.stringify(nodeResults)));
  console.log(
    `hermes: ${Object.keys(hermesResults).length} service steps give the same results as in Node`,
  );
}
