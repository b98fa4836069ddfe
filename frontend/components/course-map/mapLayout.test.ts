import { projectRing } from '@/domain/camera/projection';

import { fitMap } from './mapLayout';

const RING = { width: 40, length: 24 };

test('on an upright phone the ring starts below the corner button', () => {
  const projection = fitMap(
    RING,
    { width: 390, height: 604 },
    { isRotated: true, hasCornerButton: true },
  );

  expect(projectRing(projection, RING).top).toBe(50);
});

test('a wide view keeps its full height beside the corner button', () => {
  const projection = fitMap(RING, { width: 800, height: 272 }, { hasCornerButton: true });

  expect(projection.scale).toBe(10);
});
