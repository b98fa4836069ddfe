import fc from 'fast-check';

import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import type { Point } from '@/domain/course/types';

import { getLatestObstacle } from './obstaclePairing';
import type { ChangeoverStep } from './planChangeover';
import { splitStepsByArea, type WorkArea } from './splitStepsByArea';

const RING_SIZE = { width: 40, length: 24 };

function createSteps(points: Partial<Point>[]): ChangeoverStep[] {
  const { obstacles } = createNumberedCourse(points);
  return obstacles.map((target) => ({ action: 'bringIn', source: null, target }));
}

function assertForAllSplits(
  assertSplit: (areas: WorkArea[], steps: ChangeoverStep[]) => void,
): void {
  const layout = fc.array(fc.record({ x: fc.nat(40), y: fc.nat(24) }), {
    maxLength: 40,
    size: 'max',
  });
  const property = fc.property(layout, fc.integer({ min: 1, max: 6 }), (points, personCount) => {
    const steps = createSteps(points);
    assertSplit(splitStepsByArea(steps, RING_SIZE, personCount), steps);
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
}

test('two people each take one end of the ring, in the order of the plan', () => {
  const steps = createSteps([{ x: 30 }, { x: 10 }, { x: 20 }, { x: 5 }]);

  expect(splitStepsByArea(steps, RING_SIZE, 2)).toEqual([
    { bounds: { minX: 0, minY: 0, maxX: 15, maxY: 24 }, steps: [steps[1], steps[3]] },
    { bounds: { minX: 15, minY: 0, maxX: 40, maxY: 24 }, steps: [steps[0], steps[2]] },
  ]);
});

test('steps along a short side are split across that side', () => {
  const steps = createSteps([
    { x: 2, y: 2 },
    { x: 2, y: 22 },
    { x: 3, y: 6 },
    { x: 3, y: 18 },
  ]);

  expect(splitStepsByArea(steps, RING_SIZE, 2).map(({ bounds }) => bounds)).toEqual([
    { minX: 0, minY: 0, maxX: 40, maxY: 12 },
    { minX: 0, minY: 12, maxX: 40, maxY: 24 },
  ]);
});

test('two steps for six people give two areas', () => {
  expect(splitStepsByArea(createSteps([{ x: 5 }, { x: 30 }]), RING_SIZE, 6)).toHaveLength(2);
});

test('every step is assigned exactly once', () => {
  assertForAllSplits((areas, steps) => {
    const assignedSteps = areas.flatMap((area) => area.steps);
    expect(assignedSteps).toHaveLength(steps.length);
    expect(new Set(assignedSteps).size).toBe(steps.length);
  });
});

test('step counts differ by at most one', () => {
  assertForAllSplits((areas) => {
    const stepCounts = areas.map((area) => area.steps.length);
    expect(Math.max(...stepCounts) - Math.min(...stepCounts)).toBeLessThanOrEqual(1);
  });
});

test('every step lies within the bounds of its area', () => {
  assertForAllSplits((areas) => {
    const outliers = areas.flatMap(({ bounds, steps }) =>
      steps
        .map(getLatestObstacle)
        .filter(
          ({ x, y }) => x < bounds.minX || x > bounds.maxX || y < bounds.minY || y > bounds.maxY,
        ),
    );
    expect(outliers).toEqual([]);
  });
});
