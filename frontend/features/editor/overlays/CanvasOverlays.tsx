import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

import NestingChip from '../nesting/NestingChip';
import CanvasMessage from './CanvasMessage';

export default function CanvasOverlays(): ReactElement {
  return (
    <>
      <View style={[styles.overlay, styles.top]}>
        <NestingChip />
      </View>
      <View style={[styles.overlay, styles.bottom]}>
        <CanvasMessage />
      </View>
    </>
  );
}

const CAMERA_BUTTON_CLEARANCE = SIZES.touchTarget + SPACING.sm;

const styles = StyleSheet.create({
  overlay: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
  top: { top: 0, left: SPACING.xxl, right: CAMERA_BUTTON_CLEARANCE },
  bottom: { bottom: 2, left: SPACING.sm, right: SPACING.sm },
});
