import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { FormattersContext } from '@/components/useFormatters';
import { getMapLabels } from '@/dev/testing/canvasGestures';
import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import { OBSTACLE_KINDS } from '@/domain/obstacles/obstacleSpecs';
import { createFormatters } from '@/domain/units/createFormatters';
import { createI18n } from '@/locales/createI18n';

import CourseMap from './CourseMap';
import type { MapContentProps } from './MapContent';

const COURSE = createNumberedCourse([
  { x: 10, y: 10 },
  { kind: 'aFrame', x: 20, y: 10 },
]);

function renderMap(props: MapContentProps): void {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <FormattersContext value={createFormatters('en')}>
        <CourseMap width={800} height={500} {...props} />
      </FormattersContext>
    </I18nextProvider>,
  );
}

test('a map without a set shows neither numbers nor a path', () => {
  renderMap({ course: COURSE, setNo: null });

  expect(getMapLabels('number')).toEqual([]);
  expect(screen.queryByTestId('dog-path')).toBeNull();
});

test('hiding the dog path keeps the numbers', () => {
  renderMap({ course: COURSE, visiblePaths: { dog: false, judge: true, handler: true } });

  expect(getMapLabels('number')).toEqual(['1', '2']);
  expect(screen.queryByTestId('dog-path')).toBeNull();
});

test('leg lengths are in the units of the course', () => {
  renderMap({ course: { ...COURSE, units: 'ft' }, showLegLengths: true });

  expect(getMapLabels('legLength')).toEqual(['26.0']);
});

test('coordinates give the centre of a jump and both ends of a plank, from the chosen corner', () => {
  renderMap({ course: COURSE, showCoordinates: true, rulerOrigin: 'topRight' });

  expect(getMapLabels('coordinates')).toEqual(['30.0 / 14.0', '22.1 / 14.0', '17.9 / 14.0']);
});

test('190 obstacles of every kind take fewer than 25 valid paths', () => {
  const obstacles = OBSTACLE_KINDS.flatMap((kind) => Array.from({ length: 10 }, () => ({ kind })));

  renderMap({ course: createNumberedCourse(obstacles), setNo: null });

  const paths = screen.root.findAll((node) => String(node.type) === 'RNSVGPath');
  expect(paths.length).toBeLessThan(25);
  expect(paths.map((path) => path.props.d).join('')).toMatch(/^[MLZa\d -]+$/);
});
