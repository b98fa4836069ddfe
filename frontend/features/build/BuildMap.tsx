import type { ReactElement } from 'react';

import PathLayer from '@/components/course-map/layers/PathLayer';
import MeasuringMap from '@/components/measuring/MeasuringMap';
import { getObstacleNumbers } from '@/domain/course/getObstacleNumbers';
import type { Course } from '@/domain/course/types';
import { getPoseAtDistance } from '@/domain/geometry/polyline';
import { buildDogPath } from '@/domain/path/buildDogPath';

import type { BuildSelection } from './buildSelection';

type Props = {
  course: Course;
  setNo: number;
  selection: BuildSelection | null;
  fadedObstacleIds: string[];
  onSelect: (selection: BuildSelection) => void;
};

/** Highlights the selected obstacle, and the leg of the dog's path that leads to it. */
export default function BuildMap({
  course,
  setNo,
  selection,
  fadedObstacleIds,
  onSelect,
}: Props): ReactElement {
  const selectedLeg = buildDogPath(course, setNo).legs.find(
    (leg) => leg.fromNumber + 1 === selection?.number && leg.length > 0,
  );

  function selectObstacle(obstacleId: string, pressedNumber?: number): void {
    // Each press on a repeated obstacle selects its next number.
    const numbers = getObstacleNumbers(course, setNo, obstacleId);
    const nextIndex = numbers.findIndex((number) => number === selection?.number) + 1;
    onSelect({ obstacleId, number: pressedNumber ?? numbers[nextIndex] ?? numbers[0] ?? null });
  }

  return (
    <MeasuringMap
      course={course}
      setNo={setNo}
      highlightedObstacleIds={selection ? [selection.obstacleId] : []}
      highlightedNumber={selection?.number}
      fadedObstacleIds={fadedObstacleIds}
      revealedPoint={course.obstacles.find(({ id }) => id === selection?.obstacleId)}
      onPressObstacle={selectObstacle}
      renderOverlay={(projection) =>
        selectedLeg && (
          <PathLayer
            kind="dog"
            lines={[selectedLeg.points]}
            arrows={[getPoseAtDistance(selectedLeg.points, selectedLeg.length / 2)]}
            projection={projection}
          />
        )
      }
    />
  );
}
