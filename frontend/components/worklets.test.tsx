import { screen } from '@testing-library/react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedProps, useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';

import { layOutMap } from '@/dev/testing/canvasGestures';
import { createCourseFixture } from '@/dev/testing/courseFixtures';
import { renderApp } from '@/dev/testing/renderApp';
import { renderEditor } from '@/dev/testing/renderEditor';
import { pressControl } from '@/dev/testing/userActions';

// A worklet that calls an ordinary function crashes a phone, but runs in a browser and in Jest.

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    useAnimatedProps: jest.fn(reanimated.useAnimatedProps),
    useAnimatedReaction: jest.fn(reanimated.useAnimatedReaction),
    useAnimatedStyle: jest.fn(reanimated.useAnimatedStyle),
  };
});

/** The fields that the Babel plugin adds to a function. */
type Worklet = { __closure: Record<string, unknown>; __initData: { code: string } };

function isWorklet(value: unknown): value is Worklet {
  return typeof value === 'function' && '__closure' in value;
}

/** Returns the names of the ordinary functions that `worklet` uses without `scheduleOnRN`. */
function findOrdinaryFunctions(worklet: Worklet): string[] {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (typeof value !== 'function' || name === 'scheduleOnRN') return [];
    if (isWorklet(value)) return findOrdinaryFunctions(value);
    return worklet.__initData.code.includes(`scheduleOnRN(${name}`) ? [] : [name];
  });
}

function listMountedWorklets(): Worklet[] {
  const gestureCallbacks: unknown[] = screen
    .UNSAFE_getAllByType(GestureDetector)
    .flatMap(({ props }) => (props.gesture as ComposedGesture).toGestureArray())
    .filter(({ config }) => !config.runOnJS)
    .flatMap(({ handlers }) => Object.values(handlers));
  const hookArguments = [useAnimatedProps, useAnimatedReaction, useAnimatedStyle].flatMap(
    (hook): unknown[] => (hook as jest.Mock).mock.calls.flat(),
  );
  return [...gestureCallbacks, ...hookArguments].filter(isWorklet);
}

test('an ordinary function is found behind a nested worklet', () => {
  const getZoom = (): number => 1;
  const innerWorklet = (): number => {
    'worklet';
    return getZoom();
  };
  const outerWorklet: unknown = (): number => {
    'worklet';
    return innerWorklet();
  };

  expect(findOrdinaryFunctions(outerWorklet as Worklet)).toEqual(['getZoom']);
});

test('no worklet of the editor or a sheet calls an ordinary function', async () => {
  await renderEditor(createCourseFixture());
  await pressControl(/^Checks/);

  expect(listMountedWorklets().flatMap(findOrdinaryFunctions)).toEqual([]);
});

test('no worklet of a read-only map calls an ordinary function', async () => {
  const course = createCourseFixture();
  await renderApp({ courses: [course], path: `/course/${course.id}/build` });
  await layOutMap();

  expect(listMountedWorklets().flatMap(findOrdinaryFunctions)).toEqual([]);
});
