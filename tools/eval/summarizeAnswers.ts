import { groupBy, mapValues } from 'es-toolkit';
import type { Chunk } from '../../src/models/retrieval';
import { detectAge } from '../../src/services/retrieval/detectAge';
import { isForAge } from '../../src/services/retrieval/rankChunks';
import { splitWords } from '../../src/services/retrieval/tokenize';
import type { LabeledQuestion } from './readQuestions';

export interface Answer extends LabeledQuestion {
  chunk: Chunk | null;
  durationMs: number;
}

function isRight({ accept, chunk }: Answer): boolean {
  return chunk ? accept.includes(chunk.guide.id) : accept.length === 0;
}

/** By the labels as well as the wording, so that an age the app fails to read still counts. */
function isAboutBaby({ q, accept }: Answer): boolean {
  return (
    (accept.length > 0 && accept.every(id => id.includes('infant'))) ||
    detectAge(splitWords(q).join(' ')).age?.group === 'infant'
  );
}

function formatScore(answers: Answer[]): string {
  const rightCount = answers.filter(isRight).length;
  const percentage = ((100 * rightCount) / answers.length).toFixed(1);
  return answers.length > 0
    ? `${rightCount}/${answers.length} (${percentage}%)`
    : 'no questions';
}

/** One system's column of the table, by row heading. */
export function summarizeAnswers(
  answers: Answer[],
): Record<string, string | number> {
  const inScope = answers.filter(({ accept }) => accept.length > 0);
  const outOfScope = answers.filter(({ accept }) => accept.length === 0);
  const misses = inScope.filter(answer => !isRight(answer));
  return {
    ...mapValues(
      groupBy(answers, ({ style }) => `Style: ${style}`),
      formatScore,
    ),
    'Right guide first': formatScore(inScope),
    'The same, life-threatening': formatScore(
      inScope.filter(({ critical }) => critical),
    ),
    'Out of scope refused': formatScore(outOfScope),
    'In scope: wrong guide': misses.filter(({ chunk }) => chunk).length,
    'In scope: refused': misses.filter(({ chunk }) => !chunk).length,
    'Misses in all': answers.filter(answer => !isRight(answer)).length,
    'Adult steps for a baby': answers
      .filter(isAboutBaby)
      .filter(({ chunk }) => chunk && !isForAge(chunk, 'infant')).length,
  };
}
