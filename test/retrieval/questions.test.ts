import fc from 'fast-check';
import { searchGuides } from '../../src/services/retrieval/searchGuides';
import { readQuestions } from '../../tools/eval/readQuestions';
import { loadLibrary } from './library';

let index;
let askQuestion;

beforeAll(async () => {
  ({ index, askQuestion } = await loadLibrary());
});

describe('the regression set', () => {
  const questions = readQuestions('test/retrieval/questions.jsonl');

  test('at least 95% of in-scope questions get the right guide', () => {
    const inScope = questions.filter(({ accept }) => accept.length > 0);
    const hits = inScope.filter(({ q, accept }) =>
      accept.includes(askQuestion(q).guideId),
    );
    expect(hits.length / inScope.length).toBeGreaterThanOrEqual(0.95);
  });

  test('at least 90% of out-of-scope questions are refused', () => {
    const outOfScope = questions.filter(({ accept }) => accept.length === 0);
    const refusals = outOfScope.filter(({ q }) => !askQuestion(q).guideId);
    expect(refusals.length / outOfScope.length).toBeGreaterThanOrEqual(0.9);
  });
});

describe('spelling', () => {
  test.each([
    ['siezure', 'seizure'],
    ['unconcious not breething', 'unconscious not breathing'],
    ['hart atack', 'heart attack'],
    ['  MI BEBÉ\r\nNO RESPIRA!!! ', 'mi bebe no respira'],
    ['convulsio\u0301n', 'convulsion'],
  ])('%j is answered like "%s"', (typedText, cleanText) => {
    expect(askQuestion(cleanText).kind).toBe('found');
    expect(askQuestion(typedText).chunkId).toBe(askQuestion(cleanText).chunkId);
  });

  test('an English word is not corrected into an emergency', () => {
    expect(askQuestion('chalking').kind).toBe('noGuidance');
  });

  test.each(['', '???', 'constructor', '__proto__', '我的朋友'])(
    '%j is refused',
    text => {
      expect(askQuestion(text).kind).toBe('noGuidance');
    },
  );

  test('any text gets a refusal or at most five chunks', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), text => {
        expect(askQuestion(text).chunks?.length ?? 0).toBeLessThanOrEqual(5);
      }),
    );
  });
});

describe('conversations', () => {
  test.each([
    [['how do I do CPR', 'and for a child?'], 'cpr-child#steps'],
    [['cpr', 'and for a baby', 'what about an adult'], 'cpr-adult#steps'],
    [['my husband is choking', 'and for a baby?'], 'choking-infant#steps'],
    [['no respira', '¿y para un bebé?'], 'cpr-infant#steps'],
    [
      ['how much ibuprofen can I take', 'and for a child?'],
      'pain-relievers#children',
    ],
    [['I burned my hand', 'can I put ice on it?'], 'burns#never'],
    [['I burned my hand', 'when should I see a doctor'], 'burns#get-help'],
    [['my baby has a fever', 'she stopped breathing'], 'cpr-infant#steps'],
    [
      ['my baby has a fever', 'I think she stopped breathing'],
      'cpr-infant#steps',
    ],
    [
      ['my baby has a fever', 'oh my god she is not breathing'],
      'cpr-infant#steps',
    ],
    [
      ['my baby has a fever', 'my daughter is not breathing'],
      'cpr-infant#steps',
    ],
    [
      ['my baby is choking', 'now she is unconscious'],
      'choking-infant#unresponsive',
    ],
    [['he is choking', 'he passed out'], 'choking-adult#unresponsive'],
    [
      ['he is not breathing', 'he is breathing again'],
      'recovery-position#steps',
    ],
    [['my baby has a fever', 'my dad is not breathing'], 'cpr-adult#steps'],
    [
      ['someone is not breathing', 'my baby is choking'],
      'choking-infant#steps',
    ],
    [['my baby has a fever', 'how to do CPR'], 'cpr-adult#steps'],
    [['my baby is not breathing', 'how to do CPR'], 'cpr-infant#steps'],
    [['my baby is not breathing', 'how many compressions'], 'cpr-infant#steps'],
    [['my baby has a fever', 'how much benadryl'], 'antihistamines#baby'],
    [
      ['my baby has a fever', 'how much ibuprofen can I take'],
      'pain-relievers#ibuprofen',
    ],
    [
      ['my baby has a fever', 'the neighbour is not breathing'],
      'cpr-adult#steps',
    ],
    [['my baby has a fever', 'chest pain'], 'heart-attack#steps'],
    [['he is choking', 'another person is not breathing'], 'cpr-adult#steps'],
    [['he is choking', 'she is not breathing'], 'cpr-adult#steps'],
    [['he is choking', 'how to treat fainting'], 'fainting#steps'],
    [['he is choking', "it's not working"], 'choking-adult#steps'],
    [['he hit his head', 'he is vomiting'], 'head-injury#steps'],
    [['she was stung by a bee', 'her throat is swelling'], 'anaphylaxis#steps'],
    [['snake bite', 'should I use a tourniquet'], 'snake-bite#never'],
    [['I burned my hand', 'what is the capital of Peru'], null],
    [['I burned my hand', 'and for a dog?'], null],
  ])('%j ends at %s', (questions, expectedChunkId) => {
    const lastAnswer = questions.reduce(
      (answer, question) =>
        askQuestion(question, { previousQuestion: answer.resolvedQuestion }),
      {},
    );
    expect(lastAnswer.chunkId).toBe(expectedChunkId);
  });
});

describe('suggestions under a refusal', () => {
  const CLOSE_QUESTION = 'does a generator need grounding';

  test('a close refusal suggests the likeliest guide', () => {
    expect(askQuestion(CLOSE_QUESTION).suggestedGuides[0].id).toBe(
      'generator-safety',
    );
  });

  test('a guide that is not installed is not suggested', () => {
    expect(
      askQuestion(CLOSE_QUESTION, { packIds: ['legal'] }).suggestedGuides,
    ).toEqual([]);
  });

  test.each([
    'who won the world cup',
    'my dog is choking',
    'what dose of melatonin for a child',
  ])('"%s" has no suggestions', question => {
    expect(askQuestion(question).suggestedGuides).toEqual([]);
  });
});

describe('guide search', () => {
  test.each([
    ['torn', 'tornado'],
    ['hypoth', 'hypothermia'],
    ['tourni', 'severe-bleeding'],
    ['chest pa', 'heart-attack'],
    ['cpr ba', 'cpr-infant'],
    ['baby not brea', 'cpr-infant'],
    ['quemad', 'burns'],
    ['earthqauke', 'earthquake'],
  ])('"%s" lists %s first', (text, expectedGuideId) => {
    expect(searchGuides(index, text)[0].guideId).toBe(expectedGuideId);
  });

  test('every guide is found by its title', () => {
    for (const { id, title } of index.guides) {
      expect(searchGuides(index, title)[0].guideId).toBe(id);
    }
  });

  test.each(['', ' ! ', 'zzzz'])('%j lists nothing', text => {
    expect(searchGuides(index, text)).toEqual([]);
  });
});
