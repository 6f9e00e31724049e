import { createBackgroundFetch } from '../../src/native/backgroundFetch';

/** Launches in the background. */
function createAdapter(platform = 'android') {
  const library = {
    finish: jest.fn(),
    registerHeadlessTask: jest.fn(),
    configure: jest.fn(async () => 2),
  };
  const system = {
    platform,
    subscribeToForeground: jest.fn(listener => listener(false)),
  };
  const adapter = createBackgroundFetch(library, system);
  const [[setForeground]] = system.subscribeToForeground.mock.calls;
  const [[runHeadlessTask]] = library.registerHeadlessTask.mock.calls;
  return { adapter, library, runHeadlessTask, setForeground };
}

test('a headless event waits for the task to be registered and to complete', async () => {
  const { adapter, library, runHeadlessTask } = createAdapter();
  const completion = runHeadlessTask({ taskId: 'fetch', timeout: false });
  const task = jest.fn(async () =>
    expect(library.finish).not.toHaveBeenCalled(),
  );
  adapter.registerTask(task);
  await completion;

  expect(task).toHaveBeenCalledTimes(1);
  expect(library.finish.mock.calls).toEqual([['fetch']]);
});

test('a timeout aborts the task and finishes the event once', async () => {
  const { adapter, library, runHeadlessTask } = createAdapter();
  adapter.registerTask(
    signal => new Promise(resolve => signal.addEventListener('abort', resolve)),
  );
  const completion = runHeadlessTask({ taskId: 'fetch', timeout: false });
  await runHeadlessTask({ taskId: 'fetch', timeout: true });
  await completion;

  expect(library.finish.mock.calls).toEqual([['fetch']]);
});

test('a headless launch on Android does not reschedule the running job', () => {
  const { library } = createAdapter('android');

  expect(library.configure).not.toHaveBeenCalled();
});

test('Android schedules the job once, in the foreground', () => {
  const { library, setForeground } = createAdapter('android');
  setForeground(true);
  setForeground(false);
  setForeground(true);

  expect(library.configure).toHaveBeenCalledTimes(1);
});

test('a background launch on iOS registers the event handlers', () => {
  const { library } = createAdapter('ios');

  expect(library.configure).toHaveBeenCalledTimes(1);
});
