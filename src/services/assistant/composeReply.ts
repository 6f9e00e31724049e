import { t } from '../../i18n';
import type { ChatMessage, Citation } from '../../models/chat';
import type { AgeGroup, Guide, Section } from '../../models/guide';
import type { KnowledgePack } from '../../models/pack';
import { getPlainText } from '../../models/sectionBody';
import { TermIndex } from './TermIndex';

const RETRIEVED_CHUNK_COUNT = 5;
const MIN_SCORE = 0.1;
const MAX_RELATED_PACKS = 3;

export interface Chunk {
  guide: Guide;
  section: Section;
}

export type Reply = Pick<ChatMessage, 'text' | 'citations' | 'details'>;

function getIndexedText({ guide, section }: Chunk): string {
  // The first section holds the immediate steps, so the guide's search terms lead there.
  const guideTerms = section === guide.sections[0] ? guide.searchTerms : [];
  const labels = [
    guide.title,
    section.heading,
    ...section.searchTerms,
    ...guideTerms,
  ].join('\n');
  return [labels, labels, labels, getPlainText(section.body)].join('\n');
}

export function createChunkIndex(guides: Guide[]): TermIndex<Chunk> {
  const chunks = guides.flatMap(guide =>
    guide.sections.map(section => ({ guide, section })),
  );
  return new TermIndex(chunks, getIndexedText);
}

function detectAgeGroup(question: string): AgeGroup {
  if (/\b(bab(y|ies)|infant|newborn|(weeks?|months?)[ -]old)/i.test(question)) {
    return 'infant';
  }
  return /\b(child|kid|toddler)/i.test(question) ? 'child' : 'adult';
}

function createCitation({ guide, section }: Chunk): Citation {
  return {
    guideId: guide.id,
    sectionId: section.id,
    guideTitle: guide.title,
    heading: section.heading,
    body: section.body,
    authority: guide.authority,
    sourceUrl: guide.sourceUrl,
  };
}

function findRelatedPackIds(
  question: string,
  packs: KnowledgePack[],
): string[] {
  const missingPacks = packs.filter(pack => pack.installedAt === null);
  const matches = new TermIndex(missingPacks, pack =>
    [
      pack.title,
      pack.description,
      ...pack.guides.map(guide => guide.title),
    ].join('\n'),
  ).findMatches(question);
  return matches.slice(0, MAX_RELATED_PACKS).map(match => match.item.id);
}

export function composeReply(
  question: string,
  index: TermIndex<Chunk>,
  packs: KnowledgePack[],
): Reply {
  if (packs.every(pack => pack.installedAt === null)) {
    return {
      text: t('assistant.noPacks'),
      citations: [],
      details: { kind: 'noPacks' },
    };
  }
  const ageGroup = detectAgeGroup(question);
  const matches = index
    .findMatches(question)
    .filter(
      ({ item }) =>
        (item.section.ages ?? item.guide.ages)?.includes(ageGroup) ?? true,
    )
    .slice(0, RETRIEVED_CHUNK_COUNT);
  const [bestMatch] = matches;
  if (!bestMatch || bestMatch.score < MIN_SCORE) {
    return {
      text: t('assistant.noGuidance'),
      citations: [],
      details: {
        kind: 'noGuidance',
        relatedPackIds: findRelatedPackIds(question, packs),
      },
    };
  }
  const { guide } = bestMatch.item;
  const stepsMatch = matches.find(
    ({ item }) => item.section === guide.sections[0],
  );
  const { item: chunk } =
    guide.lifeThreatening && stepsMatch ? stepsMatch : bestMatch;
  return {
    text: chunk.section.body,
    citations: [createCitation(chunk)],
    details: { kind: 'answer', isMedical: guide.medical },
  };
}
