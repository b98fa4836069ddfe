import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import Screen from '@/components/Screen';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';

import EditorCanvas from './canvas/EditorCanvas';
import EditorHeader from './header/EditorHeader';
import StorageNotices from './header/StorageNotices';
import NestingChip from './nesting/NestingChip';
import CanvasMessage from './overlays/CanvasMessage';
import SidePanel from './panels/SidePanel';
import EditorSheets from './sheets/EditorSheets';
import { useKeyboardShortcuts } from './shortcuts/useKeyboardShortcuts';
import CompactToolbar from './toolbar/CompactToolbar';
import ModeRail from './toolbar/ModeRail';
import ModeTabs from './toolbar/ModeTabs';
import { useEditorLayout } from './useEditorLayout';
import { useHardwareBack } from './useHardwareBack';
import { usePersistedLegLengths } from './usePersistedLegLengths';

/** Arranges the controls around the canvas, which stays mounted when the layout changes. */
export default function EditorLayout(): ReactElement {
  const { isLandscape, hasSidePanel, hasBottomToolbar } = useEditorLayout();
  useKeyboardShortcuts();
  useHardwareBack();
  usePersistedLegLengths();

  return (
    <Screen avoidsKeyboard={false}>
      <EditorHeader />
      <StorageNotices />
      <View style={styles.workspace}>
        {isLandscape && <ModeRail />}
        <View style={styles.canvas} onTouchStart={Keyboard.dismiss}>
          <NestingChip />
          <EditorCanvas />
          <View style={styles.messageOverlay}>
            <CanvasMessage />
          </View>
        </View>
        {hasSidePanel && (
          <View style={styles.sideColumn}>
            {!isLandscape && <ModeTabs />}
            <SidePanel />
          </View>
        )}
        {!hasSidePanel && isLandscape && (
          <View style={styles.toolColumn}>
            <CompactToolbar />
          </View>
        )}
      </View>
      {hasBottomToolbar && (
        <View style={styles.bottomToolbar}>
          <View style={styles.toolRow}>
            <CompactToolbar />
          </View>
          <ModeTabs style={styles.bottomModeTabs} />
        </View>
      )}
      <EditorSheets />
    </Screen>
  );
}

// The tool areas have fixed sizes, so that no change of mode or selection resizes the canvas.
const styles = StyleSheet.create({
  workspace: { flex: 1, flexDirection: 'row' },
  canvas: { flex: 1, overflow: 'hidden' },
  messageOverlay: {
    position: 'absolute',
    bottom: 2,
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  sideColumn: { width: 316, gap: SPACING.sm, padding: SPACING.md, paddingLeft: SPACING.xs },
  toolColumn: {
    width: 180,
    margin: SPACING.xs,
    overflow: 'hidden',
    backgroundColor: COLORS.surfaceMuted,
    borderRadius: RADII.control + 2,
  },
  bottomToolbar: {
    paddingTop: 6,
    paddingBottom: SPACING.xs,
    overflow: 'hidden',
    borderColor: COLORS.primary,
    borderTopWidth: SIZES.borderWidth,
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
  },
  toolRow: { height: 70 },
  bottomModeTabs: { paddingHorizontal: SPACING.sm },
});
