const LOCK_NAME = 'pawcours-storage';

/** How long the owner may take to release the lock. A suspended tab never answers. */
const HANDOVER_TIMEOUT_MS = 3000;

type TabLockListeners = {
  onAcquire: () => void;
  /** The lock passes to the next tab when the returned promise resolves. */
  onRelease: () => Promise<void>;
};

type TabLock = { takeOver: () => void };

/**
 * Queues this tab for a lock that one tab holds at a time. The next tab in the queue acquires it
 * when the owner closes, and `takeOver` sends every other tab to the back of the queue.
 */
export function createTabLock({ onAcquire, onRelease }: TabLockListeners): TabLock {
  const channel = new BroadcastChannel(LOCK_NAME);
  let cancelRequest = (): void => undefined;
  let isReleasing = false;
  let handoverTimer: ReturnType<typeof setTimeout> | undefined;

  function requestLock(mode: 'queue' | 'steal'): void {
    cancelRequest();
    const controller = new AbortController();
    const { signal } = controller;
    const cancellation = new Promise((resolve) => signal.addEventListener('abort', resolve));
    cancelRequest = () => controller.abort();

    function holdLock(): Promise<unknown> {
      if (!signal.aborted && !isReleasing) {
        clearTimeout(handoverTimer);
        onAcquire();
      }
      return cancellation;
    }

    // The request rejects when this tab cancels it, or when another tab steals the lock.
    navigator.locks
      ?.request(LOCK_NAME, mode === 'steal' ? { steal: true } : { signal }, holdLock)
      .catch(() => (signal.aborted ? undefined : releaseLock()));
  }

  async function releaseLock(): Promise<void> {
    clearTimeout(handoverTimer);
    if (isReleasing) return;
    isReleasing = true;
    await onRelease();
    isReleasing = false;
    requestLock('queue');
  }

  function takeOver(): void {
    channel.postMessage('release');
    clearTimeout(handoverTimer);
    if (navigator.locks)
      handoverTimer = setTimeout(() => requestLock('steal'), HANDOVER_TIMEOUT_MS);
    else onAcquire();
  }

  channel.onmessage = releaseLock;
  // A page served over plain HTTP has no Web Locks. There, the newest tab takes over.
  if (navigator.locks) requestLock('queue');
  else takeOver();
  return { takeOver };
}
