import { shallow } from 'zustand/shallow';

import { addObstacle } from '@/domain/editing/addObstacle';
import { copyObstacles } from '@/domain/editing/copyObstacles';
import { flipObstacles } from '@/domain/editing/mirroring';
import { nudgeObstacles } from '@/domain/editing/nudgeObstacles';
import { removeObstacles } from '@/domain/editing/removeObstacles';
import { alignWithUnderlay } from '@/domain/editing/snapToUnderlay';
import { rotateObstacles } from '@/domain/editing/transformObstacles';
import { insertNumber, removeNumber } from '@/domain/numbering/entries';
import { createObstacle } from '@/domain/obstacles/createObstacle';
import { removeControlPoint } from '@/domain/path/manualDogPath';

import type {
  EditorDependencies,
  GetEditorState,
  SetEditorState,
  ToolActions,
} from './editorState';
import { convertToMirrorAxis, convertToRingVector, getNudgeDistance } from './screenDirections';
import { getActiveEntries } from './selection';

export function createToolActions(
  set: SetEditorState,
  get: GetEditorState,
  { createId, playHaptic }: EditorDependencies,
): ToolActions {
  return {
    placeObstacle: (point) => {
      const { applyEdit, paletteKind, underlayCourse } = get();
      const obstacle = alignWithUnderlay(
        get().course,
        createObstacle(createId(), paletteKind, point),
        underlayCourse,
      );
      if (!applyEdit((course) => addObstacle(course, obstacle))) return;
      set({ selectedIds: [obstacle.id] });
      playHaptic();
    },

    numberObstacle: (obstacleId) => {
      const { applyEdit, insertionNumber } = get();
      const number = insertionNumber ?? getActiveEntries(get()).length + 1;
      if (!applyEdit((course) => insertNumber(course, course.activeSet, number, obstacleId)))
        return;
      set({
        selectedNumber: get().mode === 'number' ? number : null,
        insertionNumber: insertionNumber === null ? null : number + 1,
      });
      playHaptic();
    },

    editActiveSet: (edit) => get().applyEdit((course) => edit(course, course.activeSet)),

    changeRules: (changes) =>
      get().applyEdit((course) => {
        const rules = { ...course.rules, ...changes };
        return shallow(rules, course.rules) ? course : { ...course, rules };
      }),

    nudgeSelection: (direction, isLargeStep) => {
      const { applyEdit, selectedIds, isViewRotated } = get();
      const distance = getNudgeDistance(get().course.units, isLargeStep);
      const delta = convertToRingVector(direction, distance, isViewRotated);
      applyEdit((course) => nudgeObstacles(course, selectedIds, delta));
    },

    rotateSelection: (degrees) => {
      const { applyEdit, selectedIds } = get();
      applyEdit((course) => rotateObstacles(course, selectedIds, degrees));
    },

    flipSelection: (axis) => {
      const { applyEdit, selectedIds, isViewRotated } = get();
      const mirrorAxis = convertToMirrorAxis(axis, isViewRotated);
      applyEdit((course) => flipObstacles(course, selectedIds, mirrorAxis));
    },

    copySelection: () => {
      const { applyEdit, selectedIds } = get();
      if (!applyEdit((course) => copyObstacles(course, selectedIds, createId))) return;
      const copies = get().course.obstacles.slice(-selectedIds.length);
      set({ selectedIds: copies.map(({ id }) => id) });
      playHaptic();
    },

    deleteSelection: () => {
      const { editActiveSet, mode, selectedIds, selectedNumber, selectedControlPointIndex } = get();
      if (mode === 'paths' && selectedControlPointIndex !== null) {
        editActiveSet((course, setNo) =>
          removeControlPoint(course, setNo, selectedControlPointIndex),
        );
      } else if (mode === 'number' && selectedNumber !== null) {
        editActiveSet((course, setNo) => removeNumber(course, setNo, selectedNumber));
        // Selecting the preceding number lets repeated presses shorten the sequence.
        set({ selectedNumber: selectedNumber > 1 ? selectedNumber - 1 : null });
      } else {
        get().applyEdit((course) => removeObstacles(course, selectedIds));
      }
    },
  };
}
