import { createStore } from 'zustand/vanilla';
import { MAX_QUESTION_LENGTH, type ChatMessage } from '../../models/chat';
import {
  appendChatMessages,
  readChatMessages,
} from '../../storage/queries/chat';
import { readAllGuides } from '../../storage/queries/packs';
import { convertToString } from '../../utils/bytes';
import { subscribeToValue } from '../../utils/subscribeToValue';
import type { Dependencies } from '../app/services';
import {
  composeReply,
  createChunkIndex,
  type Chunk,
  type Reply,
} from './composeReply';
import type { TermIndex } from './TermIndex';

export interface AssistantState {
  messages: ChatMessage[];
}

export class AssistantService {
  readonly store = createStore<AssistantState>(() => ({ messages: [] }));
  private readonly initialLoad: Promise<void>;
  private index: TermIndex<Chunk> | null = null;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'storage' | 'packs'
    >,
  ) {
    const { scope, storage, packs } = dependencies;
    scope.addCleanup(
      subscribeToValue(
        packs.store,
        state => state.installedPacks,
        () => {
          this.index = null;
        },
      ),
    );
    this.initialLoad = readChatMessages(storage.database.orm).then(
      messages => this.store.setState({ messages }),
      error => scope.reportError(error),
    );
  }

  /** Shows the reply before saving it, so a full disk cannot withhold an answer. */
  async askQuestion(question: string): Promise<void> {
    if (question.length > MAX_QUESTION_LENGTH) {
      throw new RangeError(
        `question.length ${question.length} exceeds ${MAX_QUESTION_LENGTH}`,
      );
    }
    const { storage, packs } = this.dependencies;
    await Promise.all([this.initialLoad, packs.initialLoad]);
    const index =
      this.index ?? createChunkIndex(await readAllGuides(storage.database.orm));
    this.index = index;
    const newMessages = [
      this.createMessage('user', {
        text: question,
        citations: [],
        details: null,
      }),
      this.createMessage(
        'assistant',
        composeReply(question, index, packs.store.getState().packs),
      ),
    ];
    this.store.setState(({ messages }) => ({
      messages: [...messages, ...newMessages],
    }));
    await appendChatMessages(storage.database.orm, newMessages);
  }

  private createMessage(
    role: ChatMessage['role'],
    content: Reply,
  ): ChatMessage {
    const { cryptography, clock } = this.dependencies.device;
    const id = convertToString(cryptography.getRandomBytes(16), 'hex');
    return { id, role, createdAt: clock.getTime(), ...content };
  }
}
