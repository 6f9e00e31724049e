import { isElementNode, isTextNode, parse, type TNode } from 'txml/txml';
import { FeedError } from '../FeedError';
import type { ParseContext } from './alertBatch';
import { decodeText } from './decodeBody';

export type XmlElement = TNode;

const FEED_ROOT_NAMES = ['rss', 'feed', 'RDF', 'EDXLDistribution', 'alerts'];

const SECTION_TERMINATORS = new Map([
  ['<!--', '-->'],
  ['<![CDATA[', ']]>'],
]);
// Both patterns also match the start of a comment or CDATA section, for `findTags` to skip.
const OPENING_TAG = /<(?:!--|!\[CDATA\[|([\w:.-]+)[^<>]*>?)/;
const ITEM_TAG =
  /<(?:!--|!\[CDATA\[|(\/?)(?:\w+:)?(item|entry|alert)(?:\s[^<>]*)?>)/;

function removePrefix(tagName: string): string {
  return tagName.slice(tagName.indexOf(':') + 1);
}

export function getLocalName(element: XmlElement): string {
  return removePrefix(element.tagName);
}

export function getText(element: XmlElement): string {
  return element.children.filter(isTextNode).join('').trim();
}

export function findChildren(
  parent: XmlElement,
  localName: string,
): XmlElement[] {
  return parent.children
    .filter(isElementNode)
    .filter(child => getLocalName(child) === localName);
}

/** Searches `element` itself and its descendants. */
export function findElements(
  element: XmlElement,
  localName: string,
): XmlElement[] {
  return getLocalName(element) === localName
    ? [element]
    : element.children
        .filter(isElementNode)
        .flatMap(child => findElements(child, localName));
}

/** Maps each child's local name to the first non-empty text under that name. */
export function readFields(
  parent: XmlElement,
): Record<string, string | undefined> {
  const fields: Record<string, string | undefined> = {};
  parent.children.filter(isElementNode).forEach(child => {
    fields[getLocalName(child)] ??= getText(child) || undefined;
  });
  return fields;
}

function parseElement(xml: string): XmlElement {
  // txml applies HTML rules to these two elements, and loops forever if one is unclosed.
  const lastRawTextTags = new Map(
    Array.from(xml.matchAll(/<(script|style)|<\/(script|style)>/g), tag => [
      tag[1] ?? tag[2],
      tag[0],
    ]),
  );
  if ([...lastRawTextTags.values()].some(tag => !tag.startsWith('</'))) {
    throw new Error('Item has an unclosed script or style element');
  }
  return parse(xml, {
    selfClosingTags: [],
    decodeEntities: true,
    keepWhitespace: true,
  })[0] as XmlElement;
}

/** Yields the matches of `tagPattern` outside comments and CDATA sections. */
function* findTags(
  xml: string,
  tagPattern: RegExp,
): Generator<RegExpExecArray> {
  const pattern = new RegExp(tagPattern, 'g');
  for (let match = pattern.exec(xml); match; match = pattern.exec(xml)) {
    const terminator = SECTION_TERMINATORS.get(match[0]);
    if (terminator) {
      // A lazy quantifier would be quadratic here: Hermes scans the rest of the input for each one.
      const endIndex = xml.indexOf(terminator, pattern.lastIndex);
      pattern.lastIndex = endIndex === -1 ? xml.length : endIndex;
    } else {
      yield match;
    }
  }
}

function findRootTag(xml: string): { tagName: string; isSelfClosing: boolean } {
  for (const [tag, tagName] of findTags(xml, OPENING_TAG)) {
    if (tagName) {
      return { tagName, isSelfClosing: tag.endsWith('/>') };
    }
  }
  return { tagName: '', isSelfClosing: false };
}

export function isRootClosed(xml: string): boolean {
  const { tagName, isSelfClosing } = findRootTag(xml);
  return isSelfClosing || xml.lastIndexOf(`</${tagName}`) >= 0;
}

/**
 * Calls `readItem` with each outermost `item`, `entry` or `alert` element. Each is parsed
 * separately, so a malformed one only clears `isComplete` and the thread is released in between.
 */
export async function readXmlItems<Item>(
  body: Uint8Array,
  context: ParseContext,
  readItem: (element: XmlElement) => Item,
): Promise<{ items: Item[]; isComplete: boolean }> {
  const xml = await decodeText(body, context);
  await context.yieldIfDue();
  const items: Item[] = [];
  let openedCount = 0;
  let closedCount = 0;
  let openTag: { name: string; index: number } | null = null;
  for (const match of findTags(xml, ITEM_TAG)) {
    const [tag, slash, name] = match;
    if (!name || (openTag && name !== openTag.name)) {
      continue;
    }
    if (!slash) {
      openedCount += 1;
      openTag = { name, index: match.index };
      continue;
    }
    closedCount += 1;
    if (openTag) {
      try {
        items.push(
          readItem(
            parseElement(xml.slice(openTag.index, match.index + tag.length)),
          ),
        );
      } catch {
        // The item is missing from `items`, which clears `isComplete` below.
      }
    }
    openTag = null;
    await context.yieldIfDue();
  }

  if (
    items.length === 0 &&
    !FEED_ROOT_NAMES.includes(removePrefix(findRootTag(xml).tagName))
  ) {
    throw new FeedError(
      'invalidFormat',
      'Expected a well-formed UTF-8 RSS, Atom, EDXL or CAP document',
    );
  }
  return {
    items,
    isComplete:
      isRootClosed(xml) && items.length === Math.max(openedCount, closedCount),
  };
}
