import type { Schemas } from '@/api/types';
import type { Socket, SocketListeners } from '@/platform/services';

import type { InMemoryDatabase, StoredAccount } from './InMemoryDatabase';

const NORMAL_CLOSE_CODE = 1000;
const ABNORMAL_CLOSE_CODE = 1006;
const INVALID_TOKEN_CLOSE_CODE = 4401;

/** Uses a promise, because fake timers also replace `queueMicrotask`. */
function deferCall(callback: () => void): void {
  void Promise.resolve().then(callback);
}

/** The /events WebSocket, without pings. */
export function openEventSocket(
  database: InMemoryDatabase,
  isOnline: () => boolean,
  listeners: SocketListeners,
): Socket {
  let token = '';
  let isClosed = false;

  function closeSocket(closeCode: number): void {
    if (!isClosed) deferCall(() => listeners.onClose(closeCode));
    isClosed = true;
    database.listeners.delete(handleDatabaseChange);
  }

  function sendEvent(event: Schemas['ServerEvent']): void {
    if (isOnline()) deferCall(() => listeners.onMessage(JSON.stringify(event)));
    else closeSocket(ABNORMAL_CLOSE_CODE);
  }

  function handleDatabaseChange(changedAccount: StoredAccount | null): void {
    const signIn = database.findSignIn(token);
    if (!signIn) closeSocket(isOnline() ? INVALID_TOKEN_CLOSE_CODE : ABNORMAL_CLOSE_CODE);
    else if (signIn.account === changedAccount) sendEvent({ type: 'changed' });
  }

  function authenticateSocket(message: string): void {
    token = (JSON.parse(message) as Schemas['EventsAuthMessage']).token;
    if (!database.findSignIn(token)) return closeSocket(INVALID_TOKEN_CLOSE_CODE);
    database.listeners.add(handleDatabaseChange);
    sendEvent({ type: 'ready' });
  }

  if (isOnline()) deferCall(listeners.onOpen);
  else closeSocket(ABNORMAL_CLOSE_CODE);
  return { send: authenticateSocket, close: () => closeSocket(NORMAL_CLOSE_CODE) };
}
