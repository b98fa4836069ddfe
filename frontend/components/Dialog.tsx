import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';

import ModalContent, { type ModalContentProps } from './ModalContent';
import ModalFrame from './ModalFrame';
import RisingView from './RisingView';

/** A centred panel with a yellow title bar. It is open while mounted. */
export default function Dialog(props: ModalContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top + SPACING.md,
    paddingBottom: insets.bottom + SPACING.md,
  };
  return (
    <ModalFrame title={props.title} onClose={props.onClose} style={[styles.frame, safeAreaPadding]}>
      <RisingView distance={16} style={styles.dialog}>
        <ModalContent {...props} />
      </RisingView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  dialog: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: COLORS.background,
    borderColor: COLORS.primary,
    borderRadius: RADII.dialog,
    borderWidth: SIZES.borderWidth,
    boxShadow: SHADOWS.floating,
  },
});
