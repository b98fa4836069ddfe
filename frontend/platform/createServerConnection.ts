import { getAdapter } from 'axios';

import type { ServerConnection } from './services';

/** Phones and browsers both provide `XMLHttpRequest` and `WebSocket`. */
export function createServerConnection(baseUrl: string): ServerConnection {
  return {
    baseUrl,
    httpAdapter: getAdapter('xhr'),
    openSocket(path, listeners) {
      const socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + path);
      socket.onopen = () => listeners.onOpen();
      socket.onmessage = (event) => listeners.onMessage(String(event.data));
      socket.onclose = (event) => listeners.onClose(event.code);
      return { send: (message) => socket.send(message), close: () => socket.close() };
    },
  };
}
