import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import { projectRing, type Projection } from '@/domain/camera/projection';
import type { RingSize } from '@/domain/course/types';

type Props = { ringSize: RingSize; projection: Projection };

export default function SourceRingOutline({ ringSize, projection }: Props): ReactElement {
  const { left, top, right, bottom } = projectRing(projection, ringSize);
  return (
    <Rect
      x={left}
      y={top}
      width={right - left}
      height={bottom - top}
      fill="none"
      stroke={COLORS.textSecondary}
      strokeWidth={1.5}
      strokeDasharray={[6, 4]}
    />
  );
}
