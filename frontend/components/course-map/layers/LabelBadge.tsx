import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { COLORS, MAP_COLORS } from '@/constants/theme';
import type { ScreenPoint } from '@/domain/camera/projection';

import { measureLabel } from '../scene/labelMetrics';
import type { LabelType } from '../scene/types';
import MapText from './MapText';

const LABEL_STYLES: Record<LabelType, { textColor: string; stroke: string; fillOpacity: number }> =
  {
    number: { textColor: COLORS.textStrong, stroke: MAP_COLORS.outline, fillOpacity: 1 },
    legLength: { textColor: COLORS.text, stroke: COLORS.borderStrong, fillOpacity: 1 },
    caption: { textColor: COLORS.textStrong, stroke: 'none', fillOpacity: 0 },
    coordinates: { textColor: COLORS.selection, stroke: 'none', fillOpacity: 0.85 },
  };

type Props = ScreenPoint & {
  type: LabelType;
  text: string;
  symbolScale: number;
  isHighlighted: boolean;
};

export default function LabelBadge({
  screenX,
  screenY,
  type,
  text,
  symbolScale,
  isHighlighted,
}: Props): ReactElement {
  const { width, height, fontSize } = measureLabel(type, text, symbolScale);
  const { textColor, stroke, fillOpacity } = LABEL_STYLES[type];

  // With the position on the group, a moving label renders one element instead of its text.
  return (
    <G transform={[1, 0, 0, 1, screenX, screenY]}>
      <Rect
        x={-width / 2}
        y={-height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={isHighlighted ? COLORS.primary : MAP_COLORS.neutralFill}
        fillOpacity={fillOpacity}
        stroke={stroke}
        strokeWidth={(isHighlighted ? 2 : 1.2) * symbolScale}
      />
      <MapText
        testID={`map-${type}`}
        screenX={0}
        screenY={0}
        text={text}
        fontSize={fontSize}
        color={textColor}
      />
    </G>
  );
}
