import type { Obstacle } from '@/domain/course/types';
import { createPose } from '@/domain/geometry/vector';
import {
  createLegRequest,
  createNoteRequest,
  createNumberRequest,
} from '@/domain/labels/labelRequests';
import type { LabelRequest, LabelShape } from '@/domain/labels/types';
import { getCenterLinePose, getObstacleLength } from '@/domain/obstacles/centerLine';
import type { Leg, Passage } from '@/domain/path/types';

import { measureLabel } from './labelMetrics';
import type { LabelType, MapLabel, SceneItems, SceneOptions } from './types';

type MapLabelRequest = LabelRequest & Omit<MapLabel, 'center'>;

/** An obstacle of at least this many metres shows the coordinates of both ends. */
const MIN_TWO_POINT_LENGTH = 2.5;

function getLabelShape(type: LabelType, text: string, options: SceneOptions): LabelShape {
  const { scale, isRotated } = options.projection;
  const { width, height } = measureLabel(type, text, options.symbolScale);
  const halfLength = (width - height) / 2 / scale;
  return {
    radius: height / 2 / scale,
    halfAxis: isRotated ? { x: 0, y: halfLength } : { x: halfLength, y: 0 },
  };
}

function requestNumber(passage: Passage, options: SceneOptions): MapLabelRequest {
  const text = String(passage.number);
  const request = createNumberRequest(passage, getLabelShape('number', text, options));
  return { ...request, key: `number-${text}`, type: 'number', text, item: passage };
}

function requestLegLength(leg: Leg, options: SceneOptions): MapLabelRequest {
  const text = options.texts.formatLength(leg.length);
  const request = createLegRequest(leg, getLabelShape('legLength', text, options));
  return {
    ...request,
    key: `leg-${leg.fromNumber}`,
    type: 'legLength',
    text,
    item: leg,
    avoidedCircles: options.coveredCircles,
  };
}

function requestCaption(obstacle: Obstacle, options: SceneOptions): MapLabelRequest[] {
  const text = options.texts.captions[obstacle.kind];
  if (!text) return [];
  const shape = getLabelShape('caption', text, options);
  const request = createNoteRequest(getCenterLinePose(obstacle, 0.5), shape);
  return [{ ...request, key: `caption-${obstacle.id}`, type: 'caption', text, item: obstacle }];
}

function requestCoordinates(obstacle: Obstacle, options: SceneOptions): MapLabelRequest[] {
  const fractions = getObstacleLength(obstacle) >= MIN_TWO_POINT_LENGTH ? [0, 1] : [0.5];
  return fractions.map((fraction) => {
    const pose = getCenterLinePose(obstacle, fraction);
    const text = options.texts.formatCoordinates(pose);
    const anchor = createPose(pose, pose.heading + (fraction === 0 ? 0 : 180));
    const request = createNoteRequest(anchor, getLabelShape('coordinates', text, options));
    const key = `coordinates-${obstacle.id}-${fraction}`;
    return { ...request, key, type: 'coordinates', text, item: obstacle };
  });
}

/** Returns the labels of `items`, the most important first. */
export function listLabelRequests(items: SceneItems, options: SceneOptions): MapLabelRequest[] {
  const { measuredLegs, showCoordinates } = options;
  const legs = items.legs.filter(
    (leg) => measuredLegs === 'all' || measuredLegs.includes(leg.fromNumber),
  );
  return [
    ...items.passages.map((passage) => requestNumber(passage, options)),
    ...items.obstacles.flatMap((obstacle) => requestCaption(obstacle, options)),
    ...legs.map((leg) => requestLegLength(leg, options)),
    ...(showCoordinates
      ? items.obstacles.flatMap((obstacle) => requestCoordinates(obstacle, options))
      : []),
  ];
}
