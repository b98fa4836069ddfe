import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, type ReactElement, type RefObject } from 'react';

import { useServices } from '@/context/ServicesContext';

type Props<Item> = FlashListProps<Item> & { ref: RefObject<FlashListRef<Item> | null> };

/**
 * A FlashList that pauses while its screen has no layout. It would otherwise measure each row as
 * 0 points high, and render all of them to fill its viewport.
 */
export default function ScreenFlashList<Item>(listProps: Props<Item>): ReactElement {
  const { laysOutCoveredScreens } = useServices();
  const isFocused = useIsFocused();
  return (
    <Activity mode={isFocused || laysOutCoveredScreens ? 'visible' : 'hidden'}>
      <FlashList {...listProps} />
    </Activity>
  );
}
