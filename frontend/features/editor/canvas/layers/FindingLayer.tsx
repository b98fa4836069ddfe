import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import OutlineLayer from '@/components/course-map/layers/OutlineLayer';
import type { MapScene } from '@/components/course-map/scene/types';
import {
  formatPolyline,
  getPathTransform,
  getPathUnitsPerPoint,
} from '@/components/course-map/svgPathData';
import { COLORS } from '@/constants/theme';

import { useEditorStore } from '../../store/useEditorStore';

const LEG_HIGHLIGHT_WIDTH = 12;

type Props = { scene: MapScene };

/** Marks the obstacles and legs of the highlighted course check finding. */
export default function FindingLayer({ scene }: Props): ReactElement | null {
  const finding = useEditorStore((state) => state.highlightedFinding);
  if (!finding) return null;
  const { projection } = scene.options;
  const obstacles = scene.obstacles.filter(({ id }) => finding.obstacleIds.includes(id));
  const legs = scene.legs.filter(({ fromNumber }) => finding.legFromNumbers.includes(fromNumber));

  return (
    <>
      <Path
        transform={getPathTransform(projection)}
        d={legs.map(({ points }) => formatPolyline(points)).join('')}
        fill="none"
        stroke={COLORS.danger}
        strokeOpacity={0.3}
        strokeWidth={LEG_HIGHLIGHT_WIDTH * getPathUnitsPerPoint(projection)}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <OutlineLayer type="finding" obstacles={obstacles} projection={projection} />
    </>
  );
}
