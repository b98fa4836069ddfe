import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { LabelType } from '@/components/course-map/scene/types';
import { convertToPathUnits } from '@/components/course-map/svgPathData';
import type { Point } from '@/domain/course/types';
import { rotatePoint } from '@/domain/geometry/vector';
import type { HandleType } from '@/features/editor/canvas/selectionHandles';

/** A position in the map view, as a gesture event reports it. */
type EventPosition = { x: number; y: number };

type Matrix = [number, number, number, number, number, number];

/** The library does not export its `TouchEventType`. */
const TOUCHES_DOWN_EVENT_TYPE = 1;

/** Gesture handlers receive new callbacks in a microtask after each render. */
async function runInAct(action: () => void): Promise<void> {
  await act(async () => action());
}

async function layOutView(testID: string, width: number, height: number): Promise<void> {
  const view = await screen.findByTestId(testID);
  await runInAct(() => fireEvent(view, 'layout', { nativeEvent: { layout: { width, height } } }));
}

/** Gives the editor's canvas a size. It draws nothing and takes no gesture before this. */
export function layOutCanvas(width = 844, height = 600): Promise<void> {
  return layOutView('editor-canvas', width, height);
}

/** Gives the read-only map of Build mode, Compare or a shared course a size. */
export function layOutMap(width = 844, height = 600): Promise<void> {
  return layOutView('course-map', width, height);
}

function locatePoint(point: Point): EventPosition {
  const [a, b, c, d, offsetX, offsetY]: Matrix = screen.getByTestId('map-ring').props.matrix;
  const [x, y] = [point.x, point.y].map(convertToPathUnits);
  return { x: a * x + c * y + offsetX, y: b * x + d * y + offsetY };
}

function locateHandle(type: HandleType): EventPosition {
  const matrix: Matrix = screen.getByTestId(`${type}-handle`).props.matrix;
  return { x: matrix[4], y: matrix[5] };
}

/** `fireGestureHandler` cannot send touch events. */
function fireTouchesDown(positions: EventPosition[]): void {
  DeviceEventEmitter.emit('onGestureHandlerEvent', {
    handlerTag: getByGestureTestId('canvas-drag').handlerTag,
    eventType: TOUCHES_DOWN_EVENT_TYPE,
    numberOfTouches: positions.length,
    allTouches: positions,
    changedTouches: positions.slice(-1),
  });
}

function fireDrag([start, ...positions]: EventPosition[]): Promise<void> {
  return runInAct(() => {
    fireTouchesDown([start]);
    fireGestureHandler(getByGestureTestId('canvas-drag'), [
      { state: State.BEGAN, ...start },
      ...[start, ...positions].map((position) => ({ state: State.ACTIVE, ...position })),
      { state: State.END, ...positions.at(-1) },
    ]);
  });
}

/** Taps the editor's canvas with one finger at each of the ring coordinates. */
export function tapCanvas(...points: Point[]): Promise<void> {
  const positions = points.map(locatePoint);
  return runInAct(() => {
    positions.forEach((_, index) => fireTouchesDown(positions.slice(0, index + 1)));
    fireGestureHandler(getByGestureTestId('canvas-tap'));
  });
}

/** Taps a read-only map at a ring coordinate. */
export function tapMap(point: Point): Promise<void> {
  const event = { state: State.ACTIVE, ...locatePoint(point) };
  return runInAct(() => fireGestureHandler(getByGestureTestId('map-tap'), [event]));
}

/** Drags one finger through ring coordinates. */
export function dragCanvas(...points: Point[]): Promise<void> {
  return fireDrag(points.map(locatePoint));
}

/** Draws a lasso around the rectangle between two corners. `from` must be clear of obstacles. */
export function lassoCanvas(from: Point, to: Point): Promise<void> {
  return dragCanvas(from, { x: to.x, y: from.y }, to, { x: from.x, y: to.y });
}

/** Drags the selection's rotate handle anticlockwise by `degrees` around `pivot`. */
export function dragRotateHandle(pivot: Point, degrees: number): Promise<void> {
  const start = locateHandle('rotate');
  return fireDrag([start, rotatePoint(start, locatePoint(pivot), -degrees)]);
}

/** Returns the texts of the map's labels of `type`. `getByText` does not find SVG text. */
export function getMapLabels(type: LabelType): string[] {
  return screen
    .queryAllByTestId(`map-${type}`)
    .map((text) => text.find((node) => typeof node.props.content === 'string').props.content);
}
