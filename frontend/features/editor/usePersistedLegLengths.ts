import { useEffect } from 'react';

import { useStoredValue } from '@/context/useStoredValue';

import { useEditorStoreApi } from './store/useEditorStore';

/** Keeps `showLegLengths` on this device, so that it applies to every course. */
export function usePersistedLegLengths(): void {
  const store = useEditorStoreApi();
  const { value: showLegLengths, setValue } = useStoredValue('device/showLegLengths', false);

  useEffect(() => store.setState({ showLegLengths }), [showLegLengths, store]);
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.showLegLengths !== previousState.showLegLengths) setValue(state.showLegLengths);
      }),
    [setValue, store],
  );
}
