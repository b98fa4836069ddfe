import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { memoizeWeakly } from '@/domain/cache/memoizeWeakly';
import type { Projection } from '@/domain/camera/projection';
import type { PathKind, Point } from '@/domain/course/types';
import { movePoint, type Pose } from '@/domain/geometry/vector';

import { getPathProps } from '../pathStyles';
import {
  formatPolygon,
  formatPolyline,
  getPathTransform,
  getPathUnitsPerPoint,
} from '../svgPathData';

const ARROW_RADIUS = 5;

type Props = {
  kind: PathKind;
  lines: Point[][];
  arrows?: Pose[];
  projection: Projection;
  symbolScale?: number;
  testID?: string;
};

const formatLine = memoizeWeakly((points: Point[]) => ({ pathData: formatPolyline(points) }));

function formatArrow(pose: Pose, radius: number): string {
  return formatPolygon(
    [0, 138, -138].map((angle) => movePoint(pose, pose.heading + angle, radius)),
  );
}

export default function PathLayer({
  kind,
  lines,
  arrows = [],
  projection,
  symbolScale = 1,
  testID,
}: Props): ReactElement | null {
  if (lines.length === 0 && arrows.length === 0) return null;
  const pathProps = getPathProps(kind, getPathUnitsPerPoint(projection) * symbolScale);
  const arrowRadius = (ARROW_RADIUS * symbolScale) / projection.scale;

  return (
    <G transform={getPathTransform(projection)}>
      <Path
        testID={testID}
        d={lines.map((line) => formatLine(line).pathData).join('')}
        {...pathProps}
      />
      {arrows.length > 0 && (
        <Path
          d={arrows.map((pose) => formatArrow(pose, arrowRadius)).join('')}
          fill={pathProps.stroke}
        />
      )}
    </G>
  );
}
