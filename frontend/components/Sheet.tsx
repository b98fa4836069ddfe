import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';

import Dialog from './Dialog';
import ModalContent, { type ModalContentProps } from './ModalContent';
import ModalFrame from './ModalFrame';
import RisingView from './RisingView';
import { useLayout } from './useLayout';

/** A bottom sheet on a phone and a dialog on a tablet. It is open while mounted. */
export default function Sheet(props: ModalContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  if (isTablet) return <Dialog {...props} />;

  return (
    <ModalFrame
      title={props.title}
      onClose={props.onClose}
      style={[styles.frame, { paddingTop: insets.top + SPACING.xl }]}
    >
      <RisingView distance={120} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <ModalContent {...props} />
      </RisingView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: SIZES.formMaxWidth,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: COLORS.background,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
