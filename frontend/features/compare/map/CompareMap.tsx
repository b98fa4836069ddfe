import type { ReactElement } from 'react';

import ObstacleLayer from '@/components/course-map/layers/ObstacleLayer';
import MeasuringMap from '@/components/measuring/MeasuringMap';
import type { Projection } from '@/domain/camera/projection';
import { getLatestObstacle } from '@/domain/compare/obstaclePairing';
import { areRingSizesEqual, getEnclosingRingSize } from '@/domain/compare/ringSizes';
import type { WorkArea } from '@/domain/compare/splitStepsByArea';
import type { Course, Point } from '@/domain/course/types';
import { findObstaclesNearPoint } from '@/domain/obstacles/findObstaclesNearPoint';

import ChangeMarker, { MARKER_RADIUS } from './ChangeMarker';
import type { Marker } from './changeMarkers';
import SourceRingOutline from './SourceRingOutline';
import WorkAreaOutline from './WorkAreaOutline';

type Props = {
  sourceCourse: Course;
  targetCourse: Course;
  markers: Marker[];
  workAreas: WorkArea[];
  selectedKey: string | null;
  onSelect: (key: string | null) => void;
};

/** The target course over the old positions. Obstacles that need no attention are faded. */
export default function CompareMap({
  sourceCourse,
  targetCourse,
  markers,
  workAreas,
  selectedKey,
  onSelect,
}: Props): ReactElement {
  const selectedMarker = markers.find(({ key }) => key === selectedKey);
  const markersInDrawingOrder = selectedMarker
    ? [...markers.filter((marker) => marker !== selectedMarker), selectedMarker]
    : markers;
  const pendingPairings = markers
    .filter(({ symbol }) => symbol !== 'done')
    .map(({ pairing }) => pairing);
  const pendingTargets = new Set(pendingPairings.map(({ target }) => target));
  const movedSources = pendingPairings.flatMap(({ source, target }) =>
    source && target ? [source] : [],
  );
  const removedSources = pendingPairings.flatMap(({ source, target }) =>
    source && !target ? [source] : [],
  );
  const fadedTargets =
    pendingPairings.length > 0
      ? targetCourse.obstacles.filter((target) => !pendingTargets.has(target))
      : [];

  function selectMarkerNear(point: Point, touchRadius: number): void {
    const obstacles = markers
      .flatMap(({ pairing }) => [pairing.target, pairing.source])
      .filter((obstacle) => obstacle !== null);
    const [nearest] = findObstaclesNearPoint(
      obstacles,
      point,
      Math.max(touchRadius, MARKER_RADIUS),
    );
    const marker = markers.find(
      ({ pairing }) => pairing.target === nearest || pairing.source === nearest,
    );
    onSelect(marker?.key ?? null);
  }

  function renderOverlay(projection: Projection): ReactElement {
    return (
      <>
        {!areRingSizesEqual(sourceCourse, targetCourse) && (
          <SourceRingOutline ringSize={sourceCourse} projection={projection} />
        )}
        {workAreas.length > 1 &&
          workAreas.map((workArea, index) => (
            <WorkAreaOutline
              key={index}
              personNumber={index + 1}
              workArea={workArea}
              projection={projection}
            />
          ))}
        <ObstacleLayer obstacles={movedSources} projection={projection} isFaded />
        <ObstacleLayer obstacles={removedSources} projection={projection} />
        {markersInDrawingOrder.map(({ key, symbol, pairing }) => (
          <ChangeMarker
            key={key}
            symbol={symbol}
            pairing={pairing}
            projection={projection}
            isSelected={key === selectedKey}
            isDimmed={selectedMarker !== undefined && key !== selectedKey}
          />
        ))}
      </>
    );
  }

  return (
    <MeasuringMap
      course={targetCourse}
      fitSize={getEnclosingRingSize(sourceCourse, targetCourse)}
      setNo={null}
      fadedObstacleIds={fadedTargets.map(({ id }) => id)}
      revealedPoint={selectedMarker && getLatestObstacle(selectedMarker.pairing)}
      onPressPoint={selectMarkerNear}
      renderOverlay={renderOverlay}
    />
  );
}
