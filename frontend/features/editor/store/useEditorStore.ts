import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { EditorActions, EditorState } from './editorState';

export type EditorStore = StoreApi<EditorState>;

export const EditorStoreContext = createContext<EditorStore | null>(null);

export function useEditorStoreApi(): EditorStore {
  const store = useContext(EditorStoreContext);
  if (!store) throw new Error('useEditorStoreApi requires an EditorStoreContext provider');
  return store;
}

export function useEditorStore<Selected>(selector: (state: EditorState) => Selected): Selected {
  return useStore(useEditorStoreApi(), selector);
}

/** Returns the store's actions, which never change, without subscribing to its state. */
export function useEditorActions(): EditorActions {
  return useEditorStoreApi().getInitialState();
}
