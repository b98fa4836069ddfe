import type { ReactElement, ReactNode } from 'react';

import { DEFAULT_MEASURING_ORIGIN, type MeasuringOrigin } from '@/domain/build/measuringOrigin';
import type { Projection } from '@/domain/camera/projection';
import type { Course, PathKind } from '@/domain/course/types';

import ObstacleLayer from './layers/ObstacleLayer';
import OutlineLayer from './layers/OutlineLayer';
import RingLayer, { type MapVariant } from './layers/RingLayer';
import SceneLayer from './layers/SceneLayer';
import { buildMapScene } from './scene/buildMapScene';
import { useMapTexts } from './scene/useMapTexts';

const ALL_PATHS = { dog: true, handler: true, judge: true };

export type MapContentProps = {
  course: Course;
  /** The number set shown: by default the active one, and none if null. */
  setNo?: number | null;
  visiblePaths?: Record<PathKind, boolean>;
  showLegLengths?: boolean;
  showCoordinates?: boolean;
  variant?: MapVariant;
  /** Scales text, line widths and margins. Obstacles are always to scale. */
  symbolScale?: number;
  highlightedObstacleIds?: readonly string[];
  highlightedNumber?: number | null;
  fadedObstacleIds?: readonly string[];
  rulerOrigin?: MeasuringOrigin;
  /** Returns SVG elements to draw above the map. */
  renderOverlay?: (projection: Projection) => ReactNode;
};

type Props = MapContentProps & { projection: Projection };

/** A read-only map without its rulers. */
export default function MapContent({
  course,
  setNo,
  visiblePaths = ALL_PATHS,
  showLegLengths = false,
  showCoordinates = false,
  variant,
  symbolScale = 1,
  highlightedObstacleIds,
  highlightedNumber,
  fadedObstacleIds,
  rulerOrigin = DEFAULT_MEASURING_ORIGIN,
  renderOverlay,
  projection,
}: Props): ReactElement {
  const { width, length, units, obstacles } = course;
  const texts = useMapTexts(course, rulerOrigin);
  const scene = buildMapScene(course, {
    setNo: setNo === undefined ? course.activeSet : setNo,
    visiblePaths,
    measuredLegs: showLegLengths ? 'all' : [],
    showCoordinates,
    projection,
    symbolScale,
    texts,
  });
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
