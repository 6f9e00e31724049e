import assert from 'node:assert/strict';
import { startAppWithModels } from '../../dev/node/installLocalModels';
import type { Services } from '../../src/services/app/services';
import { createPrompt } from '../../src/services/assistant/createPrompt';
import {
  createSources,
  type Source,
} from '../../src/services/assistant/createSources';
import { groundSentence } from '../../src/services/assistant/groundSentence';
import { readAllGuides } from '../../src/storage/queries/packs';

async function checkEmbedder({ languageModels }: Services): Promise<void> {
  const texts = ['burn', 'burn '.repeat(2000), 'burn'];
  const [first, long, repeated] = await languageModels.embedTexts(
    texts,
    'query',
  );
  assert.deepEqual(repeated, first, 'Equal texts have different vectors');
  assert.notDeepEqual(long, first, 'Different texts have equal vectors');
  console.log(`Embedder: ${first?.length} dimensions, repeatable`);
}

async function checkStop({ languageModels }: Services): Promise<void> {
  const controller = new AbortController();
  let fragmentCount = 0;
  await languageModels.generateText({
    systemPrompt: 'Write letters.',
    userPrompt: 'Begin.',
    grammar: 'root ::= [a-z]{1000}',
    maxTokens: 1000,
    signal: controller.signal,
    onText() {
      fragmentCount += 1;
      controller.abort();
    },
  });
  assert.equal(fragmentCount, 1, 'Text arrived after the signal was aborted');
}

/** Accepts a prefix, because the token limit can truncate the last line. */
function assertGrammarObeyed(line: string, sources: Source[]): void {
  const allowedPrefixes = sources.flatMap(({ isQuoteOnly, passages }, index) =>
    (isQuoteOnly ? passages : [line.slice('[n] '.length)]).map(
      text => `[${index + 1}] ${text}`,
    ),
  );
  assert.ok(
    allowedPrefixes.some(text => text.startsWith(line)),
    `Output violates the grammar: ${line}`,
  );
}

async function printAnswers(
  { retrieval, languageModels }: Services,
  questions: string[],
): Promise<void> {
  const counts = { answered: 0, quoted: 0, reworded: 0, dropped: 0 };
  for (const question of questions) {
    console.log(`\n${question}`);
    const result = await retrieval.retrieveGuidance(question, {});
    if (result.kind !== 'found') {
      continue;
    }
    const sources = createSources(result.chunks);
    const fragments: string[] = [];
    await languageModels.generateText({
      ...createPrompt(question, sources),
      signal: new AbortController().signal,
      onText: fragment => fragments.push(fragment),
    });
    counts.answered += 1;
    for (const line of fragments.join('').split('\n')) {
      assertGrammarObeyed(line, sources);
      const sentence = groundSentence(line, sources);
      if (!sentence) {
        counts.dropped += 1;
        console.log(`  dropped: ${JSON.stringify(line)}`);
        continue;
      }
      const { passages, chunk } = sentence.source;
      const verdict = passages.includes(sentence.text) ? 'quoted' : 'reworded';
      counts[verdict] += 1;
      console.log(
        `  ${verdict} from ${chunk.guide.id}#${chunk.section.id}: ${sentence.text}`,
      );
    }
  }
  console.table(counts);
}

/** Usage: npm run check:models -- [QUESTION]... The default questions are the guides' titles. */
async function checkModels(questions: string[]): Promise<void> {
  const { application, services } = await startAppWithModels();
  try {
    const { embedderId, canGenerate } =
      services.languageModels.store.getState();
    if (embedderId) {
      await checkEmbedder(services);
      // Keeps the instruct model's sources independent of the embedder's quality.
      await services.languageModels.deleteModel('embedder');
    }
    if (canGenerate) {
      await checkStop(services);
      await services.packs.installAllPacks();
      const guides = await readAllGuides(services.storage.database.orm);
      await printAnswers(
        services,
        questions.length > 0 ? questions : guides.map(guide => guide.title),
      );
    }
  } finally {
    await application.stopServices();
  }
}

checkModels(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
