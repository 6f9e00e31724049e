import measureEditDistance from 'damerau-levenshtein';
import { minBy } from 'es-toolkit';
import { getLexicon } from './lexicon';
import type { SearchIndex } from './SearchIndex';
import { stemWord } from './tokenize';

const MIN_WORD_LENGTH = 4;
const MIN_LENGTH_FOR_ANY_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const MAX_LENGTH_DIFFERENCE = 2;
/** Bounds the time spent on text in another language. */
const MAX_UNKNOWN_WORDS = 8;

/** The consonant sounds of `word`, which most spelling by ear preserves. */
function getSoundKey(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/s?c(?=[eiy])|z/g, 's')
    .replace(/ck|c|q/g, 'k')
    .replace(/(.)\1/g, '$1')
    .replace(/[aeiouyh]/g, '');
}

function countMissingLetters(word: string, other: string): number {
  let count = 0;
  for (let index = 0; index < word.length; index += 1) {
    count += other.includes(word.charAt(index)) ? 0 : 1;
  }
  return count;
}

/** Short words allow only the commonest slips, since any other edit tends to give a different word. */
function getTypoCost(word: string, candidate: string): number {
  const missingCount = countMissingLetters(word, candidate);
  if (missingCount + countMissingLetters(candidate, word) > 3) {
    return Infinity;
  }
  const { steps } = measureEditDistance(word, candidate);
  if (steps > 3) {
    return Infinity;
  }
  const soundsAlike = getSoundKey(word) === getSoundKey(candidate);
  const isSwapOrOmission =
    steps === 1 && missingCount === 0 && candidate.length >= word.length;
  const isCommonSlip = soundsAlike || isSwapOrOmission;
  const maxSteps =
    Number(isCommonSlip) +
    Number(word.length >= MIN_LENGTH_FOR_ANY_EDIT) +
    Number(
      word.length >= MIN_LENGTH_FOR_TWO_EDITS &&
        candidate.length >= word.length,
    );
  return steps > maxSteps
    ? Infinity
    : steps - 0.6 * Number(soundsAlike) - 0.6 * Number(isSwapOrOmission);
}

function isKnownWord(index: SearchIndex, word: string): boolean {
  const { genericTerms, offTopicTerms, rulesByFirstStem } = getLexicon();
  const stem = stemWord(word);
  return (
    index.getSpecificity(stem) > 0 ||
    genericTerms.has(stem) ||
    offTopicTerms.has(stem) ||
    rulesByFirstStem.has(stem) ||
    index.listWords(word.charAt(0)).some(entry => entry[0] === word) ||
    index.isEnglishWord(word)
  );
}

function findCorrection(index: SearchIndex, word: string): string {
  const candidates = index
    .listWords(word.charAt(0))
    .filter(
      entry => Math.abs(entry[0].length - word.length) <= MAX_LENGTH_DIFFERENCE,
    )
    .map(entry => ({
      candidate: entry[0],
      cost: getTypoCost(word, entry[0]) - 0.1 * Math.log(entry[1]),
    }))
    .filter(({ cost }) => cost < Infinity);
  return minBy(candidates, ({ cost }) => cost)?.candidate ?? word;
}

/** Replaces each word that is in neither the library nor the dictionary with the one it likely misspells. */
export function correctSpelling(index: SearchIndex, words: string[]): string[] {
  const unknownWords = words
    .filter(word => word.length >= MIN_WORD_LENGTH && !/\d/.test(word))
    .filter(word => !isKnownWord(index, word))
    .slice(0, MAX_UNKNOWN_WORDS);
  return words.map(word =>
    unknownWords.includes(word) ? findCorrection(index, word) : word,
  );
}
