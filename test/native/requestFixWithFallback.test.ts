import {
  GPS_ONLY_DURATION_MS,
  requestFixWithFallback,
} from '../../src/native/requestFixWithFallback';

const TIMEOUT_MS = 60_000;
const GPS_FIX = { lat: 39, lon: -76, accuracyMeters: 5, measuredAt: 0 };
const NETWORK_FIX = { ...GPS_FIX, accuracyMeters: 800 };

const createProvider = (fix, delayMs) =>
  jest.fn(() => new Promise(resolve => setTimeout(resolve, delayMs, fix)));

async function runRequest(requestGpsFix, requestNetworkFix) {
  const improvedFixes = [];
  const request = requestFixWithFallback(
    { requestGpsFix, requestNetworkFix },
    TIMEOUT_MS,
    fix => improvedFixes.push(fix),
  ).then(fix => ({ fix, elapsedMs: jest.now() }));
  await jest.runAllTimersAsync();
  return { ...(await request), improvedFixes };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('an early GPS fix does not start the network provider', async () => {
  const requestNetworkFix = createProvider(NETWORK_FIX, 0);
  await runRequest(createProvider(GPS_FIX, 1000), requestNetworkFix);

  expect(requestNetworkFix).not.toHaveBeenCalled();
});

test('the network fix does not wait for the GPS timeout', async () => {
  const result = await runRequest(
    createProvider(null, TIMEOUT_MS),
    createProvider(NETWORK_FIX, 1000),
  );

  expect(result).toMatchObject({
    fix: NETWORK_FIX,
    elapsedMs: GPS_ONLY_DURATION_MS + 1000,
  });
});

test('a GPS fix after the network fix is reported as improved', async () => {
  const { improvedFixes } = await runRequest(
    createProvider(GPS_FIX, 40_000),
    createProvider(NETWORK_FIX, 1000),
  );

  expect(improvedFixes).toEqual([GPS_FIX]);
});

test('a failed network request waits for GPS', async () => {
  const result = await runRequest(
    createProvider(GPS_FIX, 40_000),
    createProvider(null, 0),
  );

  expect(result).toMatchObject({ fix: GPS_FIX, improvedFixes: [] });
});

test('the result is null when both providers fail', async () => {
  const { fix } = await runRequest(
    createProvider(null, TIMEOUT_MS),
    createProvider(null, 0),
  );

  expect(fix).toBeNull();
});
