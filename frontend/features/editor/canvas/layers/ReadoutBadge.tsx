import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import MapText from '@/components/course-map/layers/MapText';
import type { MapTexts } from '@/components/course-map/scene/types';
import { COLORS } from '@/constants/theme';
import type { ScreenPoint } from '@/domain/camera/projection';
import type { Units } from '@/domain/course/types';
import { clamp } from '@/domain/geometry/clamp';

import { useEditorStore } from '../../store/useEditorStore';
import type { Readout } from '../gestures/types';

const HEIGHT = 24;
const FONT_SIZE = 13;
const CHARACTER_WIDTH = 6.5;
/** Points between the finger and the badge, so that the hand does not cover it. */
const POINTER_OFFSET = 84;

type Props = { readout: Readout; pointer: ScreenPoint; viewWidth: number; texts: MapTexts };

function formatReadout(readout: Readout, texts: MapTexts, units: Units): string {
  switch (readout.type) {
    case 'position':
      return `${texts.formatCoordinates(readout.position)} ${units}`;
    case 'length':
      return `${texts.formatLength(readout.metres)} ${units}`;
    case 'angle':
      return `${Math.round(readout.degrees)}°`;
  }
}

/** Shows the value that a drag is changing above the finger, or below it at the top of the view. */
export default function ReadoutBadge({ readout, pointer, viewWidth, texts }: Props): ReactElement {
  const units = useEditorStore((state) => state.course.units);
  const text = formatReadout(readout, texts, units);
  const width = text.length * CHARACTER_WIDTH + HEIGHT;
  const centerX = clamp(pointer.screenX, width / 2, viewWidth - width / 2);
  const hasRoomAbove = pointer.screenY > POINTER_OFFSET + HEIGHT / 2;
  const centerY = pointer.screenY + (hasRoomAbove ? -POINTER_OFFSET : POINTER_OFFSET);

  return (
    <G transform={[1, 0, 0, 1, centerX, centerY]}>
      <Rect
        x={-width / 2}
        y={-HEIGHT / 2}
        width={width}
        height={HEIGHT}
        rx={HEIGHT / 2}
        fill={COLORS.textStrong}
        fillOpacity={0.88}
      />
      <MapText
        screenX={0}
        screenY={0}
        text={text}
        fontSize={FONT_SIZE}
        color={COLORS.textInverse}
      />
    </G>
  );
}
