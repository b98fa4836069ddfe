import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/constants/theme';

type Props<Item> = FlashListProps<Item> & {
  /** -1 if no row is selected. */
  selectedIndex: number;
};

/** Scrolls by the least distance that shows row `index`, or to its top if it is too tall. */
function scrollRowIntoView<Item>(list: FlashListRef<Item>, index: number, animated: boolean): void {
  const row = list.getLayout(index);
  if (!row) return;
  const viewportHeight = list.getWindowSize().height;
  const rowTop = list.getFirstItemOffset() + row.y - list.getAbsoluteLastScrollOffset();

  if (rowTop < 0 || row.height > viewportHeight) {
    void list.scrollToIndex({ index, animated, viewPosition: 0 });
  } else if (rowTop + row.height > viewportHeight) {
    void list.scrollToIndex({ index, animated, viewPosition: 1 });
  }
}

/** A virtualised list that brings a newly selected row into view. */
export default function SelectionList<Item>({
  selectedIndex,
  ...listProps
}: Props<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isLoaded || selectedIndex < 0 || !listRef.current) return;
    scrollRowIntoView(listRef.current, selectedIndex, !isMotionReduced);
  }, [isLoaded, selectedIndex, isMotionReduced]);

  return (
    <FlashList
      ref={listRef}
      onLoad={() => setIsLoaded(true)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
