import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { useMeasuring } from '@/components/measuring/useMeasuring';
import PositionRow from '@/components/position-list/PositionRow';
import { COLORS, MAX_FONT_SCALE, RADII, SIZES } from '@/constants/theme';
import type { NumberedObstacle } from '@/domain/build/listNumberedObstacles';

type Props = { item: NumberedObstacle; isSelected: boolean; onPress: () => void };

export default function NumberRow({ item, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatEquipment, formatLength, labelObstacleEnds } = useMeasuring();
  const { number, obstacle, position, leg } = item;

  const caption = leg
    ? t('build.numbers.distanceFrom', {
        distance: formatLength(leg.centerDistance),
        number: number - 1,
      })
    : t('build.numbers.first');
  const legDetails = leg
    ? [
        { label: t('build.numbers.centerDistance'), length: leg.centerDistance },
        { label: t('build.numbers.pathLength'), length: leg.pathLength },
      ]
    : [];

  return (
    <PositionRow
      icon={
        <View style={[styles.number, isSelected && styles.selectedNumber]}>
          <AppText
            variant="heading"
            color="textStrong"
            maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}
          >
            {number}
          </AppText>
        </View>
      }
      title={formatEquipment(obstacle)}
      caption={caption}
      point={obstacle}
      details={[...labelObstacleEnds(obstacle, position), ...legDetails]}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderColor: COLORS.textStrong,
    borderRadius: RADII.pill,
    borderWidth: SIZES.borderWidth,
  },
  selectedNumber: { backgroundColor: COLORS.primary },
});
