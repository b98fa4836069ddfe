import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import MapSvg from '@/components/course-map/MapSvg';
import PressableSurface from '@/components/PressableSurface';
import { COLORS, SIZES } from '@/constants/theme';

const CENTER = SIZES.touchTarget / 2;
/** Smaller than the touch target, because the button is always over a corner of the map. */
const RADIUS = 18;
/** A tilted rectangle between two arrows. Ionicons has no symbol for turning a view. */
const GLYPH =
  'M-2.2 -8L8 2.2L2.2 8L-8 -2.2Z' +
  'M11.3 -2A11.5 11.5 0 0 0 3 -11L6.8 -12M3 -11L4.8 -7.6' +
  'M-11.3 2A11.5 11.5 0 0 0 -3 11L-6.8 12M-3 11L-4.8 7.6';

type Props = { onPress: () => void };

export default function RotateViewButton({ onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PressableSurface aria-label={t('map.turnView')} onPress={onPress}>
      <MapSvg width={SIZES.touchTarget} height={SIZES.touchTarget}>
        <G transform={[1, 0, 0, 1, CENTER, CENTER]}>
          <Circle
            r={RADIUS}
            fill={COLORS.card}
            stroke={COLORS.border}
            strokeWidth={SIZES.borderWidth}
          />
          <Path
            d={GLYPH}
            fill="none"
            stroke={COLORS.text}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      </MapSvg>
    </PressableSurface>
  );
}
