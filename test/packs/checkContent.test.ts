import { checkContent } from '../../tools/packs/checkContent';
import { parseGuide } from '../../tools/packs/parseGuide';
import { SAMPLE_GUIDE } from '../support/samplePacks';

/** `markdown` starts on line 14. */
function checkText(markdown, title = 'Knots') {
  const text = `${SAMPLE_GUIDE.replace('Tying a knot', title)}\n${markdown}\n`;
  return checkContent([parseGuide('bowline.md', text, 'knots')]).map(
    error => error.message,
  );
}

test('reports a guide id that two packs use', () => {
  const errors = checkContent([
    parseGuide('knots/bowline.md', SAMPLE_GUIDE, 'knots'),
    parseGuide('boats/bowline.md', SAMPLE_GUIDE, 'boats'),
  ]);

  expect(errors.map(error => error.message)).toEqual([
    'boats/bowline.md:1: duplicate guide id "bowline", also used by knots/bowline.md',
  ]);
});

test.each([
  ['See\n[this](guide:reef).', ':15: broken link: no guide has id "reef"'],
  [
    '[This](guide:bowline#untie)',
    ':14: broken link: guide "bowline" has no section',
  ],
  ['[This](https://knots.example)', ':14: link "https://knots.example" must'],
  ['| a | b |\n| - | - |\n| 1 | 2 |', ':14: unsupported Markdown (table)'],
  ['- One\n- Two\n  - Three', ':15: unsupported Markdown (nested list)'],
  ['![Knot](knot.png)', ':14: unsupported Markdown (image)'],
  ['**Pull** it.\n*Pull* it.', ':15: unsupported Markdown (em)'],
  ['Untie it {#untie}', ':14: unsupported Markdown (stray "{#")'],
  ['**Pull it.', ':14: unsupported Markdown (stray "**")'],
  ['<!-- age: adult -->', ':14: unsupported Markdown (html)'],
])('rejects %j', (markdown, expected) => {
  expect(checkText(markdown)).toEqual([
    expect.stringContaining(`bowline.md${expected}`),
  ]);
});

const DANGEROUS_INSTRUCTIONS = [
  ['Snakebite', 'suck out the venom'],
  ['Snakebite', 'apply a **tourniquet**'],
  ['Burns', 'put some\nbutter on it'],
  ['Burns', 'pop any blisters'],
  ['Burns', 'cool it for 1 minute'],
  ['Poisoning', 'make them vomit'],
  ['CPR for a baby', 'push on the chest with two fingers'],
  ['CPR', 'wait until the gasping stops'],
  ['Choking', 'sweep a finger through the mouth'],
  ['Choking in a baby', 'give 5 abdominal thrusts'],
  ['Bleeding', 'loosen the tourniquet every 20 minutes'],
  ['Anaphylaxis', 'help them walk to the car'],
  ['Allergy', 'give antihistamines instead of adrenaline'],
  ['Coughs', 'give the baby honey'],
  ['Dehydration', 'add 1 teaspoon of salt to a litre'],
  ['Nosebleed', 'tip the head back'],
  ['Jellyfish stings', 'rinse with fresh water'],
  ['Frostbite', 'rub the skin'],
  ['Frostbite', 'hold the hands near a fire'],
  ['Fever in a child', 'give aspirin'],
  ['Seizures', 'put a spoon between their teeth'],
];

test.each(DANGEROUS_INSTRUCTIONS)(
  '%s: rejects the advice to %s',
  (title, instruction) => {
    expect(checkText(`- Do not panic\n- Then ${instruction}.`, title)).toEqual([
      expect.stringContaining('bowline.md:15: never-recommend advice'),
    ]);
  },
);

test.each(DANGEROUS_INSTRUCTIONS)(
  '%s: accepts a warning not to %s',
  (title, instruction) => {
    expect(
      checkText(`Do not ${instruction}. **Never** ${instruction}.`, title),
    ).toEqual([]);
  },
);

test.each([
  [
    'a warning that follows the advice',
    'Put butter on the burn, and do not cover it.',
  ],
  ['a negated condition', 'If they do not respond, loosen the tourniquet.'],
  ['a withdrawn warning', 'Do not use a defibrillator on a baby.'],
])('rejects advice with %s', (_name, sentence) => {
  expect(checkText(sentence)).toEqual([
    expect.stringContaining('never-recommend advice'),
  ]);
});
