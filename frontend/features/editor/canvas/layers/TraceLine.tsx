import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import PathLayer from '@/components/course-map/layers/PathLayer';
import {
  formatPolygon,
  formatPolyline,
  getPathTransform,
  getPathUnitsPerPoint,
} from '@/components/course-map/svgPathData';
import { COLORS, SIZES } from '@/constants/theme';
import type { Projection } from '@/domain/camera/projection';

import type { Trace } from '../gestures/types';

type Props = { trace: Trace; projection: Projection };

export default function TraceLine({ trace: { type, points }, projection }: Props): ReactElement {
  const transform = getPathTransform(projection);
  const pointSize = getPathUnitsPerPoint(projection);

  if (type === 'lasso') {
    return (
      <Path
        transform={transform}
        d={formatPolygon(points)}
        fill={COLORS.selection}
        fillOpacity={0.1}
        stroke={COLORS.selection}
        strokeWidth={1.5 * pointSize}
        strokeDasharray={[5 * pointSize, 4 * pointSize]}
        strokeLinejoin="round"
      />
    );
  }
  if (type === 'erase') {
    return (
      <Path
        transform={transform}
        d={formatPolyline(points)}
        fill="none"
        stroke={COLORS.danger}
        strokeOpacity={0.15}
        strokeWidth={SIZES.touchTarget * pointSize}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  }
  return <PathLayer kind={type} lines={[points]} projection={projection} />;
}
