import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';

import { useEditorStoreApi } from '../store/useEditorStore';
import { runShortcut } from './shortcuts';

export function useKeyboardShortcuts(): void {
  const store = useEditorStoreApi();
  const { desktopInput } = useServices();
  useFocusEffect(
    useCallback(
      () => desktopInput?.subscribeToKeys((keyPress) => runShortcut(store.getState(), keyPress)),
      [desktopInput, store],
    ),
  );
}
