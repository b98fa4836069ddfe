import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { createCanvasDriver } from '@/dev/testing/createCanvasDriver';

const [FIRST_ID, SECOND_ID] = [1, 2].map(createFixtureId);
const jumps = createNumberedCourse([
  { x: 10, y: 10 },
  { x: 20, y: 10 },
]);
const tunnelUnderDogWalk = createNumberedCourse([
  { kind: 'dogWalk', x: 20, y: 10 },
  { kind: 'tunnel', x: 20, y: 11, rotation: 90, length: 5, curve: 0 },
]);

describe('Select mode', () => {
  test.each([6, 20, 120])('a tap 21 pt from an obstacle selects it at %d pt per metre', (scale) => {
    const driver = createCanvasDriver(jumps, {}, scale);

    driver.tapPoint({ x: 10 - 21 / scale, y: 10 });

    expect(driver.getState().selectedIds).toEqual([FIRST_ID]);
  });

  test('the nearer of two obstacles within reach wins', () => {
    const driver = createCanvasDriver(createNumberedCourse([{ x: 10 }, { x: 11.5 }]));

    driver.tapPoint({ x: 10.9, y: 10 });

    expect(driver.getState().selectedIds).toEqual([SECOND_ID]);
  });

  test('a second tap selects the tunnel under a dog walk', () => {
    const driver = createCanvasDriver(tunnelUnderDogWalk);

    driver.tapPoint({ x: 20, y: 10 });
    driver.tapPoint({ x: 20, y: 10 });

    expect(driver.getState().selectedIds).toEqual([SECOND_ID]);
  });

  test('multi-select adds each tapped obstacle', () => {
    const driver = createCanvasDriver(jumps, { isMultiSelect: true });

    driver.tapPoint({ x: 10, y: 10 });
    driver.tapPoint({ x: 20, y: 10 });

    expect(driver.getState().selectedIds).toEqual([FIRST_ID, SECOND_ID]);
  });

  test('a missed tap in multi-select keeps the selection', () => {
    const driver = createCanvasDriver(jumps, { isMultiSelect: true, selectedIds: [FIRST_ID] });

    driver.tapPoint({ x: 30, y: 20 });

    expect(driver.getState().selectedIds).toEqual([FIRST_ID]);
  });

  test('a tap on open ground clears the selection', () => {
    const driver = createCanvasDriver(jumps, { selectedIds: [FIRST_ID] });

    driver.tapPoint({ x: 30, y: 20 });

    expect(driver.getState().selectedIds).toEqual([]);
  });
});

describe('Place mode', () => {
  test('a tap on an obstacle selects it instead of stacking another', () => {
    const driver = createCanvasDriver(jumps, { mode: 'place' });

    driver.tapPoint({ x: 20, y: 10 });

    expect(driver.getState()).toMatchObject({ course: jumps, selectedIds: [SECOND_ID] });
  });

  test('a tunnel can be placed under a dog walk', () => {
    const course = createNumberedCourse([{ kind: 'dogWalk', x: 20, y: 10 }]);
    const driver = createCanvasDriver(course, { mode: 'place', paletteKind: 'tunnel' });

    driver.tapPoint({ x: 20, y: 10 });

    expect(driver.getState().course.obstacles[1]).toMatchObject({ kind: 'tunnel', x: 20, y: 10 });
  });

  test('a tap on a handle places nothing', () => {
    const driver = createCanvasDriver(jumps, { mode: 'place', selectedIds: [FIRST_ID] });

    driver.tapPoint(driver.locateHandle('rotate'));

    expect(driver.getState().course).toBe(jumps);
  });

  test('a tap far outside the ring places nothing', () => {
    const driver = createCanvasDriver(jumps, { mode: 'place' });

    driver.tapPoint({ x: 20, y: -4 });

    expect(driver.getState().course).toBe(jumps);
  });
});

describe('Number mode', () => {
  test('a tap on a numbered obstacle numbers it again', () => {
    const driver = createCanvasDriver(jumps, { mode: 'number' });

    driver.tapPoint({ x: 10, y: 10 });

    expect(driver.getState().course.numberSets[0].entries[2]).toMatchObject({
      number: 3,
      obstacleId: FIRST_ID,
    });
  });

  test('a tap on a number selects it', () => {
    const driver = createCanvasDriver(jumps, { mode: 'number' });

    driver.tapPoint(driver.getScene().labels[1].center);

    expect(driver.getState()).toMatchObject({ course: jumps, selectedNumber: 2 });
  });
});
