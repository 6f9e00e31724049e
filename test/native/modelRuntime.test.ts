import { createModelRuntime } from '../../src/native/modelRuntime';

async function generateFragments(context, controller = new AbortController()) {
  const model = await createModelRuntime(async () => context).loadModel(
    'model.gguf',
  );
  const fragments = [];
  await model.generateText({
    signal: controller.signal,
    onText: fragment => fragments.push(fragment),
  });
  return fragments;
}

test('a token that arrives after the result is delivered exactly once', async () => {
  const completion = jest.fn(async (_options, onToken) => {
    onToken({ token: 'Start ' });
    return { text: 'Start CPR.' };
  });
  const fragments = await generateFragments({ completion });
  const [, onToken] = completion.mock.lastCall;
  onToken({ token: 'CPR.' });

  expect(fragments).toEqual(['Start ', 'CPR.']);
});

test('aborting stops the completion and delivers no more text', async () => {
  const controller = new AbortController();
  const context = {
    stopCompletion: jest.fn(),
    async completion(_options, onToken) {
      controller.abort();
      onToken({ token: 'Start' });
      return { text: 'Start' };
    },
  };

  expect(await generateFragments(context, controller)).toEqual([]);
  expect(context.stopCompletion).toHaveBeenCalled();
});

test('a prompt that fills the context is rejected', async () => {
  const completion = async () => ({ text: '', context_full: true });

  await expect(generateFragments({ completion })).rejects.toThrow(
    'exceeds 4096 tokens',
  );
});
