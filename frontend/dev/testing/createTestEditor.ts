import type { Course } from '@/domain/course/types';
import { createEditorStore } from '@/features/editor/store/createEditorStore';
import type { EditorDependencies, GetEditorState } from '@/features/editor/store/editorState';

import { createFixtureId } from './courseFixtures';

type TestEditor = { getState: GetEditorState; dependencies: jest.Mocked<EditorDependencies> };

/** Creates an editor store whose dependencies are mock functions. */
export function createTestEditor(course: Course): TestEditor {
  let nextIdIndex = 1000;
  const dependencies = {
    saveCourse: jest.fn(),
    setActiveSet: jest.fn(),
    createId: jest.fn(() => createFixtureId(nextIdIndex++)),
    playHaptic: jest.fn(),
    onEditRefused: jest.fn(),
    onGestureDiscarded: jest.fn(),
  };
  return { getState: createEditorStore(course, dependencies).getState, dependencies };
}
