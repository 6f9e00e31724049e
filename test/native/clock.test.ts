import {
  createClock,
  DEADLINE_CHECK_INTERVAL_MS,
} from '../../src/native/clock';

const HOUR_MS = 3_600_000;

let suspendedMs;
let clock;
let callback;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  suspendedMs = 0;
  clock = createClock({ getElapsedTime: () => jest.now() + suspendedMs });
  callback = jest.fn();
});

afterEach(() => jest.useRealTimers());

test('monotonic time includes suspended time', () => {
  suspendedMs = HOUR_MS;

  expect(clock.getMonotonicTime()).toBe(HOUR_MS);
});

test.each([500, 12_345])('a timer of %d ms fires at its deadline', delayMs => {
  clock.setTimer(() => callback(jest.now()), delayMs);
  jest.runAllTimers();

  expect(callback.mock.calls).toEqual([[delayMs]]);
});

test('a timer that expired during suspension fires at the next check', () => {
  clock.setTimer(callback, HOUR_MS);
  suspendedMs = HOUR_MS;
  jest.advanceTimersByTime(DEADLINE_CHECK_INTERVAL_MS + 1);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a timer can be canceled after a deadline check', () => {
  const cancelTimer = clock.setTimer(callback, HOUR_MS);
  jest.advanceTimersByTime(DEADLINE_CHECK_INTERVAL_MS);
  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
