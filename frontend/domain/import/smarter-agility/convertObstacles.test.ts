import { createSmarterAgilityText, getImportRefusal } from '@/dev/testing/importFixtures';

import { parseCourseImport } from '../parseCourseImport';

const POSE = { x: 200, y: 200, angle: 0 };

function createLayoutText(obstacles: object): string {
  return createSmarterAgilityText({}, { obstacles, numbers: {} });
}

test.each([
  ['jb', 'jump', null],
  ['djb', 'oxer', null],
  ['lj4', 'longJump', null],
  ['wb', 'wall', null],
  ['tib', 'tyre', null],
  ['af', 'aFrame', null],
  ['dw', 'dogWalk', null],
  ['ss', 'seesaw', null],
  ['w12', 'weaves', 6.6],
])('code %s becomes kind %s', (code, kind, length) => {
  const [course] = parseCourseImport(createLayoutText({ [code]: { 1: POSE } })).courses;

  expect(course.obstacles).toMatchObject([
    { kind, x: 10, y: 10, rotation: 0, length, curve: null },
  ]);
});

test('a straight tunnel runs from its first point and has the length of its code', () => {
  const [course] = parseCourseImport(createSmarterAgilityText()).courses;

  expect(course.obstacles[2]).toMatchObject({
    kind: 'tunnel',
    x: 20,
    y: 8,
    rotation: 270,
    length: 4,
    curve: 0,
  });
});

test.each([
  ['left', 238.2, 180, 8.09],
  ['right', 161.8, -180, 11.91],
])('a half circle to the %s keeps its bend and its apex', (_side, sourceApexY, curve, y) => {
  const cps = [
    [161.8, 200],
    [200, sourceApexY],
    [238.2, 200],
  ];

  expect(parseCourseImport(createLayoutText({ t6s: { 1: { cps } } }))).toMatchObject({
    courses: [{ obstacles: [{ x: 10, y, rotation: 0, length: 6, curve }] }],
    warnings: [],
  });
});

test('an S-shaped tunnel is fitted to an arc with a warning', () => {
  const cps = [
    [150, 200],
    [175, 215],
    [200, 200],
    [225, 185],
    [250, 200],
  ];

  const { warnings } = parseCourseImport(createLayoutText({ t6s: { 1: { cps } } }));

  expect(warnings).toMatchObject([{ code: 'tunnelFitted', position: { x: 10, y: 10 } }]);
});

test('an obstacle outside the ring is moved to the edge with a warning', () => {
  expect(parseCourseImport(createLayoutText({ jb: { 1: { ...POSE, x: -30 } } }))).toMatchObject({
    courses: [{ obstacles: [{ x: 0, y: 10 }] }],
    warnings: [{ code: 'obstacleClamped', kind: 'jump', position: { x: 0, y: 10 } }],
  });
});

test('obstacles of an unknown code are omitted and counted', () => {
  expect(
    parseCourseImport(createLayoutText({ pool: { 1: POSE, 2: null }, cone: [] })),
  ).toMatchObject({
    courses: [{ obstacles: [] }],
    warnings: [{ code: 'unknownObstacles', obstacleCode: 'pool', count: 2 }],
  });
});

test('an obstacle without an angle is refused by its path', () => {
  const text = createLayoutText({ jb: { 7: { x: 200, y: 200 } } });

  expect(getImportRefusal(text)).toEqual({
    code: 'invalidField',
    field: 'settings.obstacles.jb.7.angle',
  });
});

test('two obstacles with one id are refused', () => {
  const text = createLayoutText({ jb: { 7: POSE }, wb: { 7: POSE } });

  expect(getImportRefusal(text)).toEqual({
    code: 'invalidField',
    field: 'settings.obstacles.wb.7',
  });
});

test('more than 200 obstacles are refused with the limit', () => {
  const text = createLayoutText({ jb: Array(201).fill(POSE) });

  expect(getImportRefusal(text)).toEqual({ code: 'tooManyObstacles', limit: 200 });
});
