import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type MeasuredWidth = { width: number; onLayout: (event: LayoutChangeEvent) => void };

/** `width` is 0 until the view that receives `onLayout` has been laid out. */
export function useMeasuredWidth(): MeasuredWidth {
  const [width, setWidth] = useState(0);
  return { width, onLayout: (event) => setWidth(event.nativeEvent.layout.width) };
}
