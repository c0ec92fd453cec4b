import { ApiError } from '../api/ApiError';
import type { ChatMessage, ChatMessageInput, ChatMessagePage } from '../api/schema';
import { createIdempotencyKey } from '../utils/createIdempotencyKey';
import { createStore } from '../utils/createStore';
import { hasErrorCode } from '../utils/errors';
import {
  addMessages,
  emptyHistory,
  mergeLatestPage,
  mergeOlderPage,
  removeMessages,
  trimHistory,
  type ChatHistory,
} from './chatHistory';
import { ChatSocket, type ChatSocketOptions } from './ChatSocket';

const RELOAD_RETRY_DELAY_MS = 5000;
const MAX_MESSAGE_COUNT = 300;
const MAX_MESSAGE_COUNT_WHILE_SCROLLED = 3000;

/** A message that the server has not confirmed. It is pending until it has an `error`. */
export interface OutgoingMessage extends ChatMessageInput {
  error?: unknown;
}

export interface ChatState {
  history: ChatHistory;
  historyStatus: 'loading' | 'failed' | 'loaded';
  olderPageStatus: 'idle' | 'loading' | 'failed';
  outbox: OutgoingMessage[];
  /** True from an interruption until the reload that follows it. */
  isReconnecting: boolean;
  isScrolledUp: boolean;
  viewerCount?: number;
}

interface ChatRoomOptions extends ChatSocketOptions {
  fetchPage(cursor?: string): Promise<ChatMessagePage>;
  /** The show may have been started, edited, ended or canceled. */
  onShowChanged(): void;
  onSendRefused(): void;
}

/** The state of one show's chat. It outlasts the socket, which exists only between `open` and `close`. */
export class ChatRoom {
  readonly state = createStore<ChatState>({
    history: emptyHistory,
    historyStatus: 'loading',
    olderPageStatus: 'idle',
    outbox: [],
    isReconnecting: false,
    isScrolledUp: false,
  });
  private socket?: ChatSocket;
  private isReceivingEvents = false;
  /** Identifies the reload whose result applies. */
  private reloadId = 0;
  private reloadTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: ChatRoomOptions) {}

  /** Loads the latest messages and, unless the show has ended, connects for new ones. */
  open(hasEnded: boolean): void {
    void this.reloadHistory();
    if (hasEnded) return;
    this.socket = new ChatSocket(this.options, {
      onResync: () => {
        this.isReceivingEvents = true;
        void this.reloadHistory();
        this.options.onShowChanged();
        const undelivered = this.state
          .getValue()
          .outbox.filter(({ error }) => hasErrorCode(error, 'network_error'));
        undelivered.forEach(message => void this.deliverMessage(message));
      },
      onInterrupted: () => {
        this.isReceivingEvents = false;
        this.updateState(() => ({ isReconnecting: true }));
      },
      onMessage: message => this.receiveMessage(message),
      onRemoved: messageId => this.removeMessage(messageId),
      onEnded: this.options.onShowChanged,
      onViewerCount: viewerCount => this.updateState(() => ({ viewerCount })),
    });
  }

  close(): void {
    this.socket?.close();
    this.socket = undefined;
    this.isReceivingEvents = false;
    this.reloadId += 1;
    clearTimeout(this.reloadTimer);
  }

  async reloadHistory(): Promise<void> {
    const reloadId = ++this.reloadId;
    clearTimeout(this.reloadTimer);
    const page = await this.options.fetchPage().catch(() => undefined);
    if (reloadId !== this.reloadId) return;
    if (!page) {
      this.reloadTimer = setTimeout(() => this.reloadHistory(), RELOAD_RETRY_DELAY_MS);
      this.updateState(({ historyStatus }) =>
        historyStatus === 'loaded' ? { isReconnecting: true } : { historyStatus: 'failed' },
      );
      return;
    }
    this.updateState(({ history, isReconnecting }) => ({
      history: mergeLatestPage(history, page),
      historyStatus: 'loaded',
      isReconnecting: isReconnecting && !this.isReceivingEvents,
    }));
    this.removeFromOutbox(page.items);
  }

  async loadOlderMessages(): Promise<void> {
    const {
      history: { messages, hasOlderMessages },
      olderPageStatus,
    } = this.state.getValue();
    if (!hasOlderMessages || olderPageStatus === 'loading') return;
    const oldestSequence = messages[0]?.sequence;
    this.updateState(() => ({ olderPageStatus: 'loading' }));
    const page = await this.options.fetchPage(oldestSequence?.toString()).catch(() => undefined);
    this.updateState(({ history }) => ({
      olderPageStatus: page ? 'idle' : 'failed',
      // A reload may have dropped the message that the page adjoins.
      history:
        page && history.messages[0]?.sequence === oldestSequence ? mergeOlderPage(history, page) : history,
    }));
  }

  sendMessage(text: string): void {
    void this.deliverMessage({ text: text.trim(), idempotencyKey: createIdempotencyKey() });
  }

  /** Sends or resends a message. Its key makes the server store it once. */
  async deliverMessage({ text, idempotencyKey }: ChatMessageInput): Promise<void> {
    const pending = { text, idempotencyKey };
    this.removeFromOutbox([pending]);
    this.updateState(({ outbox }) => ({ outbox: [...outbox, pending] }));
    try {
      if (!this.socket) throw new ApiError('network_error', 0, 'the chat room is closed');
      this.receiveMessage(await this.socket.sendMessage(pending));
    } catch (error) {
      this.updateState(({ outbox }) => ({
        outbox: outbox.map(message => (message === pending ? { ...pending, error } : message)),
      }));
      if (!hasErrorCode(error, 'network_error')) this.options.onSendRefused();
    }
  }

  removeFromOutbox(messages: ChatMessageInput[]): void {
    const keys = new Set(messages.map(({ idempotencyKey }) => idempotencyKey));
    this.updateState(({ outbox }) => ({
      outbox: outbox.filter(({ idempotencyKey }) => !keys.has(idempotencyKey)),
    }));
  }

  removeMessage(messageId: string): void {
    this.updateState(({ history }) => ({ history: removeMessages(history, [messageId]) }));
  }

  setIsScrolledUp(isScrolledUp: boolean): void {
    if (isScrolledUp !== this.state.getValue().isScrolledUp) this.updateState(() => ({ isScrolledUp }));
  }

  private receiveMessage(message: ChatMessage): void {
    this.updateState(({ history, isScrolledUp }) => ({
      history: trimHistory(
        addMessages(history, [message]),
        isScrolledUp ? MAX_MESSAGE_COUNT_WHILE_SCROLLED : MAX_MESSAGE_COUNT,
      ),
    }));
    this.removeFromOutbox([message]);
  }

  private updateState(getChanges: (state: ChatState) => Partial<ChatState>): void {
    const state = this.state.getValue();
    this.state.setValue({ ...state, ...getChanges(state) });
  }
}
