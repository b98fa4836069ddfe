import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

import { useServices } from '@/context/ServicesContext';

import { hasSelection } from './store/selection';
import { useEditorStoreApi } from './store/useEditorStore';

/** Makes Android's back button clear the selection first. An open sheet takes the press before this. */
export function useHardwareBack(): void {
  const store = useEditorStoreApi();
  const { desktopInput } = useServices();

  useFocusEffect(
    useCallback(() => {
      // A browser has no hardware back button, and BackHandler logs an error there.
      if (desktopInput) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const state = store.getState();
        if (!hasSelection(state)) return false;
        state.clearSelection();
        return true;
      });
      return () => subscription.remove();
    }, [desktopInput, store]),
  );
}
