import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { MapScene } from '@/components/course-map/scene/types';

import { useEditorStore } from '../../store/useEditorStore';
import { previewScene } from '../previewScene';
import { getMotionTransform } from '../rigidMotion';
import SelectableSceneLayer from './SelectableSceneLayer';

type Props = { scene: MapScene };

/** The items that the current drag changes. */
export default function PreviewLayer({ scene }: Props): ReactElement | null {
  const preview = useEditorStore(
    ({ previewCourse }) => previewCourse && previewScene(previewCourse, scene),
  );
  // In a rigid motion this array keeps its identity, so the symbols and outlines render only once.
  const obstacles = useEditorStore(
    useShallow(({ previewCourse }) =>
      previewCourse ? previewScene(previewCourse, scene).drawnObstacles : [],
    ),
  );
  if (!preview) return null;
  const { changedScene, motion } = preview;

  return (
    <SelectableSceneLayer
      scene={{ ...changedScene, obstacles }}
      obstacleTransform={motion ? getMotionTransform(motion, scene.options.projection) : undefined}
    />
  );
}
