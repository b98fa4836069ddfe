import type { ReactElement, ReactNode } from 'react';

import type { Projection } from '@/domain/camera/projection';

import ObstacleLayer from './layers/ObstacleLayer';
import OutlineLayer from './layers/OutlineLayer';
import RingLayer, { type MapVariant } from './layers/RingLayer';
import SceneLayer from './layers/SceneLayer';
import type { MapScene } from './scene/types';
import type { MapSceneProps } from './scene/useMapScene';

export type MapContentProps = MapSceneProps & {
  variant?: MapVariant;
  highlightedObstacleIds?: readonly string[];
  highlightedNumber?: number | null;
  fadedObstacleIds?: readonly string[];
  /** Returns SVG elements to draw above the map. */
  renderOverlay?: (projection: Projection) => ReactNode;
};

type Props = MapContentProps & { scene: MapScene };

/** A read-only map without its rulers. */
export default function MapContent({
  course,
  scene,
  variant,
  highlightedObstacleIds,
  highlightedNumber,
  fadedObstacleIds,
  rulerOrigin,
  renderOverlay,
}: Props): ReactElement {
  const { width, length, units, obstacles } = course;
  const { projection, symbolScale } = scene.options;
  const fadedObstacles = obstacles.filter(({ id }) => fadedObstacleIds?.includes(id));
  const solidObstacles = obstacles.filter(({ id }) => !fadedObstacleIds?.includes(id));
  const highlightedObstacles = obstacles.filter(({ id }) => highlightedObstacleIds?.includes(id));
  const layerProps = { projection, symbolScale };

  return (
    <>
      <RingLayer
        width={width}
        length={length}
        units={units}
        rulerOrigin={rulerOrigin}
        variant={variant}
        {...layerProps}
      />
      <OutlineLayer type="selection" obstacles={highlightedObstacles} {...layerProps} />
      <ObstacleLayer obstacles={fadedObstacles} isFaded {...layerProps} />
      <SceneLayer
        scene={{ ...scene, obstacles: solidObstacles }}
        highlightedNumber={highlightedNumber}
      />
      {renderOverlay?.(projection)}
    </>
  );
}
