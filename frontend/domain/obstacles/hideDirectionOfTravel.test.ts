import { createObstacleFixture } from '@/dev/testing/courseFixtures';

import { hideDirectionOfTravel } from './hideDirectionOfTravel';

test.each([30, 210])('a jump at %d° is drawn at 30°', (rotation) => {
  expect(hideDirectionOfTravel(createObstacleFixture({ rotation })).rotation).toBe(30);
});

test('a reversed tunnel keeps its shape', () => {
  const tunnel = createObstacleFixture({ kind: 'tunnel', rotation: 270, length: 5, curve: 90 });

  expect(hideDirectionOfTravel(tunnel)).toMatchObject({ rotation: 90, curve: -90 });
});

test('a seesaw keeps the direction in which the crew must build it', () => {
  const seesaw = createObstacleFixture({ kind: 'seesaw', rotation: 210 });

  expect(hideDirectionOfTravel(seesaw).rotation).toBe(210);
});
