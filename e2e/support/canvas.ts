import type { Page } from '@playwright/test';

import { convertToPathUnits } from '@/components/course-map/svgPathData';
import type { Point } from '@/domain/course/types';
import { interpolatePoints } from '@/domain/geometry/vector';

/** A position in the browser's viewport, in CSS pixels. */
type PagePosition = { x: number; y: number };

const STEPS_PER_SEGMENT = 6;

function listStepFractions(stepCount: number): number[] {
  return Array.from({ length: stepCount + 1 }, (_, index) => index / stepCount);
}

/** Returns where the visible map shows a ring coordinate, at any zoom and view rotation. */
export function locatePoint(page: Page, point: Point): Promise<PagePosition> {
  const pathPoint = { x: convertToPathUnits(point.x), y: convertToPathUnits(point.y) };
  return page
    .getByTestId('map-ring')
    .filter({ visible: true })
    .evaluate((ring: SVGGraphicsElement, ringPoint) => {
      const { x, y } = DOMPoint.fromPoint(ringPoint).matrixTransform(
        ring.getScreenCTM() ?? undefined,
      );
      return { x, y };
    }, pathPoint);
}

export async function locateHandle(
  page: Page,
  type: 'move' | 'rotate' | 'bend' | 'length',
): Promise<PagePosition> {
  const box = await page.getByTestId(`${type}-handle`).boundingBox();
  if (!box) throw new Error(`The ${type} handle is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends real touch input. Each element of `frames` holds the positions of all fingers. */
export async function sendTouches(page: Page, frames: PagePosition[][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  let fingerCount = 0;
  for (const positions of frames) {
    await session.send('Input.dispatchTouchEvent', {
      type: positions.length > fingerCount ? 'touchStart' : 'touchMove',
      touchPoints: positions.map((position, id) => ({ ...position, id })),
    });
    fingerCount = positions.length;
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Taps the visible map at a ring coordinate. */
export async function tapCanvas(page: Page, point: Point): Promise<void> {
  await sendTouches(page, [[await locatePoint(page, point)]]);
}

/** Drags one finger through viewport positions. */
function dragFinger(page: Page, ...positions: PagePosition[]): Promise<void> {
  const frames = positions
    .slice(1)
    .flatMap((end, index) =>
      listStepFractions(STEPS_PER_SEGMENT).map((fraction) => [
        interpolatePoints(positions[index], end, fraction),
      ]),
    );
  return sendTouches(page, frames);
}

/** Drags one finger through ring coordinates. */
export async function dragCanvas(page: Page, ...points: Point[]): Promise<void> {
  await dragFinger(page, ...(await Promise.all(points.map((point) => locatePoint(page, point)))));
}

/** Draws a lasso around the rectangle between two corners. `from` must be clear of obstacles. */
export function lassoCanvas(page: Page, from: Point, to: Point): Promise<void> {
  return dragCanvas(page, from, { x: to.x, y: from.y }, to, { x: from.x, y: to.y });
}

/** Spreads two fingers by `zoomFactor` around a ring coordinate. */
export async function pinchCanvas(page: Page, point: Point, zoomFactor: number): Promise<void> {
  const { x, y } = await locatePoint(page, point);
  const frames = listStepFractions(STEPS_PER_SEGMENT).map((fraction) => {
    const spread = 40 * (1 + (zoomFactor - 1) * fraction);
    return [
      { x: x - spread, y },
      { x: x + spread, y },
    ];
  });
  await sendTouches(page, frames);
}
