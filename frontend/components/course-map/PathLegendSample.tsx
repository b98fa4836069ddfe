import type { ReactElement } from 'react';

import type { PathKind } from '@/domain/course/types';

import PathLayer from './layers/PathLayer';
import MapSvg from './MapSvg';

const WIDTH = 34;
const HEIGHT = 12;
const PROJECTION = { scale: 1, origin: { screenX: 0, screenY: HEIGHT / 2 }, isRotated: false };
const START = { x: 2, y: 0 };
const END = { x: WIDTH - 6, y: 0, heading: 0 };

type Props = { kind: PathKind };

/** A short line in the style in which a map draws paths of `kind`. */
export default function PathLegendSample({ kind }: Props): ReactElement {
  return (
    <MapSvg width={WIDTH} height={HEIGHT}>
      <PathLayer kind={kind} lines={[[START, END]]} arrows={[END]} projection={PROJECTION} />
    </MapSvg>
  );
}
