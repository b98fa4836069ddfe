import type { AuthorizedClient } from '@/api/AuthorizedClient';
import { calculateRetryDelayMs } from '@/api/calculateRetryDelayMs';
import type { Schemas } from '@/api/types';
import type { ServerConnection, Socket } from '@/platform/services';

const INVALID_TOKEN_CLOSE_CODE = 4401;
/** The server pings every 25 s. A connection that lost its signal reports no close event. */
const IDLE_TIMEOUT_MS = 60_000;

type Options = {
  server: ServerConnection;
  client: AuthorizedClient;
  /** Called on every connection. Changes made before it were not announced. */
  onConnected: () => void;
  onChanged: () => void;
};

function parseEventType(message: string): Schemas['ServerEvent']['type'] | null {
  try {
    return (JSON.parse(message) as Schemas['ServerEvent']).type;
  } catch {
    return null;
  }
}

/** Keeps a WebSocket to /events open from `connect` until `disconnect`. */
export class LiveUpdates {
  private socket: Socket | null = null;
  /** The idle timeout while a socket exists, and the reconnection delay otherwise. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: Options) {}

  /** Replaces the current socket, if any. */
  connect(): void {
    const { server, client } = this.options;
    this.disconnect();
    let token = client.getAccessToken();
    const socket: Socket = server.openSocket('/events', {
      onOpen: () => {
        if (this.socket !== socket) return;
        token = client.getAccessToken();
        socket.send(JSON.stringify({ token } satisfies Schemas['EventsAuthMessage']));
      },
      onMessage: (message) => {
        if (this.socket === socket) this.handleMessage(message);
      },
      onClose: (closeCode) => {
        if (this.socket === socket) this.handleClose(closeCode, token);
      },
    });
    this.socket = socket;
    this.scheduleReconnect(IDLE_TIMEOUT_MS);
  }

  disconnect(): void {
    const { socket } = this;
    clearTimeout(this.timer);
    this.socket = null;
    socket?.close();
  }

  private handleMessage(message: string): void {
    this.scheduleReconnect(IDLE_TIMEOUT_MS);
    this.failureCount = 0;
    const eventType = parseEventType(message);
    if (eventType === 'ready') this.options.onConnected();
    if (eventType === 'changed') this.options.onChanged();
  }

  private handleClose(closeCode: number, token: string): void {
    this.socket = null;
    this.failureCount += 1;
    this.scheduleReconnect(calculateRetryDelayMs(this.failureCount));
    if (closeCode === INVALID_TOKEN_CLOSE_CODE) {
      // If the refresh fails, the next connection is refused too and repeats it.
      this.options.client.replaceAccessToken(token).catch(() => undefined);
    }
  }

  private scheduleReconnect(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.connect(), delayMs);
  }
}
