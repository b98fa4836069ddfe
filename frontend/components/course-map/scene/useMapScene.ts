import { DEFAULT_MEASURING_ORIGIN, type MeasuringOrigin } from '@/domain/build/measuringOrigin';
import type { Projection } from '@/domain/camera/projection';
import { ALL_PATHS_VISIBLE, type PathVisibility } from '@/domain/course/pathKinds';
import type { Course } from '@/domain/course/types';

import { buildMapScene } from './buildMapScene';
import type { MapScene, SceneOptions } from './types';
import { useMapTexts } from './useMapTexts';

const NO_LEGS: number[] = [];

export type MapSceneProps = {
  course: Course;
  /** The number set shown: by default the active one, and none if null. */
  setNo?: number | null;
  visiblePaths?: PathVisibility;
  showLegLengths?: boolean;
  /** The legs from these numbers show their length even without `showLegLengths`. */
  measuredLegs?: number[];
  coveredCircles?: SceneOptions['coveredCircles'];
  showCoordinates?: boolean;
  /** Scales text, line widths and margins. Obstacles are always to scale. */
  symbolScale?: number;
  rulerOrigin?: MeasuringOrigin;
};

export function useMapScene(
  {
    course,
    setNo,
    visiblePaths = ALL_PATHS_VISIBLE,
    showLegLengths = false,
    measuredLegs = NO_LEGS,
    coveredCircles,
    showCoordinates = false,
    symbolScale = 1,
    rulerOrigin = DEFAULT_MEASURING_ORIGIN,
  }: MapSceneProps,
  projection: Projection,
): MapScene {
  const texts = useMapTexts(course, rulerOrigin);
  return buildMapScene(course, {
    setNo: setNo === undefined ? course.activeSet : setNo,
    visiblePaths,
    measuredLegs: showLegLengths ? 'all' : measuredLegs,
    coveredCircles,
    showCoordinates,
    projection,
    symbolScale,
    texts,
  });
}
