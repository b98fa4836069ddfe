import type { DesktopInput } from '../services';
import { getElement } from './getElement';

const TEXT_FIELD_SELECTOR = 'input:not([type="checkbox"]), textarea, select, [contenteditable]';
const CONTROL_SELECTOR = 'button, a, input, [role][tabindex="0"]';
const ACTIVATION_KEYS = ['Enter', ' '];

/** Indexed by `WheelEvent.deltaMode`: pixels, lines and pages. */
const PIXELS_PER_DELTA_UNIT = [1, 32, 400];

/** A trackpad pinch arrives as a wheel event with `ctrlKey` and much smaller deltas. */
const PINCH_DELTA_FACTOR = 5;
const MAX_DELTA_PIXELS = 240;

function isKeyHandledByPage(event: KeyboardEvent): boolean {
  if (event.altKey || event.isComposing || document.querySelector('[aria-modal="true"]')) {
    return true;
  }
  const selector = ACTIVATION_KEYS.includes(event.key)
    ? `${TEXT_FIELD_SELECTOR}, ${CONTROL_SELECTOR}`
    : TEXT_FIELD_SELECTOR;
  return event.target instanceof Element && event.target.matches(selector);
}

function getDeltaInPixels(event: WheelEvent): number {
  const factor = PIXELS_PER_DELTA_UNIT[event.deltaMode] * (event.ctrlKey ? PINCH_DELTA_FACTOR : 1);
  return Math.sign(event.deltaY) * Math.min(Math.abs(event.deltaY) * factor, MAX_DELTA_PIXELS);
}

// Gesture handler events carry no modifier keys, so they are recorded before a gesture starts.
let wasSelectionModifierHeld = false;
window.addEventListener(
  'pointerdown',
  (event) => {
    wasSelectionModifierHeld = event.shiftKey || event.ctrlKey || event.metaKey;
  },
  { capture: true },
);

export const desktopInput: DesktopInput = {
  isSelectionModifierHeld: () => wasSelectionModifierHeld,
  isTouchOnly: () =>
    matchMedia('(any-pointer: coarse)').matches && !matchMedia('(any-pointer: fine)').matches,

  subscribeToKeys(listener) {
    function handleKeyDown(event: KeyboardEvent): void {
      if (isKeyHandledByPage(event)) return;
      const isConsumed = listener({
        key: event.key,
        hasCommandModifier: event.ctrlKey || event.metaKey,
        hasShiftModifier: event.shiftKey,
      });
      if (isConsumed) event.preventDefault();
    }

    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  },

  subscribeToWheel(view, listener) {
    const element = getElement(view);

    function handleWheel(event: WheelEvent): void {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      listener({
        x: event.clientX - left,
        y: event.clientY - top,
        deltaY: getDeltaInPixels(event),
      });
    }

    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  },
};
