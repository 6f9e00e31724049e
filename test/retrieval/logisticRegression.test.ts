import {
  computeLogLoss,
  fitLogisticRegression,
} from '../../tools/eval/logisticRegression';

const EXAMPLES = [
  ...[1, 0, 0, 0].map(label => ({ features: [1, 0], label })),
  ...[1, 1, 1, 0].map(label => ({ features: [1, 1], label })),
];

test('unpenalized weights are the log odds of the examples', () => {
  expect(fitLogisticRegression(EXAMPLES, [0, 0])).toEqual([
    expect.closeTo(Math.log(1 / 3)),
    expect.closeTo(Math.log(9)),
  ]);
});

test('a large penalty shrinks its weight to zero', () => {
  expect(fitLogisticRegression(EXAMPLES, [0, 1e6])[1]).toBeCloseTo(0);
});

test('zero weights have a log loss of ln 2', () => {
  expect(computeLogLoss([0, 0], EXAMPLES)).toBeCloseTo(Math.LN2);
});
