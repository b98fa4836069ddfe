import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMapMargins } from '@/components/course-map/mapLayout';
import { COLORS, SIZES, SPACING } from '@/constants/theme';
import type { RingSize } from '@/domain/course/types';
import { clamp } from '@/domain/geometry/clamp';

import Screen from './Screen';
import { useLayout } from './useLayout';

const MAX_MAP_HEIGHT_RATIO = { phone: 0.33, tablet: 0.42 };
const SIDE_PANEL_WIDTH = { ratio: 0.36, min: 360, max: 460 };

type Props = {
  /** The area that the map fits. */
  ringSize: RingSize;
  header: ReactNode;
  map: ReactNode;
  notice?: ReactNode;
  tabs?: ReactNode;
  /** The largest fraction of the window's height that the map takes in portrait. */
  maxMapHeightRatio?: number;
  children: ReactNode;
};

function getFittedMapHeight(ringSize: RingSize, mapWidth: number): number {
  const { left, top, right, bottom } = getMapMargins(1);
  return ((mapWidth - left - right) * ringSize.length) / ringSize.width + top + bottom;
}

/** A screen with a map above a panel, or beside it in landscape. */
export default function MapPanelScreen({
  ringSize,
  header,
  map,
  notice,
  tabs,
  maxMapHeightRatio,
  children,
}: Props): ReactElement {
  const { width, height, isLandscape, isTablet } = useLayout();

  const maxMapHeight =
    height * (maxMapHeightRatio ?? MAX_MAP_HEIGHT_RATIO[isTablet ? 'tablet' : 'phone']);
  const mapHeight = Math.min(getFittedMapHeight(ringSize, width), maxMapHeight);
  const panelWidth = clamp(
    width * SIDE_PANEL_WIDTH.ratio,
    SIDE_PANEL_WIDTH.min,
    SIDE_PANEL_WIDTH.max,
  );

  return (
    <Screen avoidsKeyboard={false}>
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View style={isLandscape && styles.fill}>
          {header}
          <View style={isLandscape ? styles.fill : { height: mapHeight }}>{map}</View>
        </View>
        <View style={isLandscape ? [styles.sidePanel, { width: panelWidth }] : styles.bottomPanel}>
          {notice ? <View style={styles.panelBar}>{notice}</View> : null}
          {tabs ? <View style={styles.panelBar}>{tabs}</View> : null}
          {children}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePanel: {
    paddingTop: SPACING.xs,
    borderLeftColor: COLORS.border,
    borderLeftWidth: SIZES.borderWidth,
  },
  bottomPanel: { flex: 1, width: '100%', maxWidth: SIZES.formMaxWidth, alignSelf: 'center' },
  panelBar: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
