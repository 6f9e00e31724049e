import { Mutex } from 'async-mutex';
import { differenceBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { t } from '../../i18n';
import {
  MAX_QUESTION_LENGTH,
  type ChatMessage,
  type MessageContent,
} from '../../models/chat';
import type { AgeGroup } from '../../models/guide';
import type { Chunk } from '../../models/retrieval';
import {
  appendChatMessages,
  deleteChatMessages,
  readLatestChatMessages,
  updateChatMessage,
} from '../../storage/queries/chat';
import { convertToString } from '../../utils/bytes';
import type { Dependencies } from '../app/services';
import {
  appendSummarySentence,
  createReply,
  type RetrievalOutcome,
} from './createReply';
import { generateSummary } from './generateSummary';

// Both counts are even, so a question and its reply are always loaded together.
const INITIAL_MESSAGE_COUNT = 2;
const PAGE_MESSAGE_COUNT = 20;
// A quick search shows no status, which would only flicker and delay the reply's layout.
const SEARCH_STATUS_DELAY_MS = 300;
export const FOLLOW_UP_TIMEOUT_MS = 30 * 60_000;

export interface AssistantState {
  isLoaded: boolean;
  /** The loaded end of the chat, oldest first. Each question is followed by its reply. */
  messages: ChatMessage[];
  hasEarlierMessages: boolean;
  isSearching: boolean;
  /** The reply to which the language model is adding its short answer. */
  generatingMessageId: string | null;
}

export class AssistantService {
  readonly store = createStore<AssistantState>(() => ({
    isLoaded: false,
    messages: [],
    hasEarlierMessages: false,
    isSearching: false,
    generatingMessageId: null,
  }));
  /** Orders loading, asking and clearing. Generation runs outside it. */
  private readonly chatMutex = new Mutex();
  private generationController: AbortController | null = null;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'storage' | 'retrieval' | 'languageModels'
    >,
  ) {
    const { scope, languageModels } = dependencies;
    scope.addCleanup(() => this.stopGeneration());
    scope.addCleanup(
      languageModels.store.subscribe(({ canGenerate }) => {
        if (!canGenerate) {
          this.stopGeneration();
        }
      }),
    );
    scope.runTask(() =>
      this.loadEarlierMessages(INITIAL_MESSAGE_COUNT).finally(() =>
        this.store.setState({ isLoaded: true }),
      ),
    );
  }

  /** Resolves once the cited steps are shown and saved; the model's sentences follow. */
  async askQuestion(question: string): Promise<void> {
    if (question.length > MAX_QUESTION_LENGTH) {
      throw new RangeError(
        `question.length ${question.length} exceeds ${MAX_QUESTION_LENGTH}`,
      );
    }
    await this.appendExchange(question, () =>
      this.dependencies.retrieval.retrieveGuidance(question, {
        previousQuestion: this.getPreviousQuestion(),
      }),
    );
  }

  askForAgeGroup(resolvedQuestion: string, ageGroup: AgeGroup): Promise<void> {
    return this.appendExchange(t(`assistant.ageGroups.${ageGroup}`), () =>
      this.dependencies.retrieval.retrieveGuidance(resolvedQuestion, {
        ageGroup,
      }),
    );
  }

  /** Keeps the sentences already shown. */
  stopGeneration(): void {
    this.generationController?.abort();
    this.store.setState({ generatingMessageId: null });
  }

  loadEarlierMessages(count = PAGE_MESSAGE_COUNT): Promise<void> {
    const { orm } = this.dependencies.storage.database;
    return this.chatMutex.runExclusive(async () => {
      const limit = this.store.getState().messages.length + count;
      const rows = await readLatestChatMessages(orm, limit + 1);
      this.store.setState(({ messages }) => ({
        messages: [
          ...differenceBy(rows.slice(-limit), messages, ({ id }) => id),
          ...messages,
        ],
        hasEarlierMessages: rows.length > limit,
      }));
    });
  }

  clearChat(): Promise<void> {
    return this.chatMutex.runExclusive(async () => {
      this.stopGeneration();
      await deleteChatMessages(this.dependencies.storage.database.orm);
      this.store.setState({ messages: [], hasEarlierMessages: false });
    });
  }

  private getPreviousQuestion(): string | undefined {
    const reply = this.store.getState().messages.at(-1);
    const now = this.dependencies.device.clock.getTime();
    return reply?.details?.kind === 'answer' &&
      now - reply.createdAt < FOLLOW_UP_TIMEOUT_MS
      ? reply.details.resolvedQuestion
      : undefined;
  }

  /** Shows the reply before saving it, so a full disk cannot withhold an answer. */
  private appendExchange(
    text: string,
    retrieveGuidance: () => Promise<RetrievalOutcome>,
  ): Promise<void> {
    const { scope, storage, languageModels } = this.dependencies;
    return this.chatMutex.runExclusive(async () => {
      this.stopGeneration();
      const cancelStatusTimer = scope.setTimer(
        () => this.store.setState({ isSearching: true }),
        SEARCH_STATUS_DELAY_MS,
      );
      const result = await retrieveGuidance().catch(error => {
        scope.reportError(error);
        return { kind: 'searchFailed' } as const;
      });
      cancelStatusTimer();
      const question = this.createMessage('user', {
        text,
        citations: [],
        details: null,
      });
      const reply = this.createMessage('assistant', createReply(result));
      this.store.setState(({ messages, hasEarlierMessages }) => ({
        isSearching: false,
        messages: [...messages, question, reply].slice(-PAGE_MESSAGE_COUNT),
        hasEarlierMessages:
          hasEarlierMessages || messages.length >= PAGE_MESSAGE_COUNT,
      }));
      await appendChatMessages(storage.database.orm, [question, reply]);
      if (
        result.kind === 'found' &&
        languageModels.store.getState().canGenerate
      ) {
        scope.runTask(() =>
          this.addSummary(reply, result.resolvedQuestion, result.chunks),
        );
      }
    });
  }

  private async addSummary(
    initialReply: ChatMessage,
    question: string,
    chunks: Chunk[],
  ): Promise<void> {
    const { scope, storage, languageModels } = this.dependencies;
    let reply = initialReply;
    this.generationController = new AbortController();
    const { signal } = this.generationController;
    this.store.setState({ generatingMessageId: reply.id });
    try {
      await generateSummary(languageModels, {
        question,
        chunks,
        signal,
        onSentence: sentence => {
          reply = appendSummarySentence(reply, sentence);
          this.store.setState(({ messages }) => ({
            messages: messages.map(message =>
              message.id === reply.id ? reply : message,
            ),
          }));
          scope.runTask(() => updateChatMessage(storage.database.orm, reply));
        },
      });
    } catch (error) {
      // A failed load also aborts `signal`; the model's state reports that failure.
      if (!signal.aborted) {
        throw error;
      }
    } finally {
      if (!signal.aborted) {
        this.stopGeneration();
      }
    }
  }

  private createMessage(
    role: ChatMessage['role'],
    content: MessageContent,
  ): ChatMessage {
    const { cryptography, clock } = this.dependencies.device;
    const id = convertToString(cryptography.getRandomBytes(16), 'hex');
    return { id, role, createdAt: clock.getTime(), ...content };
  }
}
