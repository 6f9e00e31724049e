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

export function getBlockText(block: BodyBlock): string {
  return block.spans.map(span => span.text).join('');
}

/** One line per paragraph or list item, without markup. */
export function getPlainText(markdown: string): string {
  return parseSectionBody(markdown).map(getBlockText).join('\n');
}
