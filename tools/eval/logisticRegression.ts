import { meanBy } from 'es-toolkit';
import { Matrix, solve } from 'ml-matrix';

const ITERATION_COUNT = 10;

export interface Example {
  features: number[];
  label: 0 | 1;
}

function predictProbability(weights: number[], features: number[]): number {
  const logOdds = features.reduce(
    (sum, value, index) => sum + value * (weights[index] ?? 0),
    0,
  );
  return 1 / (1 + Math.exp(-logOdds));
}

/** Newton's method. `penalties` holds the L2 penalty of each feature's weight. */
export function fitLogisticRegression(
  examples: Example[],
  penalties: number[],
): number[] {
  const design = new Matrix(examples.map(({ features }) => features));
  const transposedDesign = design.transpose();
  const labels = Matrix.columnVector(examples.map(({ label }) => label));
  const penalty = Matrix.diag(penalties);
  const weights = Matrix.zeros(penalties.length, 1);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const currentWeights = weights.to1DArray();
    const probabilities = examples.map(({ features }) =>
      predictProbability(currentWeights, features),
    );
    const gradient = transposedDesign
      .mmul(Matrix.columnVector(probabilities).sub(labels))
      .add(penalty.mmul(weights));
    const hessian = transposedDesign
      .clone()
      .mulRowVector(probabilities.map(value => value * (1 - value)))
      .mmul(design)
      .add(penalty);
    weights.sub(solve(hessian, gradient));
  }
  return weights.to1DArray();
}

export function computeLogLoss(weights: number[], examples: Example[]): number {
  return meanBy(examples, ({ features, label }) => {
    const probability = predictProbability(weights, features);
    return -Math.log(label ? probability : 1 - probability);
  });
}
