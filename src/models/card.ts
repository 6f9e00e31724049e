import type { GuideReference } from './guide';
import { getBlockText, type BodyBlock, type TextSpan } from './sectionBody';

export const BEATS_PER_MINUTE = 110;
export const COMPRESSIONS_PER_CYCLE = 30;

/** The cards listed on Home, in display order. */
export const MAIN_CARD_IDS = [
  'cprAdult',
  'cprChild',
  'cprInfant',
  'chokingAdult',
  'chokingInfant',
  'bleeding',
  'anaphylaxis',
  'stroke',
  'overdose',
] as const;

export type MainCardId = (typeof MAIN_CARD_IDS)[number];

/** The other ids are follow-up cards, which open from a step of another card. */
export type CardId =
  | MainCardId
  | 'aed'
  | 'aedChild'
  | 'chokingAdultUnresponsive'
  | 'chokingInfantUnresponsive'
  | 'injector'
  | 'naloxone'
  | 'recovery'
  | 'recoveryInfant'
  | 'tourniquet';

export type SchematicName =
  'handsAdult' | 'handsChild' | 'handsInfant' | 'pads' | 'padsFrontBack';

export type CardTool = 'metronome' | 'tourniquetTime';

export interface CardStep {
  /** The section's text before its numbered list. Empty except on the first step. */
  openingBlocks: BodyBlock[];
  spans: TextSpan[];
  /** The section's text after its numbered list. Empty except on the last step. */
  closingBlocks: BodyBlock[];
  schematic: SchematicName | null;
  hasCallButton: boolean;
  followUpIds: CardId[];
}

/** One guide section, split into steps by `npm run packs`. */
export interface EmergencyCard extends Required<GuideReference> {
  id: CardId;
  authority: string;
  tool: CardTool | null;
  steps: CardStep[];
}

export type EmergencyCards = Record<CardId, EmergencyCard>;

export function getStepText(step: CardStep): string {
  return [...step.openingBlocks, step, ...step.closingBlocks]
    .map(getBlockText)
    .join('\n');
}

/** A reference without `sectionId` matches the card of the guide's immediate steps. */
export function findCard(
  cards: EmergencyCards,
  { guideId, sectionId = 'steps' }: GuideReference,
): EmergencyCard | undefined {
  return Object.values(cards).find(
    card => card.guideId === guideId && card.sectionId === sectionId,
  );
}
