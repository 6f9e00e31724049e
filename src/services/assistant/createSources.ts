import type { Chunk } from '../../models/retrieval';
import {
  getBlockText,
  parseSectionBody,
  type BodyBlock,
} from '../../models/sectionBody';

// About 2,700 tokens of the model's 4,096, at three characters a token.
const MAX_SOURCE_CHARACTERS = 8000;
const DOSE_PATTERN =
  /\bdos(es?|age|ing)\b|(\b|\d)(mg|mcg|ml|iu|tsp|tbsp|(milli|micro)grams?|millilit(re|er)s?|tablets?|pills?|capsules?|puffs?|drops|(tea|table)spoons?)\b|\d ?(g|µg|units?|drop)\b/i;

/** A retrieved chunk as the language model sees it. */
export interface Source {
  chunk: Chunk;
  /** Whole paragraphs and list items, so a sentence never loses the warning beside it. */
  passages: string[];
  /** The opening paragraph, which says who and what the section is for. */
  audience: string | null;
  /** The model may only choose among `passages`. */
  isQuoteOnly: boolean;
}

/** A lead-in such as "Never use:" is prefixed to each block that it introduces. */
function listPassages(blocks: BodyBlock[]): string[] {
  const passages: string[] = [];
  let leadIn = '';
  blocks.forEach((block, index) => {
    const isParagraph = block.kind === 'paragraph';
    if (isParagraph && blocks[index - 1]?.kind !== 'paragraph') {
      leadIn = '';
    }
    const text = `${leadIn} ${getBlockText(block)}`.trim();
    if (text.endsWith(':')) {
      leadIn = text;
      return;
    }
    passages.push(text);
    if (isParagraph) {
      leadIn = '';
    }
  });
  return passages.filter(Boolean);
}

/** Keeps the best chunks that fit the prompt. */
export function createSources(chunks: Chunk[]): Source[] {
  const isLifeThreatening = chunks[0]?.guide.lifeThreatening ?? false;
  // Another guide's step could contradict the life-saving steps already on screen.
  const allowedChunks = isLifeThreatening
    ? chunks.filter(({ guide }) => guide.id === chunks[0]?.guide.id)
    : chunks;
  const sources: Source[] = [];
  let characterCount = 0;
  for (const chunk of allowedChunks) {
    const blocks = parseSectionBody(chunk.section.body);
    const passages = listPassages(blocks);
    const text = passages.join('\n');
    characterCount += text.length;
    if (characterCount > MAX_SOURCE_CHARACTERS) {
      break;
    }
    sources.push({
      chunk,
      passages,
      audience:
        blocks[0]?.kind === 'paragraph' ? getBlockText(blocks[0]) : null,
      isQuoteOnly:
        isLifeThreatening ||
        chunk.guide.lifeThreatening ||
        DOSE_PATTERN.test(text),
    });
  }
  return sources.filter(source => source.passages.length > 0);
}
