import { t } from '../../i18n';
import type { ChatMessage, Citation, MessageContent } from '../../models/chat';
import type { Chunk, RetrievalResult } from '../../models/retrieval';
import type { GroundedSentence } from './groundSentence';

export type RetrievalOutcome = RetrievalResult | { kind: 'searchFailed' };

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

/** An answer quotes the best chunk in full and always cites it. */
export function createReply(result: RetrievalOutcome): MessageContent {
  if (result.kind !== 'found') {
    return {
      text: t(`assistant.${result.kind}`),
      citations: [],
      details: result,
    };
  }
  const { chunks, resolvedQuestion, otherAgeGroups, runnerUpGuides } = result;
  const [chunk] = chunks;
  return {
    text: chunk.section.body,
    citations: [createCitation(chunk)],
    details: {
      kind: 'answer',
      isMedical: chunk.guide.medical,
      resolvedQuestion,
      otherAgeGroups,
      runnerUpGuides: runnerUpGuides.map(({ id, title }) => ({ id, title })),
      summary: [],
    },
  };
}

export function appendSummarySentence(
  reply: ChatMessage,
  { text, source: { chunk, audience } }: GroundedSentence,
): ChatMessage {
  const { details } = reply;
  if (details?.kind !== 'answer') {
    return reply;
  }
  const isChunkCitation = ({ guideId, sectionId }: Citation) =>
    guideId === chunk.guide.id && sectionId === chunk.section.id;
  const citations = reply.citations.some(isChunkCitation)
    ? reply.citations
    : [...reply.citations, createCitation(chunk)];
  const citationIndex = citations.findIndex(isChunkCitation);
  return {
    ...reply,
    citations,
    details: {
      ...details,
      isMedical: details.isMedical || chunk.guide.medical,
      summary: [...details.summary, { text, audience, citationIndex }],
    },
  };
}
