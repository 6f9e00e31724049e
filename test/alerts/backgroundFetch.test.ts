import { createBackgroundFetch } from '../../src/native/backgroundFetch';

function createAdapter() {
  const library = {
    finish: jest.fn(),
    registerHeadlessTask: jest.fn(),
    configure: async () => 2,
  };
  const adapter = createBackgroundFetch(library);
  const [[runHeadlessTask]] = library.registerHeadlessTask.mock.calls;
  return { adapter, library, runHeadlessTask };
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
