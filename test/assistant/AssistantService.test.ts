import { FOLLOW_UP_TIMEOUT_MS } from '../../src/services/assistant/AssistantService';
import { startTestApp } from '../support/startTestApp';
import { waitUntil } from '../support/waitUntil';
import { createScriptedRuntime, getModel, startWithModel } from './support';

const QUESTION = 'how to do CPR on an adult';

const getChat = app => app.services.assistant.store.getState();
const getReply = app => getChat(app).messages.at(-1);

async function askQuestion(app, question = QUESTION) {
  await app.services.packs.initialLoad;
  await app.services.packs.installBundledPack('first-aid');
  await app.services.assistant.askQuestion(question);
}

async function restartApp(app) {
  const restartedApp = await app.restartApp();
  await waitUntil(() => getChat(restartedApp).isLoaded);
  return restartedApp;
}

/** Leaves the model running; `emitPassage` makes it quote a line of the first source. */
async function startGeneration() {
  let request;
  const app = await startWithModel('instruct', {
    modelRuntime: createScriptedRuntime(newRequest => {
      request = newRequest;
      return new Promise(resolve =>
        request.signal.addEventListener('abort', resolve),
      );
    }),
  });
  await askQuestion(app);
  const { signal, userPrompt, onText } = await waitUntil(() => request);
  const passages = userPrompt.split('\n').slice(1);
  return {
    app,
    signal,
    passages,
    emitPassage: index => onText(`[1] ${passages[index]}\n`),
  };
}

test('the cited steps are shown while the model is still running', async () => {
  const { app } = await startGeneration();

  expect(getReply(app).citations[0].guideId).toBe('cpr-adult');
  expect(getChat(app).generatingMessageId).toBe(getReply(app).id);
});

test('a model sentence is stored with its audience and citation', async () => {
  const { app, passages, emitPassage } = await startGeneration();
  emitPassage(1);
  await app.clock.advanceTime(0);

  expect(getReply(await restartApp(app)).details.summary).toEqual([
    { text: passages[1], audience: passages[0], citationIndex: 0 },
  ]);
});

test('stopping keeps earlier sentences and ignores later ones', async () => {
  const { app, emitPassage } = await startGeneration();
  emitPassage(1);
  app.services.assistant.stopGeneration();
  emitPassage(2);

  expect(getReply(app).details.summary).toHaveLength(1);
});

test.each([
  ['a new question', app => app.services.assistant.askQuestion('burn')],
  ['clearing the chat', app => app.services.assistant.clearChat()],
  ['the background', app => app.phone.setState({ isForeground: false })],
])('%s stops the model', async (_name, interruptGeneration) => {
  const { app, signal } = await startGeneration();
  await interruptGeneration(app);

  expect(signal.aborted).toBe(true);
});

test('low battery mode answers without the model', async () => {
  const app = await startWithModel('instruct');
  await app.core.settings.updateSettings({ isLowBatteryMode: true });
  await askQuestion(app);
  await app.clock.advanceTime(0);

  expect(getReply(app).details.kind).toBe('answer');
  expect(app.modelRuntime.loadedPaths.size).toBe(0);
});

test('a model that fails to load leaves the cited steps', async () => {
  const app = await startWithModel('instruct', {
    modelRuntime: {
      loadModel: () => Promise.reject(new Error('Out of memory')),
    },
  });
  await askQuestion(app);
  await waitUntil(() => getModel(app).state === 'loadFailed');

  expect(getReply(app).details.kind).toBe('answer');
  expect(getChat(app).generatingMessageId).toBeNull();
});

test('an age chip answers the same question for that age', async () => {
  const app = await startTestApp();
  await askQuestion(app);
  await app.services.assistant.askForAgeGroup(
    getReply(app).details.resolvedQuestion,
    'infant',
  );

  expect(getReply(app).citations[0].guideId).toBe('cpr-infant');
});

test.each([
  [0, expect.stringContaining(QUESTION)],
  [FOLLOW_UP_TIMEOUT_MS, undefined],
])(
  'follow-up context applies only before the timeout: %d ms',
  async (delayMs, previousQuestion) => {
    const app = await startTestApp();
    await askQuestion(app);
    app.clock.setTime(app.clock.getTime() + delayMs);
    const retrieveGuidance = jest.spyOn(
      app.services.retrieval,
      'retrieveGuidance',
    );
    await askQuestion(app, 'how long?');

    expect(retrieveGuidance).toHaveBeenCalledWith('how long?', {
      previousQuestion,
    });
  },
);

test('a full disk does not withhold the answer', async () => {
  const app = await startTestApp();
  await askQuestion(app, 'burn');
  app.phone.setState({ freeBytes: 0 });

  await expect(askQuestion(app)).rejects.toThrow();
  expect(getReply(app).citations[0].guideId).toBe('cpr-adult');
});

test('a question over the limit is rejected', async () => {
  const { assistant } = (await startTestApp()).services;

  await expect(assistant.askQuestion('a'.repeat(501))).rejects.toThrow(
    '501 exceeds 500',
  );
});

test('a long chat loads in pages, in order', async () => {
  const firstApp = await startTestApp();
  const questions = Array.from({ length: 15 }, (_value, index) => `q${index}`);
  for (const question of questions) {
    await firstApp.services.assistant.askQuestion(question);
  }
  const app = await restartApp(firstApp);
  const listQuestions = () =>
    getChat(app)
      .messages.filter(({ role }) => role === 'user')
      .map(({ text }) => text);
  expect(listQuestions()).toEqual(['q14']);

  await app.services.assistant.loadEarlierMessages();
  await app.services.assistant.loadEarlierMessages();

  expect(listQuestions()).toEqual(questions);
  expect(getChat(app).hasEarlierMessages).toBe(false);
});

test('a cleared chat stays empty after a restart', async () => {
  const app = await startTestApp();
  await app.services.assistant.askQuestion(QUESTION);
  await app.services.assistant.clearChat();

  expect(getChat(await restartApp(app)).messages).toEqual([]);
});
