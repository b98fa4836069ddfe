import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import { projectRing, type Projection } from '@/domain/camera/projection';

import { RULER_METRICS } from '../mapLayout';
import { useRulerTicks, type RulerProps } from '../useRulerTicks';
import MapText from './MapText';

type Props = RulerProps & { projection: Projection; symbolScale?: number };

/** Rulers along the left and bottom edges of a static map's ring. */
export default function RulerLayer({
  projection,
  symbolScale = 1,
  ...rulerProps
}: Props): ReactElement {
  const ringRect = projectRing(projection, rulerProps);
  const ticks = useRulerTicks(rulerProps, projection, RULER_METRICS.minTickSpacing * symbolScale);
  const textProps = {
    fontSize: RULER_METRICS.fontSize * symbolScale,
    color: COLORS.text,
    weight: 'regular' as const,
  };

  return (
    <G>
      {ticks.left.map(({ key, text, gap, screenY }) => (
        <MapText
          key={key}
          screenX={ringRect.left - gap * symbolScale}
          screenY={screenY}
          text={text}
          anchor="end"
          {...textProps}
        />
      ))}
      {ticks.bottom.map(({ key, text, gap, screenX }) => (
        <MapText
          key={key}
          screenX={screenX}
          screenY={ringRect.bottom + gap * symbolScale}
          text={text}
          {...textProps}
        />
      ))}
    </G>
  );
}
