import { readFileSync } from 'node:fs';
import { getStepText } from '../../src/models/card';
import { getPlainText } from '../../src/models/sectionBody';
import { buildCards } from '../../tools/packs/buildCards';
import { parseGuide } from '../../tools/packs/parseGuide';
import { readContent } from '../../tools/packs/readContent';

const guideFiles = readContent('content').flatMap(pack => pack.guideFiles);

function buildEditedCards(guideId, pattern, replacement) {
  return buildCards(
    guideFiles.map(file =>
      file.guide.id === guideId
        ? parseGuide(
            file.path,
            readFileSync(file.path, 'utf8').replace(pattern, replacement),
            file.guide.packId,
          )
        : file,
    ),
  );
}

test.each(Object.values(buildCards(guideFiles)))(
  '$id contains the whole text of its section',
  card => {
    const { guide } = guideFiles.find(file => file.guide.id === card.guideId);
    const section = guide.sections.find(({ id }) => id === card.sectionId);

    expect(card.steps.map(getStepText).join('\n')).toBe(
      getPlainText(section.body),
    );
  },
);

test('a schematic stays with its step when a step is inserted', () => {
  const listSchematics = cards =>
    cards.cprAdult.steps.map(step => step.schematic);
  const editedCards = buildEditedCards(
    'cpr-adult',
    '\n1. ',
    '\n1. **Look around.**\n1. ',
  );

  expect(listSchematics(editedCards)).toEqual([
    null,
    ...listSchematics(buildCards(guideFiles)),
  ]);
});

test("fails when a card's section is gone", () => {
  expect(() => buildEditedCards('stroke', '{#steps}', '{#now}')).toThrow(
    'stroke.md:1: emergency card "stroke" requires section "steps"',
  );
});

test("fails when no step matches a card's schematic", () => {
  expect(() => buildEditedCards('aed', /collarbone|armpit/g, 'side')).toThrow(
    'emergency card "aed" requires a step matching',
  );
});

test("fails when no step matches a card's follow-up", () => {
  expect(() => buildEditedCards('choking-adult', /CPR/g, 'pushes')).toThrow(
    'emergency card "chokingAdult" requires a step matching',
  );
});
