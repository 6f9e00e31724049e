import { basename } from 'node:path';
import { QUERY_EMBEDDING_TIMEOUT_MS } from '../../src/services/retrieval/ChunkEmbedder';
import { EmbeddingSpace } from '../../src/services/retrieval/EmbeddingSpace';
import { INDEXING_DELAY_MS } from '../../src/services/retrieval/RetrievalService';
import { documentsTable } from '../../src/storage/schema/documents';
import { chunksTable } from '../../src/storage/schema/packs';
import { writeDocument } from '../../src/storage/queries/documents';
import {
  createScriptedRuntime,
  MODELS,
  startWithModel,
} from '../assistant/support';
import { buildSamplePack } from '../support/samplePacks';
import { startServer } from '../support/startServer';
import { startTestApp } from '../support/startTestApp';
import { waitUntil } from '../support/waitUntil';

const QUESTION = 'how much ibuprofen can I take';

function readRows(app, table) {
  return app.services.storage.database.orm.select().from(table);
}

async function readStoredIndex(app) {
  const documents = await readRows(app, documentsTable);
  return documents.find(({ key }) => key === 'searchIndex')?.value;
}

async function startWithMedications() {
  const app = await startTestApp();
  await app.services.packs.installPack('medications');
  return app;
}

async function startWithEmbedder(modelRuntime = createScriptedRuntime()) {
  const app = await startWithModel('embedder', { modelRuntime });
  await app.services.packs.installPack('medications');
  return app;
}

/** Awaits `onText(text)` inside each embedding call. */
function createObservedRuntime(onText) {
  const runtime = createScriptedRuntime();
  return {
    ...runtime,
    async loadModel(path) {
      const model = await runtime.loadModel(path);
      return {
        ...model,
        async embedText(text) {
          await onText(text);
          return model.embedText(text);
        },
      };
    },
  };
}

test('with no pack installed the result is noPacks', async () => {
  const app = await startTestApp();
  expect(await app.services.retrieval.retrieveGuidance(QUESTION)).toEqual({
    kind: 'noPacks',
  });
});

test('an answer holds five installed chunks, best first', async () => {
  const app = await startWithMedications();
  const { chunks } = await app.services.retrieval.retrieveGuidance(QUESTION);
  expect(chunks.map(({ guide }) => guide.packId)).toEqual(
    Array(5).fill('medications'),
  );
  expect(chunks[0].section.heading).toBe('Ibuprofen for adults');
});

test('a deleted pack is suggested instead of quoted', async () => {
  const app = await startWithMedications();
  await app.services.packs.installPack('farm');
  await app.services.retrieval.retrieveGuidance(QUESTION);
  await app.services.packs.deletePack('medications');
  expect(await app.services.retrieval.retrieveGuidance(QUESTION)).toEqual({
    kind: 'noGuidance',
    relatedPackIds: ['medications'],
    suggestedGuides: [],
  });
});

test('a pack that the app does not bundle is searchable once installed', async () => {
  const { catalogJson, packFiles } = buildSamplePack('1.0.0');
  const app = await startTestApp({
    servicesUrl: await startServer((request, response) =>
      response.end(packFiles[basename(request.url)] ?? catalogJson),
    ),
  });
  const { packs, retrieval } = app.services;
  await packs.refreshCatalog();
  expect(await retrieval.searchGuides('bowline')).toEqual([]);
  await packs.installPack('knots');
  await waitUntil(() => packs.store.getState().installedPacks.length > 0);
  expect(await retrieval.searchGuides('bowline')).toMatchObject([
    { guideId: 'bowline' },
  ]);
});

test('the index is built after a delay, without a question', async () => {
  const app = await startWithMedications();
  expect(await readStoredIndex(app)).toBeUndefined();
  await app.clock.advanceTime(INDEXING_DELAY_MS);
  const { data } = await waitUntil(() => readStoredIndex(app));
  expect(data.guides.map(({ id }) => id)).toContain('pain-relievers');
});

test.each([
  ['reuses a current', {}, 'Stored title'],
  ['rebuilds an outdated', { fingerprint: 'outdated' }, 'Tornado'],
])('a restart %s stored index', async (_name, changes, expectedTitle) => {
  const app = await startTestApp();
  await app.services.retrieval.updateIndexes();
  const stored = await waitUntil(() => readStoredIndex(app));
  stored.data.guides.find(({ id }) => id === 'tornado').title = 'Stored title';
  await writeDocument(app.services.storage.database.orm, 'searchIndex', {
    ...stored,
    ...changes,
  });
  const restarted = await app.restartApp();
  const [result] = await restarted.services.retrieval.searchGuides('twister');
  expect(result.title).toBe(expectedTitle);
});

test('an unreadable stored index is rebuilt', async () => {
  const app = await startWithMedications();
  const { scope, storage, retrieval } = app.services;
  jest.spyOn(scope, 'reportError').mockImplementation(() => {});
  await writeDocument(storage.database.orm, 'searchIndex', {});
  expect((await retrieval.retrieveGuidance(QUESTION)).kind).toBe('found');
});

test('low battery mode pauses embedding, which resumes after a restart without repeats', async () => {
  const app = await startWithEmbedder(
    createObservedRuntime(() =>
      app.services.settings.updateSettings({ isLowBatteryMode: true }),
    ),
  );
  await app.services.retrieval.updateIndexes();
  expect(app.modelRuntime.embeddedTexts).toHaveLength(1);

  const restarted = await app.restartApp({
    modelRuntime: createScriptedRuntime(),
  });
  await restarted.services.languageModels.initialLoad;
  await restarted.services.settings.updateSettings({ isLowBatteryMode: false });
  await restarted.services.retrieval.updateIndexes();
  const chunks = await readRows(restarted, chunksTable);
  expect(restarted.modelRuntime.embeddedTexts).toHaveLength(chunks.length - 1);
});

test('a different embedder replaces every stored embedding', async () => {
  const app = await startWithEmbedder();
  await app.services.retrieval.updateIndexes();
  const restarted = await app.restartApp({
    models: { embedder: { ...MODELS.embedder, documentPrefix: 'text: ' } },
  });
  await restarted.services.languageModels.initialLoad;
  await restarted.services.retrieval.updateIndexes();
  const chunks = await readRows(restarted, chunksTable);
  expect(new Set(chunks.map(chunk => chunk.embeddingModelId))).toEqual(
    new Set([restarted.services.languageModels.store.getState().embedderId]),
  );
});

test.each([
  ['stalls', () => new Promise(() => {})],
  ['fails', () => Promise.reject(new Error('Out of memory'))],
])('terms answer when the embedder %s', async (_name, embedQuery) => {
  const onQuery = jest.fn(embedQuery);
  const app = await startWithEmbedder(
    createObservedRuntime(text => text.startsWith('query: ') && onQuery()),
  );
  await app.services.retrieval.updateIndexes();
  const result = app.services.retrieval.retrieveGuidance(QUESTION);
  await waitUntil(() => onQuery.mock.calls.length > 0);
  await app.clock.advanceTime(QUERY_EMBEDDING_TIMEOUT_MS);
  expect((await result).kind).toBe('found');
});

test('an answer does not wait for the embedder to load', async () => {
  const app = await startWithEmbedder();
  await app.services.retrieval.updateIndexes();
  const { services } = await app.restartApp({
    modelRuntime: { loadModel: () => new Promise(() => {}) },
  });
  await services.languageModels.initialLoad;
  await services.retrieval.updateIndexes();
  expect((await services.retrieval.retrieveGuidance(QUESTION)).kind).toBe(
    'found',
  );
});

test('centering separates vectors that all point the same way', async () => {
  const space = await EmbeddingSpace.createSpace(
    [
      { chunkId: 'burns#steps', vector: Float32Array.of(0.99, 0.1) },
      { chunkId: 'flood#steps', vector: Float32Array.of(0.99, -0.1) },
    ],
    async () => {},
  );
  const scoreEmbedding = space.createScorer(Float32Array.of(0.99, 0.05));
  expect(scoreEmbedding('burns', 'steps')).toBeCloseTo(1);
  expect(scoreEmbedding('flood', 'steps')).toBeCloseTo(-1);
});
