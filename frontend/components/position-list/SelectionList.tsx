import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import ScreenFlashList from '@/components/ScreenFlashList';
import { SPACING } from '@/constants/theme';

/** Points. About 50 rows stay mounted, because a recycled row is out of sequence in the Tab order. */
const DRAW_DISTANCE = 2000;

/** Rows are keyed by index, so that reordered data keeps the Tab order. They must hold no state. */
type Props<Item> = Omit<FlashListProps<Item>, 'keyExtractor' | 'getItemType'> & {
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
    <ScreenFlashList
      ref={listRef}
      drawDistance={DRAW_DISTANCE}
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
