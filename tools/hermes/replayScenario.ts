import type { BundledContent } from '../../src/device/bundledContent';
import { createReplayDriver, type QueryLog } from './queryLog';
import { runScenario, type ScenarioResults } from './runScenario';

interface ReplayInput {
  bundledContent: BundledContent;
  queryLog: QueryLog;
}

/** The entry point in Hermes. */
export default function replayScenario({
  bundledContent,
  queryLog,
}: ReplayInput): Promise<ScenarioResults> {
  return runScenario(bundledContent, createReplayDriver(queryLog));
}
