import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import { memoizeByFirstArgument } from '@/domain/cache/memoizeByFirstArgument';
import type { Projection } from '@/domain/camera/projection';
import { COURSE_LIMITS } from '@/domain/course/limits';
import type { Obstacle, Point } from '@/domain/course/types';
import { movePoint, type Pose } from '@/domain/geometry/vector';
import { getCenterLine } from '@/domain/obstacles/centerLine';
import { OBSTACLE_SPECS } from '@/domain/obstacles/obstacleSpecs';

import { formatPolygon, getPathTransform, getPathUnitsPerPoint } from '../svgPathData';

/** `margin` is in points. A warning is dashed so that it does not rely on colour. */
const OUTLINE_STYLES = {
  selection: { color: COLORS.selection, margin: 7, dashes: undefined },
  finding: { color: COLORS.danger, margin: 9, dashes: undefined },
  warning: { color: COLORS.danger, margin: 4, dashes: [4, 3] },
};

const CORNER_ANGLES = [0, 22.5, 45, 67.5, 90];

type Props = {
  type: keyof typeof OUTLINE_STYLES;
  obstacles: Obstacle[];
  projection: Projection;
  symbolScale?: number;
};

/** Traces the right side of `centerLine` and both rounded corners at its end. */
function traceHalfOutline(centerLine: Pose[], halfWidth: number, margin: number): Point[] {
  const end = centerLine[centerLine.length - 1];
  const rightCorner = movePoint(end, end.heading - 90, halfWidth);
  const leftCorner = movePoint(end, end.heading + 90, halfWidth);
  return [
    ...centerLine
      .slice(1, -1)
      .map((pose) => movePoint(pose, pose.heading - 90, halfWidth + margin)),
    ...CORNER_ANGLES.map((angle) => movePoint(rightCorner, end.heading - 90 + angle, margin)),
    ...CORNER_ANGLES.map((angle) => movePoint(leftCorner, end.heading + angle, margin)),
  ];
}

const formatOutline = memoizeByFirstArgument(
  2 * COURSE_LIMITS.obstacleCount,
  (obstacle: Obstacle, margin: number): string => {
    const halfWidth = OBSTACLE_SPECS[obstacle.kind].across / 2;
    const centerLine = getCenterLine(obstacle);
    const reversedLine = centerLine
      .map((pose) => ({ ...pose, heading: pose.heading + 180 }))
      .reverse();
    return formatPolygon([
      ...traceHalfOutline(centerLine, halfWidth, margin),
      ...traceHalfOutline(reversedLine, halfWidth, margin),
    ]);
  },
);

/** A tinted, rounded outline around each of `obstacles`. */
export default function OutlineLayer({
  type,
  obstacles,
  projection,
  symbolScale = 1,
}: Props): ReactElement | null {
  if (obstacles.length === 0) return null;
  const { color, margin, dashes } = OUTLINE_STYLES[type];
  const pointSize = getPathUnitsPerPoint(projection) * symbolScale;
  const marginInMetres = (margin * symbolScale) / projection.scale;

  return (
    <Path
      testID={`${type}-outline`}
      transform={getPathTransform(projection)}
      d={obstacles.map((obstacle) => formatOutline(obstacle, marginInMetres)).join('')}
      fill={color}
      fillOpacity={0.13}
      stroke={color}
      strokeWidth={1.75 * pointSize}
      strokeDasharray={dashes?.map((length) => length * pointSize)}
    />
  );
}
