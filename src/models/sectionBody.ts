import { dropWhile } from 'es-toolkit';
import { Lexer, type MarkedToken, type Token } from 'marked';
import { parseGuideLink, type GuideReference } from './guide';

export interface TextSpan {
  text: string;
  isBold: boolean;
  link: GuideReference | null;
}

export type BodyBlock =
  | { kind: 'paragraph' | 'bullet'; spans: TextSpan[] }
  | { kind: 'step'; stepNumber: number; spans: TextSpan[] };

const PLAIN_STYLE = { isBold: false, link: null };
const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';
const SENTENCE_END_PATTERN = /[.?!]( |$)/;
const FINAL_PUNCTUATION_PATTERN = /[.?!]$/;
const RANGE_DASH_PATTERN = /(\d)([–-])(?=\d)/g;
const UNIT_SPACE_PATTERN =
  /([\d¼½¾⅓]) (?=(?:[ckm]?m|in|ft|[km]?g|mcg|m[lL]|lb|oz|°[CF]|mph|psi)\b)/g;

function collectSpans(
  tokens: Token[],
  style: Omit<TextSpan, 'text'>,
): TextSpan[] {
  return (tokens as MarkedToken[]).flatMap(token => {
    if (token.type === 'strong') {
      return collectSpans(token.tokens, { ...style, isBold: true });
    }
    if (token.type === 'link') {
      return collectSpans(token.tokens, {
        ...style,
        link: parseGuideLink(token.href),
      });
    }
    if ('tokens' in token && token.tokens) {
      return collectSpans(token.tokens, style);
    }
    // Unsupported markup is shown literally, so no instruction is ever dropped.
    const text = 'text' in token ? token.text : token.raw;
    return [{ ...style, text: text.replace(/\s+/g, ' ') }];
  });
}

export function parseSectionBody(markdown: string): BodyBlock[] {
  const tokens = Lexer.lex(markdown, { gfm: false }) as MarkedToken[];
  return tokens.flatMap((token): BodyBlock[] => {
    if (token.type === 'space') {
      return [];
    }
    if (token.type !== 'list') {
      return [{ kind: 'paragraph', spans: collectSpans([token], PLAIN_STYLE) }];
    }
    return token.items.map((item, index) => {
      const spans = collectSpans(item.tokens, PLAIN_STYLE);
      return token.ordered
        ? { kind: 'step', stepNumber: Number(token.start) + index, spans }
        : { kind: 'bullet', spans };
    });
  });
}

export function getBlockText(block: Pick<BodyBlock, 'spans'>): string {
  return block.spans.map(span => span.text).join('');
}

/** Splits a step after its first sentence, so that a condition stays with its action. Bold text is never split. */
export function splitLeadSentence(spans: TextSpan[]) {
  for (const [index, span] of spans.entries()) {
    const punctuationIndex = span.text.search(
      span.isBold ? FINAL_PUNCTUATION_PATTERN : SENTENCE_END_PATTERN,
    );
    if (punctuationIndex >= 0) {
      const leadText = span.text.slice(0, punctuationIndex + 1);
      const detailText = span.text.slice(punctuationIndex + 1);
      return {
        leadSpans: [...spans.slice(0, index), { ...span, text: leadText }],
        detailSpans: trimLeadingSpace([
          { ...span, text: detailText },
          ...spans.slice(index + 1),
        ]),
      };
    }
  }
  return { leadSpans: spans, detailSpans: [] };
}

function trimLeadingSpace(spans: TextSpan[]): TextSpan[] {
  return dropWhile(spans, span => span.text.trim() === '').map((span, index) =>
    index === 0 ? { ...span, text: span.text.trimStart() } : span,
  );
}

/** Prevents a line break inside a quantity such as "5–6 cm", where it could be misread. */
export function joinQuantities(text: string): string {
  return text
    .replace(RANGE_DASH_PATTERN, `$1${WORD_JOINER}$2${WORD_JOINER}`)
    .replace(UNIT_SPACE_PATTERN, `$1${NO_BREAK_SPACE}`);
}

/** One line per paragraph or list item, without markup. */
export function getPlainText(markdown: string): string {
  return parseSectionBody(markdown).map(getBlockText).join('\n');
}
