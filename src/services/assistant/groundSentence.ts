import type { Source } from './createSources';

const CITED_LINE_PATTERN = /^\[(\d)\] (.+)$/;
// A number keeps its sign, decimals and range, so "2–3" never supports "3".
const TERM_PATTERN = /[−-]?\d+(?:[.,/–-]\d+)*|[^\s\d.,;:!?()"“”]+/g;
const SENTENCE_PATTERN = /.+?(?:[.!?](?= )|$)/g;
const AUDIENCE_ONLY_PATTERN = /^For [^.]*\.$/;
const FILLER_TERMS = new Set(['a', 'an', 'the', 'you', 'your', 'should']);
const MIN_TERM_COUNT = 3;

const QUALIFIER_PATTERNS = {
  negation:
    /n['’]t\b|\b(no|not|never|none|nothing|nobody|neither|nor|cannot|without|avoid\w*|stop\w*|prevent\w*|away|off|out|clear|against|instead|rather)\b/i,
  age: /\b(bab(y|ies)|infants?|newborns?|toddlers?|child(ren)?|kids?|teen\w*|adults?|age[ds]?|old(er)?|young(er)?|elderly|pregnan\w+)\b/i,
  condition:
    /:|\b(if|unless|only|except|but|until|before|after|when(ever)?|while|once|during|for|as|where|above|below|over|under|than|least|most|may|might|can|could)\b/i,
  quantity:
    /[\d¼½¾⅓]|\b(one|two|three|four|five|six|seven|eight|nine|ten|half|third|quarter|twice)\b/i,
};

export interface GroundedSentence {
  text: string;
  source: Source;
}

function listTerms(text: string): string[] {
  const terms = text.toLowerCase().replaceAll('’', "'").match(TERM_PATTERN);
  return terms?.filter(term => !FILLER_TERMS.has(term)) ?? [];
}

/** Whether `terms` start as `sentence` does and only omit words from it. */
function isShortenedForm(terms: string[], sentence: string): boolean {
  const sentenceTerms = listTerms(sentence);
  let matchedCount = 0;
  for (const term of sentenceTerms) {
    if (term === terms[matchedCount]) {
      matchedCount += 1;
    }
  }
  return terms[0] === sentenceTerms[0] && matchedCount === terms.length;
}

function canKeepWording(terms: string[], passage: string): boolean {
  const isQualified = Object.values(QUALIFIER_PATTERNS).some(pattern =>
    pattern.test(passage),
  );
  const sentences: string[] = passage.match(SENTENCE_PATTERN) ?? [];
  return (
    !isQualified && sentences.some(sentence => isShortenedForm(terms, sentence))
  );
}

/**
 * Checks one "[n] text" line of model output. Returns null unless one passage of source n
 * contains all its words, numbers and units, which also excludes an echo of the prompt.
 * The passage replaces any wording that could have changed its meaning.
 */
export function groundSentence(
  line: string,
  sources: Source[],
): GroundedSentence | null {
  const [, sourceNumber, text] = CITED_LINE_PATTERN.exec(line.trim()) ?? [];
  const source = sources[Number(sourceNumber) - 1];
  if (!source || !text) {
    return null;
  }
  if (text === source.audience && AUDIENCE_ONLY_PATTERN.test(text)) {
    return null;
  }
  if (source.passages.includes(text)) {
    return { text, source };
  }
  const terms = listTerms(text);
  if (
    source.isQuoteOnly ||
    terms.length < MIN_TERM_COUNT ||
    !text.endsWith('.')
  ) {
    return null;
  }
  const passage = source.passages.find(candidate => {
    const passageTerms = new Set(listTerms(candidate));
    return terms.every(term => passageTerms.has(term));
  });
  return passage
    ? { text: canKeepWording(terms, passage) ? text : passage, source }
    : null;
}
