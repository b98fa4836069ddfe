import type { Unsubscribe } from '../services';

/** Resolves with null where the browser has no wake lock or refuses one to save battery. */
async function requestWakeLock(): Promise<WakeLockSentinel | null> {
  try {
    return await navigator.wakeLock.request('screen');
  } catch {
    return null;
  }
}

export function keepScreenAwake(): Unsubscribe {
  let wakeLock = requestWakeLock();

  // The browser releases the wake lock whenever the tab is hidden.
  function renewWakeLock(): void {
    if (!document.hidden) wakeLock = requestWakeLock();
  }

  document.addEventListener('visibilitychange', renewWakeLock);
  return () => {
    document.removeEventListener('visibilitychange', renewWakeLock);
    void wakeLock.then((sentinel) => sentinel?.release());
  };
}
