import { deburr } from 'es-toolkit';
import QuickLRU from 'quick-lru';
import { stemmer } from 'stemmer';

/** Words whose Porter stem collides with an unrelated word, such as "generator" with "general". */
const STEM_EXCEPTIONS = new Map(
  Object.entries({
    aed: 'aed',
    anime: 'anime',
    canned: 'canned',
    cans: 'canned',
    conscious: 'conscious',
    dressing: 'dressing',
    dressings: 'dressing',
    fitness: 'fitness',
    fitting: 'fitting',
    generator: 'generator',
    generators: 'generator',
    lighter: 'lighter',
    medication: 'medication',
    medications: 'medication',
    meds: 'meds',
    papers: 'papers',
    pinned: 'pinned',
    responsive: 'responsive',
    severed: 'severed',
    several: 'several',
    tired: 'tired',
    woods: 'woods',
  }),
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

export function stemWord(word: string): string {
  let stem = stemCache.get(word);
  if (stem === undefined) {
    stem = STEM_EXCEPTIONS.get(word) ?? stemmer(word);
    stemCache.set(word, stem);
  }
  return stem;
}
