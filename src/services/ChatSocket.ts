import { io, type Socket } from 'socket.io-client';
import { ApiError } from '../api/ApiError';
import type { ChatMessage, ChatMessageInput, ProblemCode } from '../api/schema';
import type { Session } from '../api/Session';
import { hasErrorCode } from '../utils/errors';

const ACKNOWLEDGMENT_TIMEOUT_MS = 8000;
const CONNECT_TIMEOUT_MS = 8000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;

export interface ChatSocketListener {
  /** Events arrive from now on, but earlier ones may have been missed. */
  onResync(): void;
  /** Events do not arrive until the next `onResync`. */
  onInterrupted(): void;
  onMessage(message: ChatMessage): void;
  onRemoved(messageId: string): void;
  /** The show has ended or no longer exists. */
  onEnded(): void;
  onViewerCount(viewerCount: number): void;
}

export interface ChatSocketOptions {
  baseUrl: string;
  chatChannelId: string;
  session: Session;
}

/** A Socket.IO connection to one chat channel. It reconnects with backoff until it is closed. */
export class ChatSocket {
  private readonly socket: Socket;
  private hasJoined = false;
  private sentToken?: string;
  private rejectedToken?: string;
  private refusalCount = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly options: ChatSocketOptions,
    private readonly listener: ChatSocketListener,
  ) {
    this.socket = io(options.baseUrl, {
      transports: ['websocket'],
      forceNew: true,
      timeout: CONNECT_TIMEOUT_MS,
      reconnectionDelay: MIN_RECONNECT_DELAY_MS,
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
      auth: async sendCredentials => {
        // After a failed refresh the server refuses the handshake, which schedules the next attempt.
        this.sentToken = await options.session
          .getAccessToken(this.rejectedToken)
          .catch(() => this.rejectedToken);
        sendCredentials({ token: this.sentToken });
      },
    })
      .on('ready', () => this.joinChannel())
      .on('resync', listener.onResync)
      .on('interrupted', listener.onInterrupted)
      .on('message', listener.onMessage)
      .on('removed', ({ messageId }: { messageId: string }) => listener.onRemoved(messageId))
      .on('ended', listener.onEnded)
      .on('viewers', ({ viewerCount }: { viewerCount: number }) => listener.onViewerCount(viewerCount))
      .on('disconnect', () => this.handleDrop())
      .on('connect_error', error => {
        if (error.message === 'unauthenticated') this.rejectedToken = this.sentToken;
        this.handleDrop();
      });
  }

  async sendMessage(input: ChatMessageInput): Promise<ChatMessage> {
    // Socket.IO would buffer the event and send it ahead of the next join.
    if (!this.hasJoined) throw new ApiError('network_error', 0, 'the socket has not joined its channel');
    return this.emitWithAcknowledgment('message', input);
  }

  close(): void {
    if (this.hasJoined) this.socket.emit('leave');
    clearTimeout(this.reconnectTimer);
    this.socket.off().disconnect();
  }

  private async joinChannel(): Promise<void> {
    try {
      const { chatChannelId } = this.options;
      const { viewerCount } = await this.emitWithAcknowledgment<{ viewerCount: number }>('join', {
        chatChannelId,
      });
      this.hasJoined = true;
      this.refusalCount = 0;
      this.listener.onViewerCount(viewerCount);
      this.listener.onResync();
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) this.listener.onEnded();
      if (this.socket.connected) this.socket.disconnect();
    }
  }

  private handleDrop(): void {
    this.hasJoined = false;
    this.listener.onInterrupted();
    // Socket.IO retries by itself after a network failure, but not after a refusal.
    if (this.socket.active) return;
    const delayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** this.refusalCount++);
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => this.socket.connect(), delayMs);
  }

  private async emitWithAcknowledgment<Result>(eventName: string, payload: object): Promise<Result> {
    const reply: { result: Result; errorCode?: ProblemCode } = await this.socket
      .timeout(ACKNOWLEDGMENT_TIMEOUT_MS)
      .emitWithAck(eventName, payload)
      .catch(() =>
        Promise.reject(new ApiError('network_error', 0, `event ${eventName} was not acknowledged`)),
      );
    if (reply.errorCode) throw new ApiError(reply.errorCode, 0, `event ${eventName} was refused`);
    return reply.result;
  }
}
