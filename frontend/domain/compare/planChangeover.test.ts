import fc from 'fast-check';

import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import type { Obstacle, Point } from '@/domain/course/types';

import { getLatestObstacle } from './obstaclePairing';
import { planChangeover, type ChangeoverPlan } from './planChangeover';
import { summarizeChangeover } from './summarizeChangeover';

const TUNNEL = { kind: 'tunnel', length: 5, curve: 0 } as const;

function planObstacles(sources: Partial<Obstacle>[], targets: Partial<Obstacle>[]): ChangeoverPlan {
  return planChangeover(createNumberedCourse(sources), createNumberedCourse(targets));
}

describe('no work', () => {
  test('two swapped jumps need no step', () => {
    const plan = planObstacles([{ x: 5 }, { x: 25 }], [{ x: 25 }, { x: 5 }]);

    expect(plan).toEqual({ steps: [], totalMoveDistance: 0 });
  });

  test.each([
    ['jump', 180],
    ['dogWalk', 180],
    ['weaves', 180],
    ['tunnel', 180],
    ['table', 90],
    ['barrel', 37],
    ['seesaw', 5],
    ['seesaw', 355],
  ] as const)('a %s turned %d° needs no step', (kind, rotation) => {
    expect(planObstacles([{ kind }], [{ kind, rotation }]).steps).toEqual([]);
  });

  test('a bent tunnel described from its other end needs no step', () => {
    const plan = planObstacles(
      [{ ...TUNNEL, rotation: 30, curve: 90 }],
      [{ ...TUNNEL, rotation: 210, curve: -90 }],
    );

    expect(plan.steps).toEqual([]);
  });

  test('a shift of exactly 0.1 m needs no step', () => {
    expect(planObstacles([{ x: 0.3 }], [{ x: 0.4 }])).toEqual({ steps: [], totalMoveDistance: 0 });
  });

  test('crossed jumps on one spot pair without turning', () => {
    const plan = planObstacles(
      [{ rotation: 0 }, { rotation: 90 }],
      [{ rotation: 90 }, { rotation: 0 }],
    );

    expect(plan.steps).toEqual([]);
  });
});

describe('steps', () => {
  test('a shift of 0.101 m is a move', () => {
    expect(planObstacles([{ x: 10 }], [{ x: 10.101 }]).steps).toMatchObject([{ action: 'move' }]);
  });

  test('a one-way obstacle that faces the other way is turned', () => {
    const plan = planObstacles([{ kind: 'seesaw' }], [{ kind: 'seesaw', rotation: 180 }]);

    expect(plan).toMatchObject({
      steps: [{ action: 'turn', turnAngle: 180 }],
      totalMoveDistance: 0,
    });
  });

  test('a symmetric obstacle takes the shorter turn', () => {
    const plan = planObstacles([{ rotation: 0 }], [{ rotation: 150 }]);

    expect(plan.steps).toMatchObject([{ action: 'turn', turnAngle: -30 }]);
  });

  test('a tunnel with another curve is bent', () => {
    const plan = planObstacles([TUNNEL], [{ ...TUNNEL, curve: 90 }]);

    expect(plan.steps).toMatchObject([{ action: 'bend' }]);
  });

  test('a bent tunnel turned 180° is bent the other way', () => {
    const plan = planObstacles(
      [{ ...TUNNEL, curve: 90 }],
      [{ ...TUNNEL, curve: 90, rotation: 180 }],
    );

    expect(plan.steps).toMatchObject([{ action: 'bend', turnAngle: 0 }]);
  });

  test('a move, a turn and a bend of one tunnel are one step', () => {
    const plan = planObstacles([TUNNEL], [{ ...TUNNEL, x: 13, y: 14, rotation: 45, curve: 90 }]);

    expect(plan.steps).toMatchObject([
      { action: 'move', distance: 5, turnAngle: 45, needsBending: true },
    ]);
  });

  test('tunnels of different lengths are not interchangeable', () => {
    const plan = planObstacles([TUNNEL], [{ ...TUNNEL, length: 3 }]);

    expect(plan).toMatchObject({
      steps: [{ action: 'takeOut' }, { action: 'bringIn' }],
      totalMoveDistance: 0,
    });
  });

  test('heavy equipment comes first', () => {
    const { steps } = planObstacles(
      [{ kind: 'wall' }, { kind: 'jump' }, { kind: 'aFrame' }],
      [{ kind: 'jump', x: 20 }, { kind: 'aFrame', x: 30 }, { kind: 'weaves' }],
    );

    expect(steps.map((step) => `${step.action} ${getLatestObstacle(step).kind}`)).toEqual([
      'move aFrame',
      'bringIn weaves',
      'takeOut wall',
      'move jump',
    ]);
  });
});

describe('optimality', () => {
  type Outcome = { distance: number; moveCount: number };

  /** Tries every pairing that uses all of the shorter list. */
  function listOutcomes(first: Point[], second: Point[]): Outcome[] {
    if (first.length > second.length) return listOutcomes(second, first);
    if (first.length === 0) return [{ distance: 0, moveCount: 0 }];
    return second.flatMap((point, pointIndex) => {
      const distance = Math.hypot(point.x - first[0].x, point.y - first[0].y);
      const remainingPoints = second.filter((_, index) => index !== pointIndex);
      return listOutcomes(first.slice(1), remainingPoints).map((outcome) => ({
        distance: outcome.distance + distance,
        moveCount: outcome.moveCount + Number(distance > 0),
      }));
    });
  }

  function findOptimum(sources: Point[], targets: Point[]): Outcome {
    const outcomes = listOutcomes(sources, targets);
    const distance = Math.min(...outcomes.map((outcome) => outcome.distance));
    const tiedOutcomes = outcomes.filter((outcome) => outcome.distance < distance + 1e-9);
    return { distance, moveCount: Math.min(...tiedOutcomes.map(({ moveCount }) => moveCount)) };
  }

  test('where totals tie, one jump passes the others instead of all moving along', () => {
    const createDiagonal = (indexes: number[]): Point[] =>
      indexes.map((index) => ({ x: index * 1.1, y: index * 2.3 }));

    const plan = planObstacles(createDiagonal([1, 2, 3, 4]), createDiagonal([2, 3, 4, 5]));

    expect(plan.steps).toMatchObject([{ action: 'move', source: { x: 1.1 }, target: { x: 5.5 } }]);
  });

  test.each([
    { layout: 'a coarse grid with many ties', maxIndex: 3, spacing: 5 },
    { layout: 'a fine grid', maxIndex: 200, spacing: 0.117 },
  ])('the plan equals the brute-force optimum on $layout', ({ maxIndex, spacing }) => {
    const coordinate = fc.nat(maxIndex).map((index) => index * spacing);
    const kind = fc.constantFrom('jump', 'jump', 'tyre');
    const layout = fc.array(fc.record({ kind, x: coordinate, y: coordinate }), { maxLength: 7 });

    const property = fc.property(layout, layout, (sources, targets) => {
      const [jumps, tyres] = ['jump', 'tyre'].map((groupKind) =>
        findOptimum(
          sources.filter((obstacle) => obstacle.kind === groupKind),
          targets.filter((obstacle) => obstacle.kind === groupKind),
        ),
      );

      const { steps, totalMoveDistance } = planObstacles(sources, targets);

      expect(totalMoveDistance).toBeCloseTo(jumps.distance + tyres.distance, 6);
      expect(steps.filter(({ action }) => action === 'move')).toHaveLength(
        jumps.moveCount + tyres.moveCount,
      );
    });

    fc.assert(property, { seed: 7, numRuns: 500 });
  });
});

test('the summary counts carried and turned obstacles, but not those brought in', () => {
  const plan = planObstacles(
    [{ kind: 'jump' }, { kind: 'dogWalk' }],
    [{ kind: 'jump', x: 13, y: 14 }, { kind: 'dogWalk', rotation: 90 }, { kind: 'seesaw' }],
  );

  expect(summarizeChangeover(plan)).toEqual({
    movedCount: 2,
    heavyMovedCount: 1,
    totalMoveDistance: 5,
  });
});
