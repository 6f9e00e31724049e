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

export type ReplyDetails =
  | { kind: 'answer'; isMedical: boolean }
  | { kind: 'noPacks' }
  | { kind: 'noGuidance'; relatedPackIds: string[] };

export interface ChatMessage {
  id: string;
  role: 'user' | 'assistant';
  text: string;
  citations: Citation[];
  /** Null on the user's messages. */
  details: ReplyDetails | null;
  createdAt: number;
}
