import type { CardId, CardTool, SchematicName } from '../../src/models/card';

/** Steps are selected by wording, so that editing a guide cannot shift an aid to the wrong step. */
export interface CardDefinition {
  guideId: string;
  sectionId: string;
  tool?: CardTool;
  /** Shown on every step that matches. The build fails if none does. */
  schematic?: { name: SchematicName; stepPattern: RegExp };
  /** Offered on every step that matches. The build fails if none does. */
  followUps?: { cardIds: CardId[]; stepPattern: RegExp }[];
}

const HANDS_PATTERN = /heel of|thumbs|push (hard|fast)/i;
const AED_PATTERN = /^[^.]*(defibrillator|AED)/;
const CPR_PATTERN = /\bCPR\b/;
const RECOVERY_PATTERN = /onto their side|recovery position/i;
const CPR_FOLLOW_UP = {
  cardIds: ['cprAdult', 'cprChild', 'cprInfant'] satisfies CardId[],
  stepPattern: CPR_PATTERN,
};

export const CARD_DEFINITIONS: Record<CardId, CardDefinition> = {
  cprAdult: {
    guideId: 'cpr-adult',
    sectionId: 'steps',
    tool: 'metronome',
    schematic: { name: 'handsAdult', stepPattern: HANDS_PATTERN },
    followUps: [{ cardIds: ['aed'], stepPattern: AED_PATTERN }],
  },
  cprChild: {
    guideId: 'cpr-child',
    sectionId: 'steps',
    tool: 'metronome',
    schematic: { name: 'handsChild', stepPattern: HANDS_PATTERN },
    followUps: [{ cardIds: ['aedChild', 'aed'], stepPattern: AED_PATTERN }],
  },
  cprInfant: {
    guideId: 'cpr-infant',
    sectionId: 'steps',
    tool: 'metronome',
    schematic: { name: 'handsInfant', stepPattern: HANDS_PATTERN },
    followUps: [{ cardIds: ['aedChild'], stepPattern: AED_PATTERN }],
  },
  chokingAdult: {
    guideId: 'choking-adult',
    sectionId: 'steps',
    followUps: [
      { cardIds: ['chokingAdultUnresponsive'], stepPattern: CPR_PATTERN },
    ],
  },
  chokingInfant: {
    guideId: 'choking-infant',
    sectionId: 'steps',
    followUps: [
      { cardIds: ['chokingInfantUnresponsive'], stepPattern: CPR_PATTERN },
    ],
  },
  bleeding: {
    guideId: 'severe-bleeding',
    sectionId: 'steps',
    tool: 'tourniquetTime',
    followUps: [
      { cardIds: ['tourniquet'], stepPattern: /above the wound/i },
      CPR_FOLLOW_UP,
    ],
  },
  anaphylaxis: {
    guideId: 'anaphylaxis',
    sectionId: 'steps',
    followUps: [
      { cardIds: ['injector'], stepPattern: /thigh/i },
      CPR_FOLLOW_UP,
    ],
  },
  stroke: {
    guideId: 'stroke',
    sectionId: 'steps',
    followUps: [
      { cardIds: ['recovery'], stepPattern: RECOVERY_PATTERN },
      CPR_FOLLOW_UP,
    ],
  },
  overdose: {
    guideId: 'opioid-overdose',
    sectionId: 'steps',
    followUps: [
      { cardIds: ['naloxone'], stepPattern: /nozzle/i },
      {
        cardIds: ['recovery', 'recoveryInfant'],
        stepPattern: RECOVERY_PATTERN,
      },
      CPR_FOLLOW_UP,
    ],
  },
  aed: {
    guideId: 'aed',
    sectionId: 'steps',
    schematic: { name: 'pads', stepPattern: /collarbone|armpit/i },
  },
  aedChild: {
    guideId: 'aed',
    sectionId: 'child',
    schematic: { name: 'padsFrontBack', stepPattern: /on the back/i },
  },
  chokingAdultUnresponsive: {
    guideId: 'choking-adult',
    sectionId: 'unresponsive',
    tool: 'metronome',
  },
  chokingInfantUnresponsive: {
    guideId: 'choking-infant',
    sectionId: 'unresponsive',
    tool: 'metronome',
    schematic: { name: 'handsInfant', stepPattern: HANDS_PATTERN },
  },
  injector: { guideId: 'anaphylaxis', sectionId: 'injector' },
  naloxone: {
    guideId: 'opioid-overdose',
    sectionId: 'naloxone',
    followUps: [CPR_FOLLOW_UP],
  },
  recovery: {
    guideId: 'recovery-position',
    sectionId: 'steps',
    followUps: [
      { cardIds: ['cprAdult', 'cprChild'], stepPattern: CPR_PATTERN },
    ],
  },
  recoveryInfant: {
    guideId: 'recovery-position',
    sectionId: 'baby',
    followUps: [{ cardIds: ['cprInfant'], stepPattern: CPR_PATTERN }],
  },
  tourniquet: {
    guideId: 'severe-bleeding',
    sectionId: 'tourniquet',
    tool: 'tourniquetTime',
  },
};
