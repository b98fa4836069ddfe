import { useServices } from '@/context/ServicesContext';
import { useStoredValue } from '@/context/useStoredValue';
import { toggleItem } from '@/domain/arrays/toggleItem';

export type Ticks = {
  tickedKeys: ReadonlySet<string>;
  itemCount: number;
  hasWriteFailed: boolean;
  toggleTick: (itemKey: string) => void;
  clearTicks: () => void;
};

/** Ticks stored on this device under `storageKey`. Those not in `itemKeys` do not count. */
export function useTicks(storageKey: string, itemKeys: string[]): Ticks {
  const { playHaptic } = useServices();
  const { value, setValue, isLoaded, hasWriteFailed } = useStoredValue<string[]>(storageKey, []);
  const storedKeys = new Set(value);
  const tickedKeys = itemKeys.filter((key) => storedKeys.has(key));

  function toggleTick(itemKey: string): void {
    // A write before the first read would replace the stored ticks.
    if (!isLoaded) return;
    playHaptic();
    setValue(toggleItem(tickedKeys, itemKey));
  }

  return {
    tickedKeys: new Set(tickedKeys),
    itemCount: itemKeys.length,
    hasWriteFailed,
    toggleTick,
    clearTicks: () => setValue([]),
  };
}
