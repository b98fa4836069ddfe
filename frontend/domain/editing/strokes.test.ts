import { createCourseFixture } from '@/dev/testing/courseFixtures';
import { getDistanceToPolyline } from '@/domain/geometry/polyline';

import { EditRefusedError } from './EditRefusedError';
import { addStroke, eraseStrokes } from './strokes';

const EMPTY_COURSE = createCourseFixture();
const LINE = [
  { x: 5, y: 5 },
  { x: 15, y: 5 },
];

describe('addStroke', () => {
  test('reduces a jittery straight stroke to its end points', () => {
    const rawPoints = Array.from({ length: 101 }, (_, index) => ({
      x: 5 + index / 10,
      y: 5 + (index % 2) * 0.05,
    }));

    expect(addStroke(EMPTY_COURSE, 1, 'judge', rawPoints).paths).toEqual([
      { setNo: 1, kind: 'judge', points: LINE, isManual: true },
    ]);
  });

  test('rounds a corner by less than half a metre', () => {
    const course = addStroke(EMPTY_COURSE, 1, 'handler', [...LINE, { x: 15, y: 15 }]);

    const cornerDistance = getDistanceToPolyline({ x: 15, y: 5 }, course.paths[0].points);
    expect(cornerDistance).toBeGreaterThan(0.1);
    expect(cornerDistance).toBeLessThan(0.5);
  });

  test('clamps points to the ring', () => {
    const course = addStroke(EMPTY_COURSE, 1, 'judge', [
      { x: -300, y: 5 },
      { x: 300, y: 5 },
    ]);

    expect(course.paths[0].points).toEqual([
      { x: 0, y: 5 },
      { x: 40, y: 5 },
    ]);
  });

  test('ignores an accidental touch', () => {
    expect(
      addStroke(EMPTY_COURSE, 1, 'judge', [
        { x: 5, y: 5 },
        { x: 5.1, y: 5 },
      ]),
    ).toBe(EMPTY_COURSE);
  });

  test('refuses more than 1,000 points of one kind in a set', () => {
    const course = createCourseFixture({
      paths: [{ setNo: 1, kind: 'judge', points: Array(999).fill(LINE[0]), isManual: true }],
    });

    expect(() => addStroke(course, 1, 'judge', LINE)).toThrow(
      new EditRefusedError('pointsPerPathKind', 1000),
    );
  });
});

describe('eraseStrokes', () => {
  const course = addStroke(EMPTY_COURSE, 1, 'judge', LINE);

  test('removes a stroke within the radius', () => {
    expect(eraseStrokes(course, 1, ['judge'], [{ x: 10, y: 5.4 }], 0.5).paths).toEqual([]);
  });

  test('removes a stroke that is crossed between two samples', () => {
    expect(
      eraseStrokes(
        course,
        1,
        ['judge'],
        [
          { x: 10, y: 1 },
          { x: 10, y: 9 },
        ],
        0.5,
      ).paths,
    ).toEqual([]);
  });

  test('keeps strokes of other kinds', () => {
    expect(eraseStrokes(course, 1, ['handler'], LINE, 0.5)).toBe(course);
  });

  test('keeps strokes of other sets', () => {
    expect(eraseStrokes(course, 2, ['judge'], LINE, 0.5)).toBe(course);
  });
});
