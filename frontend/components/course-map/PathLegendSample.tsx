import type { ReactElement } from 'react';

import type { PathKind } from '@/domain/course/types';

import PathLayer from './layers/PathLayer';
import MapSvg from './MapSvg';

const WIDTH = 34;
const HEIGHT = 12;
const START = { x: 2, y: 0 };
const END = { x: WIDTH - 6, y: 0, heading: 0 };

type Props = { kind: PathKind; symbolScale?: number };

/** A short line in the style in which a map draws paths of `kind`. */
export default function PathLegendSample({ kind, symbolScale = 1 }: Props): ReactElement {
  const height = HEIGHT * symbolScale;
  const projection = {
    scale: symbolScale,
    origin: { screenX: 0, screenY: height / 2 },
    isRotated: false,
  };
  return (
    <MapSvg width={WIDTH * symbolScale} height={height}>
      <PathLayer
        kind={kind}
        lines={[[START, END]]}
        arrows={[END]}
        projection={projection}
        symbolScale={symbolScale}
      />
    </MapSvg>
  );
}
