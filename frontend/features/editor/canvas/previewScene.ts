import { collectSceneItems } from '@/components/course-map/scene/buildMapScene';
import { listLabelRequests } from '@/components/course-map/scene/listLabelRequests';
import type {
  MapLabel,
  MapScene,
  SceneItem,
  SceneItems,
} from '@/components/course-map/scene/types';
import { memoizeByFirstArgument } from '@/domain/cache/memoizeByFirstArgument';
import type { Course, Obstacle, Point } from '@/domain/course/types';
import { addVectors, rotatePoint, subtractVectors, type Pose } from '@/domain/geometry/vector';

import { findRigidMotion, type RigidMotion } from './rigidMotion';

type ScenePreview = {
  /** The items that differ from the committed scene, with their labels. */
  changedScene: MapScene;
  /** The committed items that `changedScene` replaces. */
  replacedItems: SceneItem[];
  /** Set if the changed obstacles have only moved or turned, all together. */
  motion: RigidMotion | null;
  /** The obstacles to draw: those to which `motion` applies, or else the changed ones. */
  drawnObstacles: Obstacle[];
};

/** Keeps a label's offset from its anchor. Placing it again on every frame would make it jump. */
function moveLabelCenter(label: MapLabel | undefined, anchor: Pose): Point {
  if (!label || label.type === 'legLength') return anchor;
  const center = addVectors(anchor, subtractVectors(label.center, label.anchor));
  return rotatePoint(center, anchor, anchor.heading - label.anchor.heading);
}

/** Compares `previewCourse` with the committed `scene`. Both canvas layers share the result. */
export const previewScene = memoizeByFirstArgument(
  1,
  (previewCourse: Course, scene: MapScene): ScenePreview => {
    const items = collectSceneItems(previewCourse, scene.options);
    const replacedItems: SceneItem[] = [];

    function compareItems<Item extends SceneItem>(committed: Item[], previewed: Item[]): Item[] {
      const changed: Item[] = [];
      const count = Math.max(committed.length, previewed.length);
      for (let index = 0; index < count; index++) {
        if (committed[index] === previewed[index]) continue;
        if (index < committed.length) replacedItems.push(committed[index]);
        if (index < previewed.length) changed.push(previewed[index]);
      }
      return changed;
    }

    const changedItems: SceneItems = {
      obstacles: compareItems(scene.obstacles, items.obstacles),
      passages: compareItems(scene.passages, items.passages),
      legs: compareItems(scene.legs, items.legs),
      dogLines: compareItems(scene.dogLines, items.dogLines),
      strokes: compareItems(scene.strokes, items.strokes),
    };
    const labels = listLabelRequests(changedItems, scene.options).map((request) => {
      const committedLabel = scene.labels.find(({ key }) => key === request.key);
      return { ...request, center: moveLabelCenter(committedLabel, request.anchor) };
    });
    const replacedObstacles = scene.obstacles.filter(
      (obstacle, index) => obstacle !== items.obstacles[index],
    );
    const motion = findRigidMotion(replacedObstacles, changedItems.obstacles);
    return {
      changedScene: { ...changedItems, labels, options: scene.options },
      replacedItems,
      motion,
      drawnObstacles: motion ? replacedObstacles : changedItems.obstacles,
    };
  },
);

export function omitSceneItems(scene: MapScene, omittedItems: SceneItem[]): MapScene {
  if (omittedItems.length === 0) return scene;
  const omittedSet = new Set(omittedItems);
  const isKept = (item: SceneItem): boolean => !omittedSet.has(item);
  return {
    obstacles: scene.obstacles.filter(isKept),
    passages: scene.passages.filter(isKept),
    legs: scene.legs.filter(isKept),
    dogLines: scene.dogLines.filter(isKept),
    strokes: scene.strokes.filter(isKept),
    labels: scene.labels.filter(({ item }) => isKept(item)),
    options: scene.options,
  };
}
