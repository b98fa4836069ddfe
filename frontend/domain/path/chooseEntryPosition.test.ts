import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import type { EntryPosition, Obstacle } from '@/domain/course/types';

import { chooseEntryPosition } from './chooseEntryPosition';

test.each<[string, EntryPosition, Partial<Obstacle>]>([
  ['a jump that faces the same way', 'entry', {}],
  ['a jump that faces the dog', 'exit', { rotation: 180 }],
  ['a tunnel that faces the dog', 'exit', { kind: 'tunnel', rotation: 160 }],
  ['a jump exactly side-on', 'entry', { rotation: 90 }],
  ['a one-way seesaw that faces the dog', 'entry', { kind: 'seesaw', rotation: 180 }],
  ['a barrel', 'center', { kind: 'barrel' }],
  ['a table', 'center', { kind: 'table' }],
])('after a jump, %s gets position %s', (_name, expectedPosition, obstacle) => {
  const course = createNumberedCourse([{ x: 5 }, { ...obstacle, x: 13 }]);

  expect(chooseEntryPosition(course, 1, 1)).toBe(expectedPosition);
});

test('number 1 has no fixed end until number 2 exists', () => {
  expect(chooseEntryPosition(createNumberedCourse([{}]), 1, 0)).toBe('center');
});

test('number 1 is taken towards number 2', () => {
  const course = createNumberedCourse([{ x: 13 }, { x: 5, rotation: 180 }]);

  expect(chooseEntryPosition(course, 1, 0)).toBe('exit');
});

test('a hoop after a barrel is entered from the side on which the dog leaves the barrel', () => {
  const course = createNumberedCourse([
    { kind: 'hoop', x: 5, y: 12 },
    { kind: 'barrel', x: 11, y: 12 },
    { kind: 'hoop', x: 11, y: 6 },
  ]);

  expect(chooseEntryPosition(course, 1, 2)).toBe('exit');
});
