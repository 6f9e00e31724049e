import type { AgeGroup } from './guide';
import type { GuideLink } from './retrieval';

export const MAX_QUESTION_LENGTH = 500;

/** Keeps a copy of the quoted section, so it outlives an update or deletion of its guide. */
export interface Citation {
  guideId: string;
  sectionId: string;
  guideTitle: string;
  heading: string;
  body: string;
  authority: string;
  sourceUrl: string;
}

/** A checked sentence of the language model's short answer. */
export interface SummarySentence {
  text: string;
  /** The cited section's opening paragraph, which says who and what it is for. */
  audience: string | null;
  /** Index into the message's `citations`. */
  citationIndex: number;
}

export interface AnswerDetails {
  kind: 'answer';
  isMedical: boolean;
  /** The question together with the context that it followed up. */
  resolvedQuestion: string;
  otherAgeGroups: AgeGroup[];
  runnerUpGuides: GuideLink[];
  summary: SummarySentence[];
}

export type ReplyDetails =
  | AnswerDetails
  | { kind: 'noPacks' }
  | { kind: 'searchFailed' }
  | {
      kind: 'noGuidance';
      relatedPackIds: string[];
      suggestedGuides?: GuideLink[];
    };

export interface ChatMessage {
  id: string;
  role: 'user' | 'assistant';
  text: string;
  citations: Citation[];
  /** Null on the user's messages. */
  details: ReplyDetails | null;
  createdAt: number;
}

export type MessageContent = Pick<
  ChatMessage,
  'text' | 'citations' | 'details'
>;
