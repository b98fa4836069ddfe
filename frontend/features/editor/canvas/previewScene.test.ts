import { buildMapScene } from '@/components/course-map/scene/buildMapScene';
import type { MapScene } from '@/components/course-map/scene/types';
import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { createSceneOptions } from '@/dev/testing/createCanvasDriver';
import { moveObstacles } from '@/domain/editing/transformObstacles';

import { omitSceneItems, previewScene } from './previewScene';

/** Moves the fourth of seven jumps in a row by 1 m along the row. */
function previewMove(): Record<'committedScene' | 'changedScene' | 'unchangedScene', MapScene> {
  const course = createNumberedCourse([5, 10, 15, 20, 25, 30, 35].map((x) => ({ x })));
  const committedScene = buildMapScene(course, createSceneOptions(20, { measuredLegs: [3, 4] }));
  const movedCourse = moveObstacles(course, [createFixtureId(4)], { x: 1, y: 0 });
  const { changedScene, replacedItems } = previewScene(movedCourse, committedScene);
  return {
    committedScene,
    changedScene,
    unchangedScene: omitSceneItems(committedScene, replacedItems),
  };
}

test('only the moved obstacle leaves the committed layer', () => {
  const { changedScene, unchangedScene } = previewMove();

  expect(changedScene.obstacles.map(({ x }) => x)).toEqual([21]);
  expect(unchangedScene.obstacles.map(({ x }) => x)).toEqual([5, 10, 15, 25, 30, 35]);
});

test('distant legs stay in the committed layer', () => {
  const { unchangedScene } = previewMove();

  expect(unchangedScene.legs.map((leg) => leg.fromNumber)).toEqual(expect.arrayContaining([1, 6]));
});

test('the neighbouring leg lengths follow the move', () => {
  const { changedScene } = previewMove();

  const legLabels = changedScene.labels.filter(({ type }) => type === 'legLength');
  expect(legLabels.map(({ text }) => text)).toEqual(['6.0', '4.0']);
});

test('a number moves with its obstacle', () => {
  const { committedScene, changedScene } = previewMove();

  const movedLabel = changedScene.labels.find(({ text }) => text === '4');
  expect(movedLabel?.center.x).toBeCloseTo(committedScene.labels[3].center.x + 1);
});
