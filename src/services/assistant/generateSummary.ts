import type { Chunk } from '../../models/retrieval';
import type { LanguageModelService } from '../languageModels/LanguageModelService';
import { createPrompt, MAX_SUMMARY_LINES } from './createPrompt';
import { createSources } from './createSources';
import { groundSentence, type GroundedSentence } from './groundSentence';

interface SummaryRequest {
  question: string;
  chunks: Chunk[];
  signal: AbortSignal;
  onSentence(sentence: GroundedSentence): void;
}

/** Streams the model's answer one checked sentence at a time. Unchecked text never leaves here. */
export async function generateSummary(
  languageModels: Pick<LanguageModelService, 'generateText'>,
  { question, chunks, signal, onSentence }: SummaryRequest,
): Promise<void> {
  const sources = createSources(chunks);
  if (sources.length === 0) {
    return;
  }
  const emittedTexts = new Set<string>();
  const emitLine = (line: string) => {
    const sentence = groundSentence(line, sources);
    const canEmit = !signal.aborted && emittedTexts.size < MAX_SUMMARY_LINES;
    if (canEmit && sentence && !emittedTexts.has(sentence.text)) {
      emittedTexts.add(sentence.text);
      onSentence(sentence);
    }
  };
  let pendingText = '';
  await languageModels.generateText({
    ...createPrompt(question, sources),
    signal,
    onText(fragment) {
      const lines = (pendingText + fragment).split('\n');
      pendingText = lines.pop() ?? '';
      lines.forEach(emitLine);
    },
  });
  emitLine(pendingText);
}
