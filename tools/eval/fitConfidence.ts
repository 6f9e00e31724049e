import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { meanBy, partition, range, round, without } from 'es-toolkit';
import type { SignalName } from '../../src/services/retrieval/estimateConfidence';
import { collectSamples, type Sample } from './collectSamples';
import {
  computeLogLoss,
  fitLogisticRegression,
  type Example,
} from './logisticRegression';

const OUTPUT_PATH = 'src/services/retrieval/confidenceCoefficients.json';
/** Long questions are the minority, so their coefficients are held closer to zero. */
const PENALTIES = { base: 0.3, long: 1 };
const FOLD_COUNT = 3;

/** Two features a signal, for its `base` and `long` coefficients. */
function createExamples(samples: Sample[], names: SignalName[]): Example[] {
  return samples.map(({ signals, verbosity, isCorrect }) => ({
    features: names.flatMap(name => [signals[name], verbosity * signals[name]]),
    label: isCorrect ? 1 : 0,
  }));
}

function fitWeights(samples: Sample[], names: SignalName[]): number[] {
  return fitLogisticRegression(
    createExamples(samples, names),
    names.flatMap(() => [PENALTIES.base, PENALTIES.long]),
  );
}

function computeValidationLoss(samples: Sample[], names: SignalName[]) {
  return meanBy(range(FOLD_COUNT), foldIndex => {
    const [validationSamples, trainingSamples] = partition(
      samples,
      ({ questionIndex }) => questionIndex % FOLD_COUNT === foldIndex,
    );
    return computeLogLoss(
      fitWeights(trainingSamples, names),
      createExamples(validationSamples, names),
    );
  });
}

function printAblation(samples: Sample[], names: SignalName[]): void {
  const fullLoss = computeValidationLoss(samples, names);
  console.log(`Cross-validated log loss: ${fullLoss.toFixed(4)}`);
  console.table(
    names.map(name => {
      const loss = computeValidationLoss(samples, without(names, name));
      return {
        'Omitted signal': name,
        'Loss increase (%)': round(100 * (loss / fullLoss - 1), 1),
      };
    }),
  );
}

function writeCoefficients(samples: Sample[], names: SignalName[]): void {
  const weights = fitWeights(samples, names).map(weight => round(weight, 2));
  const coefficients = Object.fromEntries(
    names.map((name, index) => [
      name,
      { base: weights[2 * index], long: weights[2 * index + 1] },
    ]),
  );
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(coefficients, null, 2)}\n`);
  console.log(`Fitted ${samples.length} samples and wrote ${OUTPUT_PATH}`);
}

async function runFitting(): Promise<void> {
  const { values } = parseArgs({ options: { ablate: { type: 'boolean' } } });
  const samples = await collectSamples();
  const names = Object.keys(samples[0]?.signals ?? {}) as SignalName[];
  (values.ablate ? printAblation : writeCoefficients)(samples, names);
}

runFitting().catch(error => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
