import { useEffect, useEffectEvent } from 'react';

import { SIZES } from '@/constants/theme';
import { projectPoint } from '@/domain/camera/projection';
import type { Point } from '@/domain/course/types';

import { moveCamera } from './cameraMath';
import type { MapCamera } from './useMapCamera';

/** Centres a zoomed or panned map on `point` when it changes to a position out of view. */
export function useRevealedPoint(camera: MapCamera, point: Point | undefined): void {
  const revealPoint = useEffectEvent((target: Point) => {
    const { projection, committedCamera, viewSize, isFitted, setCamera } = camera;
    const from = projectPoint(projection, target);
    const to = { screenX: viewSize.width / 2, screenY: viewSize.height / 2 };
    const isInView =
      Math.abs(from.screenX - to.screenX) < to.screenX - SIZES.touchTarget &&
      Math.abs(from.screenY - to.screenY) < to.screenY - SIZES.touchTarget;
    if (!isFitted && !isInView)
      setCamera(moveCamera(committedCamera, { from, to, zoomFactor: 1 }, viewSize));
  });

  const { x, y } = point ?? {};
  useEffect(() => {
    if (x !== undefined && y !== undefined) revealPoint({ x, y });
  }, [x, y]);
}
