import { chooseSymbolScale } from '@/components/course-map/mapLayout';
import type { MapScene } from '@/components/course-map/scene/types';
import { useMapScene } from '@/components/course-map/scene/useMapScene';
import type { Projection } from '@/domain/camera/projection';
import { getEntries } from '@/domain/course/getEntries';

import type { EditorState } from '../store/editorState';
import { useEditorStore } from '../store/useEditorStore';
import { getSelectionHandles, HANDLE_RADIUS } from './selectionHandles';

/** Returns the legs that enter or leave the selection, and those of the highlighted finding. */
function listMeasuredLegs({
  course,
  selectedIds,
  highlightedFinding,
}: Pick<EditorState, 'course' | 'selectedIds' | 'highlightedFinding'>): number[] {
  const entries = getEntries(course, course.activeSet);
  const isSelected = (index: number): boolean => selectedIds.includes(entries[index].obstacleId);
  return entries
    .filter((_, index) => index + 1 < entries.length && isSelected(index) !== isSelected(index + 1))
    .map(({ number }) => number)
    .concat(highlightedFinding?.legFromNumbers ?? []);
}

/** Returns the scene of the committed course. It does not change during a drag. */
export function useEditorScene(projection: Projection): MapScene {
  const course = useEditorStore((state) => state.course);
  const visiblePaths = useEditorStore((state) => state.visiblePaths);
  const showLegLengths = useEditorStore((state) => state.showLegLengths);
  const highlightedFinding = useEditorStore((state) => state.highlightedFinding);
  const selectedIds = useEditorStore((state) => state.selectedIds);
  const mode = useEditorStore((state) => state.mode);

  const measuredLegs = listMeasuredLegs({ course, selectedIds, highlightedFinding });
  const coveredCircles = getSelectionHandles({ course, selectedIds, mode }, projection).map(
    ({ point }) => ({ center: point, radius: HANDLE_RADIUS / projection.scale }),
  );
  const symbolScale = chooseSymbolScale(projection);
  return useMapScene(
    { course, visiblePaths, showLegLengths, measuredLegs, coveredCircles, symbolScale },
    projection,
  );
}
