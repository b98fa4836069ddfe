import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Unsubscribe } from '../services';

// Both calls reject on Android while the app has no activity, and then no screen is shown either.
export function keepScreenAwake(): Unsubscribe {
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
}
