import type { View } from 'react-native';

/** In react-native-web, the ref of a `View` is its DOM element. */
export function getElement(view: View): HTMLElement {
  return view as unknown as HTMLElement;
}
