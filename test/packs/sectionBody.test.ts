import fc from 'fast-check';
import {
  getPlainText,
  joinQuantities,
  parseSectionBody,
  splitLeadSentence,
} from '../../src/models/sectionBody';

const phraseArbitrary = fc
  .stringMatching(/^[a-z]{1,8}( [a-z<>&'"°–]{1,8} [a-z]{1,8})?$/)
  .filter(phrase => !/<.*>/.test(phrase));
const joinSpans = spans => spans.map(span => span.text).join('');

test('numbered steps keep their order, action and detail', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(phraseArbitrary, phraseArbitrary)), steps => {
      const markdown = steps
        .map(
          ([action, detail], index) => `${index + 1}. **${action}.** ${detail}`,
        )
        .join('\n');
      const parsedSteps = parseSectionBody(markdown)
        .map(block => splitLeadSentence(block.spans))
        .map(({ leadSpans, detailSpans }) => [
          joinSpans(leadSpans),
          joinSpans(detailSpans),
        ]);
      expect(parsedSteps).toEqual(
        steps.map(([action, detail]) => [`${action}.`, detail]),
      );
    }),
  );
});

test('a lead sentence continues past its bold action', () => {
  const [step] = parseSectionBody(
    '1. **Push fast,** about 1.5 in deep. Use both thumbs.',
  );
  const { leadSpans, detailSpans } = splitLeadSentence(step.spans);
  expect([joinSpans(leadSpans), joinSpans(detailSpans)]).toEqual([
    'Push fast, about 1.5 in deep.',
    'Use both thumbs.',
  ]);
});

test('no word is dropped, whatever markup surrounds it', () => {
  const fragmentArbitrary = fc.constantFrom(
    'word',
    ' ',
    '\n',
    '\n\n',
    '- ',
    '1. ',
    '**',
    '_',
    '> ',
    '# ',
  );
  fc.assert(
    fc.property(fc.array(fragmentArbitrary, { size: 'medium' }), fragments => {
      const markdown = fragments.join('');
      expect(getPlainText(markdown).match(/word/g)).toEqual(
        markdown.match(/word/g),
      );
    }),
  );
});

test('joinQuantities removes the break opportunities in a range and before its unit', () => {
  expect(joinQuantities('Go 5–6 cm deep')).toBe(
    'Go 5\u2060–\u20606\u00a0cm deep',
  );
});
