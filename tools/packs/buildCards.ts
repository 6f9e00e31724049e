import type {
  CardId,
  CardStep,
  EmergencyCard,
  EmergencyCards,
} from '../../src/models/card';
import {
  getBlockText,
  parseSectionBody,
  type BodyBlock,
} from '../../src/models/sectionBody';
import { CARD_DEFINITIONS, type CardDefinition } from './cardDefinitions';
import { ContentError } from './ContentError';
import type { GuideFile } from './parseGuide';

const DEFINITIONS_PATH = 'tools/packs/cardDefinitions.ts';
const CALL_PATTERN = /call emergency services/i;

function buildStep(
  block: BodyBlock,
  { schematic, followUps = [] }: CardDefinition,
): Omit<CardStep, 'openingBlocks' | 'closingBlocks'> {
  const text = getBlockText(block);
  return {
    spans: block.spans,
    schematic: schematic?.stepPattern.test(text) ? schematic.name : null,
    hasCallButton: CALL_PATTERN.test(text),
    followUpIds: followUps
      .filter(({ stepPattern }) => stepPattern.test(text))
      .flatMap(({ cardIds }) => cardIds),
  };
}

function buildCard(id: CardId, guideFiles: GuideFile[]): EmergencyCard {
  const definition = CARD_DEFINITIONS[id];
  const {
    guideId,
    sectionId,
    schematic,
    followUps = [],
    tool = null,
  } = definition;
  const file = guideFiles.find(({ guide }) => guide.id === guideId);
  const createError = (requirement: string) =>
    new ContentError(
      {
        path: file?.path ?? DEFINITIONS_PATH,
        line: file?.sectionSources.get(sectionId)?.headingLine ?? 1,
      },
      `emergency card "${id}" requires ${requirement}`,
    );
  const section = file?.guide.sections.find(
    candidate => candidate.id === sectionId,
  );
  if (!file || !section) {
    throw createError(`section "${sectionId}" of guide "${guideId}"`);
  }

  const blocks = parseSectionBody(section.body);
  const stepBlocks = blocks.filter(block => block.kind === 'step');
  const startIndex = blocks.findIndex(block => block.kind === 'step');
  const closingBlocks = blocks.slice(startIndex + stepBlocks.length);
  if (startIndex < 0 || closingBlocks.some(block => block.kind === 'step')) {
    throw createError('exactly one numbered list in this section');
  }
  const steps = stepBlocks.map((block, index) => ({
    ...buildStep(block, definition),
    openingBlocks: index === 0 ? blocks.slice(0, startIndex) : [],
    closingBlocks: index === stepBlocks.length - 1 ? closingBlocks : [],
  }));
  for (const { stepPattern } of schematic
    ? [schematic, ...followUps]
    : followUps) {
    if (!stepBlocks.some(block => stepPattern.test(getBlockText(block)))) {
      throw createError(
        `a step matching ${stepPattern}; restore the wording or update ${DEFINITIONS_PATH}`,
      );
    }
  }
  return {
    id,
    guideId,
    sectionId,
    authority: file.guide.authority,
    tool,
    steps,
  };
}

export function buildCards(guideFiles: GuideFile[]): EmergencyCards {
  const cardIds = Object.keys(CARD_DEFINITIONS) as CardId[];
  return Object.fromEntries(
    cardIds.map(id => [id, buildCard(id, guideFiles)]),
  ) as EmergencyCards;
}
