import { Lexer, walkTokens, type MarkedToken } from 'marked';
import { parseGuideLink, type Guide } from '../../src/models/guide';
import type { SectionProblem } from './ContentError';

const SUPPORTED_TOKEN_TYPES = [
  'escape',
  'link',
  'list',
  'list_item',
  'paragraph',
  'space',
  'strong',
  'text',
];

function describeUnsupported(construct: string): string {
  return `unsupported Markdown (${construct}); use paragraphs, flat lists, **bold** and guide: links`;
}

function checkLink(href: string, guides: Map<string, Guide>): string | null {
  const link = parseGuideLink(href);
  if (!link) {
    return `link "${href}" must have the form guide:<guide-id> or guide:<guide-id>#<section-id>`;
  }
  const guide = guides.get(link.guideId);
  if (!guide) {
    return `broken link: no guide has id "${link.guideId}"`;
  }
  if (
    link.sectionId &&
    !guide.sections.some(({ id }) => id === link.sectionId)
  ) {
    return `broken link: guide "${link.guideId}" has no section "${link.sectionId}"`;
  }
  return null;
}

function checkToken(
  token: MarkedToken,
  guides: Map<string, Guide>,
): string | null {
  if (!SUPPORTED_TOKEN_TYPES.includes(token.type)) {
    return describeUnsupported(token.type);
  }
  if (
    token.type === 'list_item' &&
    token.tokens.some(child => child.type === 'list')
  ) {
    return describeUnsupported('nested list');
  }
  // The lexer leaves malformed markup and character references in the text.
  if (token.type === 'text' && !token.tokens) {
    const markup = /\*\*|\]\(|\{#|<!--|&#?\w+;/.exec(token.raw);
    return markup && describeUnsupported(`stray "${markup[0]}"`);
  }
  return token.type === 'link' ? checkLink(token.href, guides) : null;
}

/** Finds unsupported Markdown and broken cross-links. `guides` is keyed by guide id. */
export function checkMarkdown(
  markdown: string,
  guides: Map<string, Guide>,
): SectionProblem[] {
  const problems: SectionProblem[] = [];
  let offset = 0;
  // The app parses without GFM. It is enabled here to detect tables and strikethrough.
  walkTokens(Lexer.lex(markdown, { gfm: true }), token => {
    // Tokens carry no position but arrive in source order.
    const [firstLine = ''] = token.raw.split('\n');
    offset = Math.max(offset, markdown.indexOf(firstLine, offset));
    // GFM turns a bare address into a link; the app shows it as plain text.
    const isBareAddress = token.type === 'link' && token.raw === token.text;
    const message = isBareAddress
      ? null
      : checkToken(token as MarkedToken, guides);
    if (message) {
      problems.push({ offset, message });
    }
    if (token.type === 'text' && !token.tokens) {
      offset += firstLine.length;
    }
  });
  return problems;
}
