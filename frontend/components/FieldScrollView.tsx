import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, TextInput, type ScrollViewProps } from 'react-native';

import { useKeyboardHeight } from './useKeyboardHeight';

/** Points below a field, for its error or hint. */
const MESSAGE_CLEARANCE = 32;

function scrollToFocusedField(scrollView: ScrollView): void {
  const viewport = scrollView.getNativeScrollRef();
  const field = TextInput.State.currentlyFocusedInput();
  if (!field || !viewport?.contains(field)) return;

  const viewportRect = viewport.getBoundingClientRect();
  const fieldRect = field.getBoundingClientRect();
  const coveredHeight = fieldRect.bottom + MESSAGE_CLEARANCE - viewportRect.bottom;
  const distance = Math.min(coveredHeight, fieldRect.top - viewportRect.top);
  if (distance > 0) scrollView.scrollTo({ y: viewport.scrollTop + distance });
}

/** Keeps its focused field in view. `KeyboardAvoidingView` only reduces a scroll view's height. */
export default function FieldScrollView(props: Omit<ScrollViewProps, 'onLayout'>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const keyboardHeight = useKeyboardHeight();
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    if (keyboardHeight > 0 && scrollViewRef.current) scrollToFocusedField(scrollViewRef.current);
  }, [keyboardHeight, viewportHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      {...props}
    />
  );
}
