import fc from 'fast-check';
import { TRIAGE_RULES } from '../../src/services/retrieval/lexicon/triageRules';
import { loadLibrary } from './library';

let guides;
let askQuestion;

beforeAll(async () => {
  ({ guides, askQuestion } = await loadLibrary());
});

function testChunkIds(cases) {
  test.each(cases)('"%s" gets %s', (question, expectedChunkId) => {
    expect(askQuestion(question).chunkId).toBe(expectedChunkId);
  });
}

describe('age', () => {
  testChunkIds([
    ['my 6-week-old is not breathing', 'cpr-infant#steps'],
    ['eleven month old not breathing', 'cpr-infant#steps'],
    ['my son is 4 months and not breathing', 'cpr-infant#steps'],
    ["she's like seven months and not breathing", 'cpr-infant#steps'],
    ['my baby collapsed', 'cpr-infant#steps'],
    ['not breathing, 5 months', 'cpr-infant#steps'],
    ['my 3mo stopped breathing', 'cpr-infant#steps'],
    ['my babby isnt breathing', 'cpr-infant#steps'],
    ['cpr for a child under one', 'cpr-infant#steps'],
    ['mi hija de 2 meses no respira', 'cpr-infant#steps'],
    ['tiene tres semanas y no respira', 'cpr-infant#steps'],
    ['my 5 year old says the baby is not breathing', 'cpr-infant#steps'],
    ['I am 30 years old and my baby is choking', 'choking-infant#steps'],
    ['my baby is 3 and not breathing', 'cpr-child#steps'],
    ['my baby is 3 months old and not breathing', 'cpr-infant#steps'],
    ['mi bebé de 2 años no respira', 'cpr-child#steps'],
    ['18 month old not breathing', 'cpr-child#steps'],
    ['my 1.5 year old is choking', 'choking-adult#steps'],
    ['my baby has chest pain', null],
    ['how to do CPR', 'cpr-adult#steps'],
    ['my son is 25 and not breathing', 'cpr-adult#steps'],
    ['she is 8 months pregnant and not breathing', 'cpr-adult#steps'],
    ['tylenol for a 6 month old', 'pain-relievers#children'],
    ['how much ibuprofen for a 14 year old', 'pain-relievers#children'],
    ['my 3 year old knocked out a tooth', 'tooth-injury#baby-tooth'],
  ]);

  test('no chunk for older people is retrieved for a baby, on any topic', () => {
    const babies = [
      'my baby',
      'my 9 week old',
      'newborn',
      'mi hijo de 7 meses',
    ];
    fc.assert(
      fc.property(
        fc.constantFrom(...babies),
        fc.constantFrom(...guides.flatMap(guide => guide.searchTerms)),
        (baby, topic) => {
          const { chunks = [] } = askQuestion(`${baby} has ${topic}`);
          for (const { guide, section } of chunks) {
            expect(section.ages ?? guide.ages ?? ['infant']).toContain(
              'infant',
            );
          }
        },
      ),
      { numRuns: 500 },
    );
  });

  test.each([
    ['someone is not breathing', ['infant', 'child']],
    ['my daughter is not breathing', ['infant', 'adult']],
    ['how to do CPR', ['infant', 'child']],
    ['he collapsed', ['infant', 'child']],
    ['someone is choking', ['infant']],
    ['my husband is not breathing', []],
    ['how to change a tyre', []],
  ])('"%s" offers the other ages %j', (question, expectedAgeGroups) => {
    expect(askQuestion(question).otherAgeGroups).toEqual(expectedAgeGroups);
  });

  test('a chosen age overrides the assumed one', () => {
    const { resolvedQuestion } = askQuestion('my son is choking');
    expect(askQuestion(resolvedQuestion, { ageGroup: 'infant' }).chunkId).toBe(
      'choking-infant#steps',
    );
  });
});

describe('breathing and consciousness', () => {
  testChunkIds([
    ['unconscious and not breathing', 'cpr-adult#steps'],
    ['she isn’t breathing', 'cpr-adult#steps'],
    ['he is not conscious or breathing', 'cpr-adult#steps'],
    ['unresponsive and not sure if he is breathing', 'cpr-adult#steps'],
    ['unconscious and barely breathing', 'cpr-adult#steps'],
    ['collapsed and breathing strangely', 'cpr-adult#steps'],
    ['he burned his hand and stopped breathing', 'cpr-adult#steps'],
    [
      'he was playing a video game at the gym and has no pulse',
      'cpr-adult#steps',
    ],
    ['not breathing how do I save him', 'cpr-adult#steps'],
    ['she is breathing but will not wake up', 'recovery-position#steps'],
    ['not conscious but breathing', 'recovery-position#steps'],
    ['he is not awake but he is breathing', 'recovery-position#steps'],
    ['baby is unresponsive but breathing', 'recovery-position#baby'],
    ['pulled from the pool and not breathing', 'drowning#steps'],
    ['baby was under the bath water and is not breathing', 'drowning#baby'],
    ['took heroin and stopped breathing', 'opioid-overdose#steps'],
    ['he choked and is now unconscious', 'choking-adult#unresponsive'],
    ['she drank too much and passed out', 'poisoning#alcohol'],
    ['electrocuted and not breathing', 'electric-shock#steps'],
    ['stung by a wasp and cannot breathe', 'anaphylaxis#steps'],
    ['he is choking but not unconscious', 'choking-adult#steps'],
  ]);

  test('unknown breathing gets the breathing check, with CPR offered', () => {
    expect(askQuestion("he won't wake up")).toMatchObject({
      chunkId: 'recovery-position#recognise',
      runnerUpGuideIds: ['cpr-adult'],
    });
  });

  test.each(['my dad is not breathing', 'someone is not breathing'])(
    '"%s" finds a CPR guide whose id no triage rule names',
    async question => {
      const library = await loadLibrary(guide =>
        guide.id === 'cpr-adult' ? { ...guide, id: 'resuscitation' } : guide,
      );
      expect(library.askQuestion(question).chunkId).toBe('resuscitation#steps');
    },
  );

  test('every triage target exists in the library', () => {
    const ids = guides.flatMap(({ id, sections }) => [
      id,
      ...sections.map(section => `${id}#${section.id}`),
    ]);
    expect(ids).toEqual(
      expect.arrayContaining(TRIAGE_RULES.flatMap(rule => rule.targets)),
    );
  });
});

describe('animals', () => {
  testChunkIds([
    ['my dog is not breathing', null],
    ['cpr for a cat', null],
    ['mi perro no respira', null],
    ['how much benadryl can I give my puppy', null],
    ['my dog was bitten by a snake', null],
    ['my dog got bit by another dog', null],
    ['my cat is throwing up', null],
    [
      'the heater is on, the cat is sick and we all have headaches',
      'carbon-monoxide#steps',
    ],
    ['my dog bit me', 'animal-bite#steps'],
    ['choking on a hot dog', 'choking-adult#steps'],
    ['he was walking the dog and is not breathing', 'cpr-adult#steps'],
    [
      'the dog was barking and I found my husband not breathing',
      'cpr-adult#steps',
    ],
    ['my house is on fire and my dog is inside', 'home-fire#steps'],
  ]);
});

describe('victim or helper', () => {
  testChunkIds([
    ['friend buried in avalanche', 'avalanche#someone-buried'],
    ['I am caught in an avalanche', 'avalanche#steps'],
    ['I think my sister is suicidal', 'suicide-crisis#helper'],
    ['my wife left me and I want to die', 'suicide-crisis#steps'],
    ["I'm choking and alone", 'choking-adult#alone'],
    ["I'm alone with my dad and he is choking", 'choking-adult#steps'],
    ["I'm panicking, my dad is choking", 'choking-adult#steps'],
    ['I am stuck in a grain bin', 'grain-bins#trapped'],
    ['my friend and I are lost in the mountains', 'lost-outdoors#steps'],
    ['lost in the woods with my kids', 'lost-outdoors#steps'],
  ]);
});

describe('section', () => {
  testChunkIds([
    ['her face is drooping and her speech is slurred', 'stroke#steps'],
    ['dad has stroke symptoms', 'stroke#steps'],
    ['what are the signs of a stroke', 'stroke#recognise'],
    ['blood is spurting from his leg', 'severe-bleeding#steps'],
    ['how do I put on a tourniquet', 'severe-bleeding#tourniquet'],
    ['when does a burn need a doctor', 'burns#get-help'],
    ['can I put butter on a burn', 'burns#never'],
    ['how do you treat a person struck by lightning', 'lightning#struck'],
    [
      'she just had the baby and is bleeding heavily',
      'emergency-childbirth#bleeding',
    ],
    [
      'we were out for a walk after the wedding and a snake bit my wife on the foot and I have no idea what sort it was',
      'snake-bite#steps',
    ],
    ['the pan caught fire', 'home-fire#cooking'],
    ['a piece of glass in his eye', 'eye-injury#pierced'],
  ]);
});

describe('doses of medicines that no guide covers', () => {
  testChunkIds([
    ['what dose of melatonin for a child', null],
    ['how much codeine can I give my toddler', null],
    ['warfarin dose for an adult', null],
  ]);
});

describe('with only some packs installed', () => {
  test.each([
    ['my toddler swallowed a button battery', 'first-aid', 'child-safety'],
    ['how much ibuprofen can I take', 'first-aid', 'medications'],
    ['the kitchen is on fire', 'shelter-survival', 'disasters'],
    ['he is not breathing', 'disasters', 'first-aid'],
  ])('"%s" with %s suggests %s', (question, packId, expectedPackId) => {
    expect(askQuestion(question, { packIds: [packId] })).toMatchObject({
      kind: 'noGuidance',
      relatedPackIds: [expectedPackId],
    });
  });

  test('an installed guide answers a topic that a missing pack also covers', () => {
    const { guideId } = askQuestion('my baby is having a seizure', {
      packIds: ['first-aid'],
    });
    expect(guideId).toBe('seizures');
  });
});

describe('with an arbitrary embedder', () => {
  const scorers = fc.func(fc.double({ min: -1, max: 1, noNaN: true }));

  test.each([
    ['who won the world cup', null],
    ['my baby is choking', 'choking-infant#steps'],
  ])('"%s" still gets %s', (question, expectedChunkId) => {
    fc.assert(
      fc.property(scorers, scoreEmbedding => {
        expect(askQuestion(question, { scoreEmbedding }).chunkId).toBe(
          expectedChunkId,
        );
      }),
    );
  });
});
