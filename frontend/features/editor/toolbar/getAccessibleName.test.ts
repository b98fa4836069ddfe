import { getAccessibleName } from './getAccessibleName';

test.each([
  ['Copy', undefined, 'Copy'],
  ['List', 'Obstacle list', 'Obstacle list'],
  ['Liste', 'Hindernisliste', 'Liste: Hindernisliste'],
  ['Dcha.', 'Mover a la derecha', 'Dcha.: Mover a la derecha'],
])(
  'the name of the tool "%s" contains its visible label',
  (label, accessibilityLabel, expectedName) => {
    expect(getAccessibleName({ label, accessibilityLabel })).toBe(expectedName);
  },
);
