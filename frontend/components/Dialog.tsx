import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';

import ModalContent, { type ModalContentProps } from './ModalContent';
import ModalFrame from './ModalFrame';
import RisingView from './RisingView';

type Props = ModalContentProps & { placement?: 'center' | 'bottom' };

/** A panel with a yellow title bar. It is open while mounted. */
export default function Dialog({ placement = 'center', ...contentProps }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isCentered = placement === 'center';
  const frameStyle = isCentered
    ? [
        styles.centerFrame,
        { paddingTop: insets.top + SPACING.md, paddingBottom: insets.bottom + SPACING.md },
      ]
    : [styles.bottomFrame, { paddingTop: insets.top + SPACING.xl }];
  const panelStyle = isCentered
    ? styles.centerPanel
    : [styles.bottomPanel, { paddingBottom: insets.bottom }];

  return (
    <ModalFrame title={contentProps.title} onClose={contentProps.onClose} style={frameStyle}>
      <RisingView distance={isCentered ? 16 : 120} style={[styles.panel, panelStyle]}>
        <ModalContent {...contentProps} />
      </RisingView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  centerFrame: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  bottomFrame: { alignItems: 'center', justifyContent: 'flex-end' },
  panel: { width: '100%', flexShrink: 1, overflow: 'hidden', backgroundColor: COLORS.background },
  centerPanel: {
    maxWidth: 480,
    maxHeight: 760,
    borderColor: COLORS.primary,
    borderRadius: RADII.dialog,
    borderWidth: SIZES.borderWidth,
    boxShadow: SHADOWS.floating,
  },
  bottomPanel: {
    maxWidth: SIZES.formMaxWidth,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
