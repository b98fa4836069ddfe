import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import MapText from '@/components/course-map/layers/MapText';
import { COLORS } from '@/constants/theme';
import { projectPoint, type Projection } from '@/domain/camera/projection';
import type { Bounds } from '@/domain/geometry/bounds';

const LABEL_SIZE = 20;

type Props = { personNumber: number; bounds: Bounds; projection: Projection };

export default function WorkAreaOutline({ personNumber, bounds, projection }: Props): ReactElement {
  const { screenX: left, screenY: top } = projectPoint(projection, {
    x: bounds.minX,
    y: bounds.maxY,
  });
  return (
    <>
      <Rect
        testID="work-area"
        x={left}
        y={top}
        width={(bounds.maxX - bounds.minX) * projection.scale}
        height={(bounds.maxY - bounds.minY) * projection.scale}
        fill="none"
        stroke={COLORS.text}
        strokeWidth={2}
      />
      <Rect x={left} y={top} width={LABEL_SIZE} height={LABEL_SIZE} rx={3} fill={COLORS.text} />
      <MapText
        screenX={left + LABEL_SIZE / 2}
        screenY={top + LABEL_SIZE / 2}
        text={String(personNumber)}
        fontSize={14}
        color={COLORS.textInverse}
      />
    </>
  );
}
