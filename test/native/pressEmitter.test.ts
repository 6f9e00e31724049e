import {
  createPressEmitter,
  DUPLICATE_WINDOW_MS,
} from '../../src/native/pressEmitter';

const FLOOD = { id: 'flood', data: { kind: 'alert', id: 'flood' } };
const SOS = { id: 'incoming-sos', data: { kind: 'nearbySos' } };

let now;
let emitter;
let listener;

beforeEach(() => {
  now = 0;
  emitter = createPressEmitter({ getMonotonicTime: () => now });
  listener = jest.fn();
  emitter.subscribeToPresses(listener);
});

test('a press that is reported twice is emitted once', () => {
  emitter.emitPress(FLOOD);
  emitter.emitPress(FLOOD);

  expect(listener.mock.calls).toEqual([[FLOOD.data]]);
});

test('a press on another notification is emitted', () => {
  emitter.emitPress(FLOOD);
  emitter.emitPress(SOS);

  expect(listener.mock.calls).toEqual([[FLOOD.data], [SOS.data]]);
});

test('a later press with the same id is emitted', () => {
  emitter.emitPress(SOS);
  now = DUPLICATE_WINDOW_MS;
  emitter.emitPress(SOS);

  expect(listener).toHaveBeenCalledTimes(2);
});

test('a notification without a destination is ignored', () => {
  emitter.emitPress({ id: 'relay' });

  expect(listener).not.toHaveBeenCalled();
});
