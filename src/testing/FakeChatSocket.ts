import { act } from '@testing-library/react-native';
import { advanceTime } from './renderScreen';

/** Stands in for the socket that socket.io-client's `io` returns. */
export class FakeChatSocket {
  connected = true;
  active = true;
  readonly emit = jest.fn();
  readonly emitWithAck = jest.fn().mockResolvedValue({ result: { viewerCount: 412 } });
  /** Receives the `auth` payload of each handshake. */
  readonly onHandshake = jest.fn();
  private readonly listeners = new Map<string, (payload: unknown) => void>();

  constructor(private readonly provideCredentials: (send: (credentials: object) => void) => void) {
    this.connect();
  }

  connect(): void {
    this.connected = this.active = true;
    this.provideCredentials(this.onHandshake);
  }

  disconnect(): void {
    this.connected = this.active = false;
  }

  on(eventName: string, listener: (payload: unknown) => void): this {
    this.listeners.set(eventName, listener);
    return this;
  }

  off(): this {
    this.listeners.clear();
    return this;
  }

  timeout(): this {
    return this;
  }

  async receiveEvent(eventName: string, payload?: unknown): Promise<void> {
    await act(async () => this.listeners.get(eventName)?.(payload));
    await advanceTime();
  }
}
