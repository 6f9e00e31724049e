/** Runs in the page. Returns the text under `root` that is clipped, off-screen, overlapping or split mid-word. */
export function findLayoutFaults(root: HTMLElement): string[] {
  const TOLERANCE_PIXELS = 2;
  const WORD_PATTERN = /[\p{L}\p{N}’]{2,}/gu;
  // At 200% a longer word cannot fit on any line.
  const MAX_WORD_LENGTH = 16;
  const HOST_PATTERN = /\w\.[a-z]{2}/;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ];

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function listWords(node) {
    return [...node.data.matchAll(/\S+/g)].map(match => ({
      text: match[0],
      offset: match.index,
      rects: getRects(node, match.index, match[0].length),
    }));
  }

  function getRects(node, offset, length) {
    const range = new Range();
    range.setStart(node, offset);
    range.setEnd(node, offset + length);
    return [...range.getClientRects()].filter(rect => rect.width > 0);
  }

  function listTexts() {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const texts = [];
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement;
      const isVisible = element.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      });
      // An icon is itself aria-hidden and is checked. Map markers overlap and pan out of view.
      const isExcluded = element.parentElement.closest(
        '[aria-hidden="true"], svg, [data-testid="map"]',
      );
      if (isVisible && !isExcluded) {
        const words = listWords(node);
        const ancestors = listAncestors(element);
        texts.push({
          node,
          words,
          ancestors,
          rects: words.flatMap(word => word.rects),
          layer: ancestors.find(isLayer),
        });
      }
    }
    return texts;
  }

  /** Content of a scroll view or toast legitimately passes under or over other layers. */
  function isLayer(element) {
    return (
      /auto|scroll/.test(getComputedStyle(element).overflow) ||
      element.role === 'alert'
    );
  }

  function isClipped({ rects, ancestors }, { overflow, start, end }) {
    for (const ancestor of ancestors) {
      const style = getComputedStyle(ancestor);
      if (/auto|scroll/.test(style[overflow])) {
        return false;
      }
      const isBoundary =
        style[overflow] !== 'visible' ||
        style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      const box = ancestor.getBoundingClientRect();
      const isOutside = rect =>
        rect[start] < box[start] - TOLERANCE_PIXELS ||
        rect[end] > box[end] + TOLERANCE_PIXELS;
      if (isBoundary && rects.some(isOutside)) {
        return true;
      }
    }
    return false;
  }

  function listSplitWords({ node, words }) {
    return words
      .filter(word => word.rects.length > 1 && !HOST_PATTERN.test(word.text))
      .flatMap(word =>
        [...word.text.matchAll(WORD_PATTERN)].filter(
          part =>
            part[0].length <= MAX_WORD_LENGTH &&
            getRects(node, word.offset + part.index, part[0].length).length > 1,
        ),
      );
  }

  function areOverlapping(first, second) {
    const intersects = (a, b) =>
      AXES.every(
        ({ start, end }) =>
          Math.min(a[end], b[end]) - Math.max(a[start], b[start]) >
          TOLERANCE_PIXELS,
      );
    return (
      first.layer === second.layer &&
      first.rects.some(a => second.rects.some(b => intersects(a, b)))
    );
  }

  function isPlaceholderClipped(input) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.font = font;
    return (
      context.measureText(input.placeholder).width >
      input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight)
    );
  }

  const faults = [...root.querySelectorAll('input[placeholder]')]
    .filter(input => input.checkVisibility() && isPlaceholderClipped(input))
    .map(input => `Clipped placeholder: "${input.placeholder}"`);
  const texts = listTexts();
  for (const [index, text] of texts.entries()) {
    if (AXES.some(axis => isClipped(text, axis))) {
      faults.push(`Clipped: "${text.node.data}"`);
    }
    for (const [word] of listSplitWords(text)) {
      faults.push(`Split across lines: "${word}"`);
    }
    const overlappedText = texts
      .slice(index + 1)
      .find(other => areOverlapping(text, other));
    if (overlappedText) {
      faults.push(
        `Overlapping: "${text.node.data}" and "${overlappedText.node.data}"`,
      );
    }
  }
  return faults;
}
