import { listSetNumbers } from '@/domain/numbering/numberSets';
import type editorTexts from '@/locales/en/editor.json';
import type { KeyPress } from '@/platform/services';

import type { EditorState } from '../store/editorState';
import { ROTATION_STEP_DEGREES, type ScreenDirection } from '../store/screenDirections';

type ShortcutTexts = (typeof editorTexts)['shortcuts'];

export type Shortcut = {
  name: keyof ShortcutTexts['actions'];
  /** Lower-case values of `KeyPress.key`. The help panel shows the first, unless `keyName` is set. */
  keys: string[];
  keyName?: keyof ShortcutTexts['keys'];
  modifiers?: ('command' | 'shift')[];
  /** For characters that need Shift on some keyboard layouts. */
  ignoresShift?: boolean;
  /** Leaves the key to the browser while no obstacle is selected. */
  needsSelection?: boolean;
  run: (state: EditorState, key: string) => void;
};

const ARROW_DIRECTIONS: Record<string, ScreenDirection> = {
  arrowleft: 'left',
  arrowup: 'up',
  arrowdown: 'down',
  arrowright: 'right',
};
const ARROW_KEYS = Object.keys(ARROW_DIRECTIONS);

function showExistingSet(state: EditorState, key: string): void {
  if (listSetNumbers(state.course).includes(Number(key))) state.showSet(Number(key));
}

export const SHORTCUTS: Shortcut[] = [
  { name: 'selectMode', keys: ['v'], run: (state) => state.setMode('select') },
  { name: 'placeMode', keys: ['p'], run: (state) => state.setMode('place') },
  { name: 'numberMode', keys: ['n'], run: (state) => state.setMode('number') },
  { name: 'pathsMode', keys: ['d'], run: (state) => state.setMode('paths') },
  {
    name: 'showSet',
    keys: [...'123456789'],
    keyName: 'digits',
    ignoresShift: true,
    run: showExistingSet,
  },
  { name: 'legLengths', keys: ['l'], run: (state) => state.toggleLegLengths() },
  { name: 'undo', keys: ['z'], modifiers: ['command'], run: (state) => state.undo() },
  { name: 'redo', keys: ['z'], modifiers: ['command', 'shift'], run: (state) => state.redo() },
  { name: 'redo', keys: ['y'], modifiers: ['command'], run: (state) => state.redo() },
  { name: 'selectAll', keys: ['a'], modifiers: ['command'], run: (state) => state.selectAll() },
  {
    name: 'clearSelection',
    keys: ['escape'],
    keyName: 'escape',
    run: (state) => (state.isGestureActive ? state.cancelGesture() : state.clearSelection()),
  },
  {
    name: 'nudge',
    keys: ARROW_KEYS,
    keyName: 'arrows',
    needsSelection: true,
    run: (state, key) => state.nudgeSelection(ARROW_DIRECTIONS[key], false),
  },
  {
    name: 'nudgeLarge',
    keys: ARROW_KEYS,
    keyName: 'arrows',
    modifiers: ['shift'],
    needsSelection: true,
    run: (state, key) => state.nudgeSelection(ARROW_DIRECTIONS[key], true),
  },
  {
    name: 'rotateClockwise',
    keys: ['r'],
    run: (state) => state.rotateSelection(-ROTATION_STEP_DEGREES),
  },
  {
    name: 'rotateAnticlockwise',
    keys: ['r'],
    modifiers: ['shift'],
    run: (state) => state.rotateSelection(ROTATION_STEP_DEGREES),
  },
  { name: 'flipHorizontal', keys: ['f'], run: (state) => state.flipSelection('horizontal') },
  {
    name: 'flipVertical',
    keys: ['f'],
    modifiers: ['shift'],
    run: (state) => state.flipSelection('vertical'),
  },
  {
    name: 'copy',
    keys: ['d'],
    modifiers: ['command'],
    needsSelection: true,
    run: (state) => state.copySelection(),
  },
  {
    name: 'delete',
    keys: ['delete', 'backspace'],
    keyName: 'delete',
    run: (state) => state.deleteSelection(),
  },
  { name: 'help', keys: ['?'], ignoresShift: true, run: (state) => state.openSheet('shortcuts') },
];

/** Returns true if `keyPress` was consumed. */
export function runShortcut(state: EditorState, keyPress: KeyPress): boolean {
  const key = keyPress.key.toLowerCase();
  const shortcut = SHORTCUTS.find(
    ({ keys, modifiers = [], ignoresShift }) =>
      keys.includes(key) &&
      modifiers.includes('command') === keyPress.hasCommandModifier &&
      (ignoresShift || modifiers.includes('shift') === keyPress.hasShiftModifier),
  );
  if (!shortcut || (shortcut.needsSelection && state.selectedIds.length === 0)) return false;
  shortcut.run(state, key);
  return true;
}
