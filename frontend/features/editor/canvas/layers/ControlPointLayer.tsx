import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import {
  formatCircle,
  getPathTransform,
  getPathUnitsPerPoint,
} from '@/components/course-map/svgPathData';
import { COLORS, MAP_COLORS } from '@/constants/theme';
import type { Projection } from '@/domain/camera/projection';
import { clamp } from '@/domain/geometry/clamp';
import { getDogPathControlPoints } from '@/domain/path/manualDogPath';

import { useEditorStore } from '../../store/useEditorStore';

/** In points. */
const SELECTED_RADIUS = 8;

type Props = { projection: Projection };

export default function ControlPointLayer({ projection }: Props): ReactElement {
  const course = useEditorStore((state) => state.previewCourse ?? state.course);
  const selectedIndex = useEditorStore((state) => state.selectedControlPointIndex);
  const points = getDogPathControlPoints(course, course.activeSet);
  const selectedPoint = selectedIndex === null ? undefined : points[selectedIndex];
  const { scale } = projection;
  const radius = clamp(scale * 0.22, 3.25, 6) / scale;

  return (
    <G
      transform={getPathTransform(projection)}
      strokeWidth={1.75 * getPathUnitsPerPoint(projection)}
    >
      <Path
        d={points.map((point) => formatCircle(point, radius)).join('')}
        fill={MAP_COLORS.neutralFill}
        stroke={MAP_COLORS.dogPath}
      />
      {selectedPoint && (
        <Path
          d={formatCircle(selectedPoint, SELECTED_RADIUS / scale)}
          fill={COLORS.selection}
          stroke={MAP_COLORS.neutralFill}
        />
      )}
    </G>
  );
}
