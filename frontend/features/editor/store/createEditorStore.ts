import { createStore } from 'zustand';

import type { Course } from '@/domain/course/types';

import { createDocumentSlice } from './createDocumentSlice';
import { createToolActions } from './createToolActions';
import { createViewSlice } from './createViewSlice';
import type { EditorDependencies, EditorState } from './editorState';
import type { EditorStore } from './useEditorStore';

export function createEditorStore(course: Course, dependencies: EditorDependencies): EditorStore {
  return createStore<EditorState>((set, get) => ({
    ...createDocumentSlice(set, get, course, dependencies),
    ...createViewSlice(set, course),
    ...createToolActions(set, get, dependencies),
  }));
}
