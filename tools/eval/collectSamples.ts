import { readFileSync } from 'node:fs';
import { difference, range } from 'es-toolkit';
import { parse } from 'yaml';
import { z } from 'zod';
import { readBundledContent } from '../../dev/node/readBundledContent';
import type { Guide } from '../../src/models/guide';
import { analyzeQuestion } from '../../src/services/retrieval/analyzeQuestion';
import { buildIndex } from '../../src/services/retrieval/buildIndex';
import {
  measureSignals,
  type SignalName,
} from '../../src/services/retrieval/estimateConfidence';
import { extractTopicTerm } from '../../src/services/retrieval/extractTerms';
import { rankChunks } from '../../src/services/retrieval/rankChunks';
import { SearchIndex } from '../../src/services/retrieval/SearchIndex';

const QUESTIONS_PATH = 'tools/eval/trainingQuestions.yaml';
const REFUSAL_KEY = 'refuse';
const INDEX_VARIANT_COUNT = 3;

const questionsSchema = z.record(z.string(), z.array(z.string()));

export interface Sample {
  questionIndex: number;
  signals: Record<SignalName, number>;
  verbosity: number;
  /** Whether the top-ranked guide is one that the question's label accepts. */
  isCorrect: boolean;
}

function readTrainingQuestions(guides: Guide[]) {
  const guideIds = guides.map(({ id }) => id);
  const groups = questionsSchema.parse(
    parse(readFileSync(QUESTIONS_PATH, 'utf8')),
  );
  return Object.entries(groups).flatMap(([key, texts]) => {
    const acceptedIds = key === REFUSAL_KEY ? [] : key.split(' ');
    const [unknownId] = difference(acceptedIds, guideIds);
    if (unknownId) {
      throw new Error(`${QUESTIONS_PATH}: unknown guide id "${unknownId}"`);
    }
    return texts.map(text => ({ text, acceptedIds }));
  });
}

/**
 * Search terms were tuned to the training questions, so they match them better than new ones.
 * Each index variant omits a share of the terms to offset that. Topic names are always kept.
 */
function omitSearchTerms(guide: Guide, variantIndex: number): Guide {
  const searchTerms = guide.searchTerms.filter(
    (term, termIndex) =>
      termIndex % INDEX_VARIANT_COUNT !== variantIndex ||
      extractTopicTerm(term),
  );
  return { ...guide, searchTerms };
}

/** One sample for each question and index variant, except where a rule decides the answer. */
export async function collectSamples(): Promise<Sample[]> {
  const { packFiles, englishWords } = readBundledContent();
  const guides: Guide[] = Object.values(packFiles).flatMap(
    json => JSON.parse(json).guides,
  );
  const questions = readTrainingQuestions(guides);
  const samples: Sample[] = [];
  for (const variantIndex of range(INDEX_VARIANT_COUNT)) {
    const data = await buildIndex(
      guides.map(guide => omitSearchTerms(guide, variantIndex)),
      async () => {},
    );
    const index = new SearchIndex(data, englishWords);
    questions.forEach(({ text, acceptedIds }, questionIndex) => {
      const query = analyzeQuestion(index, text);
      const [chunk] = rankChunks(index, query);
      if (
        chunk &&
        query.triageTargets.length === 0 &&
        !(query.isAboutAnimal && chunk.guide.medical)
      ) {
        samples.push({
          questionIndex,
          signals: measureSignals(index, query, chunk),
          verbosity: query.verbosity,
          isCorrect: acceptedIds.includes(chunk.guide.id),
        });
      }
    });
  }
  return samples;
}
