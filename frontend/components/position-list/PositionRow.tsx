import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import PressableSurface from '@/components/PressableSurface';
import { COLORS, RADII, SPACING, type ColorName } from '@/constants/theme';
import type { Point } from '@/domain/course/types';

import CoordinateCells from './CoordinateCells';
import DetailLine, { type RowDetail } from './DetailLine';

/** Where the text would be narrower than this, the coordinates wrap to a line of their own. */
const MIN_TEXT_WIDTH = 104;

type Props = {
  title: string;
  point: Point;
  /** Shown while the row is selected. */
  details: RowDetail[];
  isSelected: boolean;
  onPress: () => void;
  status?: { label: string; color: ColorName };
  caption?: string;
  /** A picture at the start of the row. */
  icon?: ReactElement;
  /** A control at the start of the row, pressed independently of it. */
  checkbox?: ReactElement;
};

/** An obstacle with its coordinates in large digits. */
export default function PositionRow({
  title,
  point,
  details,
  isSelected,
  onPress,
  status,
  caption,
  icon,
  checkbox,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <Card isSelected={isSelected} style={styles.card}>
      <View style={styles.controls}>
        {checkbox}
        <PressableSurface aria-expanded={isSelected} onPress={onPress} style={styles.button}>
          {icon && <View style={styles.icon}>{icon}</View>}
          <View style={styles.summary}>
            <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
              <AppText variant="heading" color="textStrong">
                {title}
              </AppText>
              {status && (
                <AppText variant="label" color={status.color}>
                  {status.label}
                </AppText>
              )}
              {caption ? <AppText variant="caption">{caption}</AppText> : null}
            </View>
            <CoordinateCells point={point} isLarge />
          </View>
        </PressableSurface>
      </View>
      {isSelected && details.length > 0 && (
        <View style={styles.details}>
          {details.map((detail, index) => (
            <DetailLine key={index} detail={detail} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm, padding: 0 },
  controls: { flexDirection: 'row' },
  button: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.segment,
  },
  icon: { minWidth: 56, alignItems: 'center', paddingHorizontal: SPACING.sm },
  summary: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1 },
  details: {
    gap: 2,
    marginHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopColor: COLORS.primaryBorder,
    borderTopWidth: 1,
  },
});
