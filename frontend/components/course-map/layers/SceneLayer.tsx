import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { projectPoint } from '@/domain/camera/projection';
import { STROKE_KINDS } from '@/domain/course/pathKinds';
import { getPoseAtDistance } from '@/domain/geometry/polyline';
import type { Pose } from '@/domain/geometry/vector';

import type { MapLabel, MapScene } from '../scene/types';
import { IDENTITY_MATRIX, type Matrix } from '../svgPathData';
import LabelBadge from './LabelBadge';
import ObstacleLayer from './ObstacleLayer';
import PathLayer from './PathLayer';

type Props = {
  scene: MapScene;
  highlightedNumber?: number | null;
  obstacleTransform?: Matrix;
};

/** An arrow is in the middle of its leg, or near its start where the length is shown. */
function listDogArrows({ legs, labels, options }: MapScene): Pose[] {
  if (!options.visiblePaths.dog) return [];
  return legs
    .filter((leg) => leg.length > 0)
    .map((leg) => {
      const fraction = labels.some(({ item }) => item === leg) ? 0.18 : 0.5;
      return getPoseAtDistance(leg.points, leg.length * fraction);
    });
}

/** The paths, obstacles and labels of `scene`. */
export default function SceneLayer({
  scene,
  highlightedNumber,
  obstacleTransform = IDENTITY_MATRIX,
}: Props): ReactElement {
  const { projection, symbolScale } = scene.options;
  const layerProps = { projection, symbolScale };
  const isHighlighted = ({ type, text }: MapLabel): boolean =>
    type === 'number' && text === String(highlightedNumber);
  // Where labels overlap for lack of room, the highlighted one and then the numbers are on top.
  const labels = scene.labels
    .filter((label) => !isHighlighted(label))
    .sort((first, second) => Number(first.type === 'number') - Number(second.type === 'number'))
    .concat(scene.labels.filter(isHighlighted));

  return (
    <>
      {STROKE_KINDS.map((kind) => {
        const lines = scene.strokes.filter((path) => path.kind === kind).map((path) => path.points);
        const arrows = lines.map((points) => getPoseAtDistance(points, Infinity));
        return (
          <PathLayer
            key={kind}
            testID={`${kind}-path`}
            kind={kind}
            lines={lines}
            arrows={arrows}
            {...layerProps}
          />
        );
      })}
      <PathLayer
        testID="dog-path"
        kind="dog"
        lines={scene.dogLines}
        arrows={listDogArrows(scene)}
        {...layerProps}
      />
      <G transform={obstacleTransform}>
        <ObstacleLayer obstacles={scene.obstacles} {...layerProps} />
      </G>
      {labels.map((label) => (
        <LabelBadge
          key={label.key}
          type={label.type}
          text={label.text}
          symbolScale={symbolScale}
          isHighlighted={isHighlighted(label)}
          {...projectPoint(projection, label.center)}
        />
      ))}
    </>
  );
}
