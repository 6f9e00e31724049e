import { shareSubscription } from '../../src/native/shareSubscription';

let sourceListeners;
let subscribe;

beforeEach(() => {
  sourceListeners = [];
  subscribe = shareSubscription(listener => {
    sourceListeners.push(listener);
    return () => sourceListeners.pop();
  });
});

test('two listeners share one subscription to the source', () => {
  subscribe(jest.fn());
  subscribe(jest.fn());

  expect(sourceListeners).toHaveLength(1);
});

test('a listener still receives values after others subscribe and unsubscribe', () => {
  const sosListener = jest.fn();
  const unsubscribeFirstScreen = subscribe(jest.fn());
  subscribe(sosListener);
  unsubscribeFirstScreen();
  const unsubscribeSecondScreen = subscribe(jest.fn());
  unsubscribeSecondScreen();
  sourceListeners.forEach(listener => listener('fix'));

  expect(sosListener.mock.calls).toEqual([['fix']]);
});

test('the last listener to unsubscribe ends the subscription', () => {
  const unsubscribe = subscribe(jest.fn());
  unsubscribe();

  expect(sourceListeners).toHaveLength(0);
});

test('a later listener starts a new subscription', () => {
  const unsubscribe = subscribe(jest.fn());
  unsubscribe();
  subscribe(jest.fn());

  expect(sourceListeners).toHaveLength(1);
});
