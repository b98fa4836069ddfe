import { useKeyboardHeight } from './useKeyboardHeight';
import { useLayout } from './useLayout';

/** Points: a header, a footer, and one field with its label and error. */
const MIN_FORM_HEIGHT = 280;

/** False while the keyboard leaves room for a field only, as it does on a phone in landscape. */
export function useHasRoomForBars(): boolean {
  const { height } = useLayout();
  const keyboardHeight = useKeyboardHeight();
  return keyboardHeight === 0 || height - keyboardHeight >= MIN_FORM_HEIGHT;
}
