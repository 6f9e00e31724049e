import { createLayout } from './layout';
import {
  ONE_HOUR_MS,
  TEN_MINUTES_MS,
  type RunResult,
  type Scenario,
} from './model';
import { Random } from './Random';
import { simulateFlood } from './simulateFlood';
import { simulateHoldfast } from './simulateHoldfast';
import { simulateOracle } from './simulateOracle';

const POLICIES = [
  { policy: 'holdfast', simulate: simulateHoldfast },
  { policy: 'flood', simulate: simulateFlood },
  { policy: 'oracle', simulate: simulateOracle },
];

function roundNumber(value: number, decimalPlaces: number): number {
  return Number(value.toFixed(decimalPlaces));
}

function summarizeRuns(runs: RunResult[], phoneCount: number) {
  const delaysMs = runs
    .flatMap(run => run.delaysMs)
    .sort((first, second) => first - second);
  const getReach = (limitMs: number) =>
    roundNumber(
      delaysMs.filter(delayMs => delayMs <= limitMs).length /
        (runs.length * (phoneCount - 1)),
      4,
    );
  const getPercentileSeconds = (fraction: number) =>
    roundNumber(
      (delaysMs[Math.floor(delaysMs.length * fraction)] ?? NaN) / 1000,
      2,
    );
  const getBytesPerDelivery = (field: 'byteCount' | 'receiptByteCount') =>
    Math.round(
      runs.reduce((sum, run) => sum + run[field], 0) / delaysMs.length,
    );
  return {
    reach10: getReach(TEN_MINUTES_MS),
    reach60: getReach(ONE_HOUR_MS),
    p50s: getPercentileSeconds(0.5),
    p95s: getPercentileSeconds(0.95),
    bytesPerDelivery: getBytesPerDelivery('byteCount'),
    receiptBytesPerDelivery: getBytesPerDelivery('receiptByteCount'),
  };
}

/** Returns one row per policy. All policies share the layouts and senders. */
export async function runScenario(scenario: Scenario, seed: number) {
  const random = new Random(seed);
  const policies = POLICIES.map(policy => ({
    ...policy,
    runs: [] as RunResult[],
  }));
  for (
    let layoutIndex = 0;
    layoutIndex < scenario.layoutCount;
    layoutIndex += 1
  ) {
    const layout = createLayout(scenario, random.forkStream());
    for (
      let senderIndex = 0;
      senderIndex < scenario.sendersPerLayout;
      senderIndex += 1
    ) {
      for (const { simulate, runs } of policies) {
        runs.push(await simulate(layout, senderIndex, random.forkStream()));
      }
    }
  }
  return policies.map(({ policy, runs }) => ({
    scenario: scenario.name,
    policy,
    ...summarizeRuns(runs, scenario.phoneCount),
  }));
}
