import { parseArgs } from 'node:util';
import { startAppWithModels } from '../../dev/node/installLocalModels';
import { startHeadlessApp } from '../../dev/node/startHeadlessApp';
import type { Services } from '../../src/services/app/services';
import {
  createAssistantSystem,
  createBaselines,
  type System,
} from './createSystems';
import { readQuestions, type LabeledQuestion } from './readQuestions';
import { summarizeAnswers, type Answer } from './summarizeAnswers';

const USAGE = 'Usage: npm run -s eval -- FILE [--models] [--rows]';

async function collectAnswers(system: System, questions: LabeledQuestion[]) {
  const answers: Answer[] = [];
  for (const question of questions) {
    const startTime = performance.now();
    const chunk = await system.answerQuestion(question.q);
    answers.push({
      ...question,
      chunk,
      durationMs: performance.now() - startTime,
    });
  }
  return answers;
}

async function printRows(services: Services, questions: LabeledQuestion[]) {
  const answers = await collectAnswers(
    createAssistantSystem(services),
    questions,
  );
  for (const { q, chunk, durationMs } of answers) {
    console.log(
      JSON.stringify({
        q,
        guideId: chunk?.guide.id ?? null,
        sectionId: chunk?.section.id ?? null,
        ms: Number(durationMs.toFixed(2)),
      }),
    );
  }
}

async function printTable(services: Services, questions: LabeledQuestion[]) {
  const systems = [
    createAssistantSystem(services),
    ...(await createBaselines(services)),
  ];
  const table: Record<string, object> = {};
  for (const system of systems) {
    const summary = summarizeAnswers(await collectAnswers(system, questions));
    for (const [heading, value] of Object.entries(summary)) {
      table[heading] = { ...table[heading], [system.name]: value };
    }
  }
  console.table(table);
}

async function runEvaluation(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      models: { type: 'boolean' },
      rows: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const [path] = positionals;
  if (!path || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const questions = readQuestions(path);
  const { application, services } = await (values.models
    ? startAppWithModels()
    : startHeadlessApp());
  try {
    if (values.models && !services.languageModels.store.getState().embedderId) {
      throw new Error('--models requires an embedder in models.yaml');
    }
    await services.packs.installAllPacks();
    await services.retrieval.updateIndexes();
    await (values.rows ? printRows : printTable)(services, questions);
  } finally {
    await application.stopServices();
  }
}

runEvaluation().catch(error => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
