import type { Course } from '@/domain/course/types';
import { placeLabels } from '@/domain/labels/placeLabels';
import { buildDogPath } from '@/domain/path/buildDogPath';
import { getPassages } from '@/domain/path/getPassages';
import { hasManualDogPath } from '@/domain/path/manualDogPath';

import { listLabelRequests } from './listLabelRequests';
import type { MapScene, SceneItems, SceneOptions } from './types';

export function collectSceneItems(
  course: Course,
  { setNo, visiblePaths }: SceneOptions,
): SceneItems {
  const { obstacles } = course;
  if (setNo === null) return { obstacles, passages: [], legs: [], dogLines: [], strokes: [] };

  const passages = getPassages(course, setNo);
  const { points, legs } = buildDogPath(course, setNo);
  const sections = hasManualDogPath(course, setNo)
    ? [points]
    : [...passages, ...legs].map((section) => section.points);
  return {
    obstacles,
    passages,
    legs,
    dogLines: visiblePaths.dog ? sections.filter((section) => section.length > 1) : [],
    strokes: course.paths.filter(
      (path) =>
        path.setNo === setNo &&
        path.kind !== 'dog' &&
        visiblePaths[path.kind] &&
        path.points.length > 1,
    ),
  };
}

/** Returns everything that a map of `course` draws, with its labels placed. */
export function buildMapScene(course: Course, options: SceneOptions): MapScene {
  const items = collectSceneItems(course, options);
  const requests = listLabelRequests(items, options);
  const centers = placeLabels(requests, {
    ring: course,
    obstacles: items.obstacles,
    lines: [...items.dogLines, ...items.strokes.map(({ points }) => points)],
  });
  const labels = requests.map((request, index) => ({ ...request, center: centers[index] }));
  return { ...items, labels, options };
}
