import { deburr } from 'es-toolkit';
import QuickLRU from 'quick-lru';
import { stemmer } from 'stemmer';

/** Words whose Porter stem collides with an unrelated word, such as "generator" with "general". */
const UNSTEMMED_WORDS = new Set(
  `accidente activated adjuster aed alternator anime ante apartment ate author calle canned compress conscious consumer
  contraction downed draining dressing extinguisher facing fitness fitting generator inhaler kms knifed lighter liter lodging medication meds
  mobile musical naturalization ors papers physics pinned positive radiator reliever remover responsive sanitation sanitiser
  sanitizer seasonal several severed teething ticking tired ventilator woods`.split(
    /\s+/,
  ),
);

const stemCache = new QuickLRU<string, string>({ maxSize: 10_000 });

/** Lowercase words without accents or punctuation, with negative contractions expanded. */
export function splitWords(text: string): string[] {
  const isAscii = !/[^ -~\n]/.test(text);
  return (
    (isAscii ? text : deburr(text))
      .toLowerCase()
      .replace(/\bcan(?:['’]?t| not)\b/g, 'cannot')
      .replace(/\b(?:wo|ai|is|are|was|has|have|do|does|did)n['’]?t\b/g, 'not')
      .replace(/n['’]t\b/g, ' not')
      .match(/[a-z0-9]+/g) ?? []
  );
}

/** The cache holds words from the user's questions, so a wipe clears it. */
export function clearStemCache(): void {
  stemCache.clear();
}

export function stemWord(word: string): string {
  let stem = stemCache.get(word);
  if (stem === undefined) {
    const forms = [word, word.replace(/s$/, '')];
    stem = forms.find(form => UNSTEMMED_WORDS.has(form)) ?? stemmer(word);
    stemCache.set(word, stem);
  }
  return stem;
}
