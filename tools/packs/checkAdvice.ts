import type { SectionProblem } from './ContentError';
import {
  FORBIDDEN_ADVICE,
  FORBIDDEN_WARNINGS,
  type ForbiddenAdvice,
} from './forbiddenAdvice';

/** Ends at sentence punctuation, a blank line or the next list item, but not at a wrapped line. */
const SENTENCE_PATTERN =
  /\S[^]*?(?:(?<!^\d+)[.!?;](?=\s)|(?=\n(?:\n|[-*+] |\d+[.)] ))|(?![^]))/gm;
/** "If they do not respond" is a condition, not a warning. */
const WARNING_PATTERN =
  /\b(never|avoid|(?<!\b(?:if|when|who|that)\b[^,:]*)(do not|don['’]t|(must|should) not))\b/i;

/** Blanks bold and link markup with spaces, which preserves offsets. */
function blankMarkup(markdown: string): string {
  return markdown.replace(/\*\*|\[|\]\([^)]*\)/g, markup =>
    ' '.repeat(markup.length),
  );
}

function findViolatedRules(sentence: string, topic: string): ForbiddenAdvice[] {
  const [textBeforeWarning = ''] = sentence.split(WARNING_PATTERN);
  return [
    ...FORBIDDEN_ADVICE.filter(({ advice }) => advice.test(textBeforeWarning)),
    ...FORBIDDEN_WARNINGS.filter(({ advice }) => advice.test(sentence)),
  ].filter(
    ({ context, exception }) =>
      (context?.test(`${topic} ${sentence}`) ?? true) &&
      !exception?.test(sentence),
  );
}

/**
 * Finds sentences that give advice from FORBIDDEN_ADVICE with no warning before it.
 * `topic` is the guide's title and the section's heading.
 */
export function checkAdvice(markdown: string, topic: string): SectionProblem[] {
  return [...blankMarkup(markdown).matchAll(SENTENCE_PATTERN)].flatMap(
    ({ 0: rawSentence, index: offset }) => {
      const sentence = rawSentence.replace(/\s+/g, ' ');
      return findViolatedRules(sentence, topic).map(({ name }) => ({
        offset,
        message: `never-recommend advice (${name}); remove it, or warn with "Do not" or "Never": "${sentence}"`,
      }));
    },
  );
}
